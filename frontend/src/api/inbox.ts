import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';

import type { Schemas } from './types';
import { useApi } from './useApi';

export const INBOX_QUERY_KEY = ['inbox'] as const;

export type Answer = 'accept' | 'decline';

export function useInbox(): UseQueryResult<Schemas['Inbox']> {
  const api = useApi();
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: INBOX_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/inbox', { signal }),
    enabled: isSignedIn,
    meta: { isPersisted: true },
  });
}

export function useMarkNotificationsRead(): UseMutationResult<Schemas['Inbox'], Error, string[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationIds) => api.post('/inbox/read', { body: { notificationIds } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY }),
  });
}

/** An answer changes games, players and the inbox. The mutation stays pending until the inbox has reloaded. */
function useAnswerMutation(
  mutationFn: (answer: Answer) => Promise<unknown>,
): UseMutationResult<unknown, Error, Answer> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => {
      void queryClient.invalidateQueries();
      return queryClient.refetchQueries({ queryKey: INBOX_QUERY_KEY }, { cancelRefetch: false });
    },
  });
}

export function useAnswerInvitation(invitationId: string): UseMutationResult<unknown, Error, Answer> {
  const api = useApi();
  return useAnswerMutation((answer) =>
    api.post(`/invitations/{invitationId}/${answer}`, { path: { invitationId } }),
  );
}

export function useAnswerFriendRequest(playerId: string): UseMutationResult<unknown, Error, Answer> {
  const api = useApi();
  const input = { path: { playerId } };
  return useAnswerMutation((answer) =>
    answer === 'accept' ? api.put('/friends/{playerId}', input) : api.delete('/friends/{playerId}', input),
  );
}
