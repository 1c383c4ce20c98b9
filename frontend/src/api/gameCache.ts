import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import pick from 'lodash/pick';

import type { ApiInput, Schemas } from './types';

export type GameSearch = Omit<NonNullable<ApiInput<'get', '/games'>['query']>, 'cursor' | 'limit'> &
  Required<Schemas['AreaSubscription']>;

export type GamePages<Game> = InfiniteData<{ items: Game[]; nextCursor: string | null }>;

export const gameKeys = {
  all: ['games'],
  searches: ['games', 'search'],
  search: (search: GameSearch | null) => ['games', 'search', search],
  myLists: ['games', 'mine'],
  mine: (period: Schemas['GamePeriod']) => ['games', 'mine', period],
  detail: (gameId: string) => ['games', 'detail', gameId],
  invite: (inviteToken: string) => ['games', 'invite', inviteToken],
} as const;

const SUMMARY_KEYS = [
  'id',
  'field',
  'level',
  'localDate',
  'localTime',
  'startsAt',
  'maxPlayers',
  'spotsLeft',
  'state',
  'visibility',
  'version',
  'playerNames',
  'viewerRelation',
] as const;

export function listGames<Game>(data: GamePages<Game> | undefined): Game[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

/** Replaces the game in the lists under `queryKey` by the result of `update`, or removes it on null. */
function updateListedGame<Game extends { id: string }>(
  queryClient: QueryClient,
  queryKey: readonly unknown[],
  gameId: string,
  update: (game: Game) => Game | null,
): void {
  for (const { queryKey: listKey, state } of queryClient.getQueryCache().findAll({ queryKey })) {
    const data = state.data as GamePages<Game> | undefined;
    if (!data || !listGames(data).some(({ id }) => id === gameId)) continue;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((game) => (game.id === gameId ? (update(game) ?? []) : game)),
    }));
    // The other games of the list are no fresher than before.
    queryClient.setQueryData(listKey, { ...data, pages }, { updatedAt: state.dataUpdatedAt });
  }
}

/** Updates the game in the search results that hold it, unless they hold a later version. */
export function mergeIntoSearches(
  queryClient: QueryClient,
  game: Schemas['GameCore'] & Partial<Schemas['GameSummary']>,
): void {
  updateListedGame<Schemas['GameSummary']>(queryClient, gameKeys.searches, game.id, (cached) =>
    game.version < cached.version ? cached : { ...cached, ...pick(game, SUMMARY_KEYS) },
  );
}

export function removeFromSearches(queryClient: QueryClient, gameId: string): void {
  updateListedGame(queryClient, gameKeys.searches, gameId, () => null);
}

/** Writes the answer of a mutation to every query that shows the game. */
export function storeGame(queryClient: QueryClient, game: Schemas['GameDetail']): void {
  const selectLatest = (cached?: Schemas['GameDetail']): Schemas['GameDetail'] =>
    cached && cached.version > game.version ? cached : game;
  queryClient.setQueryData(gameKeys.detail(game.id), selectLatest);
  mergeIntoSearches(queryClient, game);
  updateListedGame(queryClient, gameKeys.myLists, game.id, selectLatest);
  void queryClient.invalidateQueries({ queryKey: gameKeys.myLists });
}

export function findMyGame(queryClient: QueryClient, gameId: string): Schemas['GameDetail'] | undefined {
  return queryClient
    .getQueriesData<GamePages<Schemas['GameDetail']>>({ queryKey: gameKeys.myLists })
    .flatMap(([, data]) => listGames(data))
    .find(({ id }) => id === gameId);
}

/** Copies the game from the "My games" lists to its own query when they hold a later version. */
export function seedGameDetail(queryClient: QueryClient, gameId: string): void {
  const game = findMyGame(queryClient, gameId);
  const cached = queryClient.getQueryData<Schemas['GameDetail']>(gameKeys.detail(gameId));
  if (game && (!cached || cached.version < game.version))
    queryClient.setQueryData(gameKeys.detail(gameId), game);
}
