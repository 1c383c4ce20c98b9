import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { classifyError } from './errors';
import { gameKeys, storeGame } from './gameCache';
import { useReloadGame, type GameReference } from './games';
import type { Schemas } from './types';
import { useApi } from './useApi';

type GameMutation<Variables> = UseMutationResult<Schemas['GameDetail'], Error, Variables>;

function useGameMutation<Variables extends GameReference>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Schemas['GameDetail']>,
): GameMutation<Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  const reloadGame = useReloadGame();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: (game) => storeGame(queryClient, game),
    // A refusal, such as game_full, shows that the cached game is out of date.
    onError: (error, variables) => {
      if (!classifyError(error).isRetryable) void reloadGame(variables);
    },
  });
}

export function useCreateGame(): GameMutation<Schemas['CreateGameRequest']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.post('/games', { body }),
    onSuccess: (game) => {
      storeGame(queryClient, game);
      void queryClient.invalidateQueries({ queryKey: gameKeys.searches });
    },
  });
}

export function useUpdateGame(): GameMutation<GameReference & { body: Schemas['UpdateGameRequest'] }> {
  return useGameMutation((api, { gameId, body }) => api.patch('/games/{gameId}', { path: { gameId }, body }));
}

export function useCancelGame(): GameMutation<GameReference> {
  return useGameMutation((api, { gameId }) => api.post('/games/{gameId}/cancel', { path: { gameId } }));
}

export function useReserveSpot(): GameMutation<GameReference> {
  return useGameMutation((api, { gameId, inviteToken }) =>
    api.post('/games/{gameId}/reserve', { path: { gameId }, query: { inviteToken } }),
  );
}

export function useCancelReservation(): GameMutation<GameReference> {
  return useGameMutation((api, { gameId, inviteToken }) =>
    api.delete('/games/{gameId}/reserve', { path: { gameId }, query: { inviteToken } }),
  );
}

export function useAddGuest(): GameMutation<GameReference & { guest: Schemas['GuestInput'] }> {
  return useGameMutation((api, { gameId, guest }) =>
    api.post('/games/{gameId}/guests', { path: { gameId }, body: guest }),
  );
}

export function useUpdateGuest(): GameMutation<GameReference & { guest: Schemas['GuestInput'] }> {
  return useGameMutation((api, { gameId, guest: { id, ...body } }) =>
    api.patch('/games/{gameId}/guests/{participantId}', { path: { gameId, participantId: id }, body }),
  );
}

export function useRemoveParticipant(): GameMutation<GameReference & { participantId: string }> {
  return useGameMutation((api, { gameId, participantId }) =>
    api.delete('/games/{gameId}/participants/{participantId}', { path: { gameId, participantId } }),
  );
}

export function useInvitePlayer(): GameMutation<GameReference & { playerId: string }> {
  return useGameMutation((api, { gameId, playerId }) =>
    api.post('/games/{gameId}/invitations', { path: { gameId }, body: { playerId } }),
  );
}
