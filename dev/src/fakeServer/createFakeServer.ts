import type { Schemas } from '@/api/types';

import { FakeApiError, FakeServer } from './FakeServer';

export interface FakeData {
  profile: Schemas['Profile'] | null;
  games: Schemas['GameDetail'][];
  myGames: Record<Schemas['GamePeriod'], Schemas['GameDetail'][]>;
  fields: Schemas['Field'][];
  favorites: Schemas['Field'][];
  towns: Schemas['Town'][];
  players: Schemas['Player'][];
  friends: Schemas['Player'][];
  inbox: Schemas['Inbox'];
}

function requireFound<Value>(value: Value | null | undefined): Value {
  if (!value) throw new FakeApiError(404, 'not_found');
  return value;
}

/** A server whose read operations return `server.data` unfiltered. A test adds the writes that it needs. */
export function createFakeServer(initialData: Partial<FakeData> = {}): FakeServer & { data: FakeData } {
  const data: FakeData = {
    profile: null,
    games: [],
    myGames: { upcoming: [], past: [] },
    fields: [],
    favorites: [],
    towns: [],
    players: [],
    friends: [],
    inbox: { invitations: [], friendRequests: [], notifications: [], unreadCount: 0 },
    ...initialData,
  };
  const server = new FakeServer();
  server.handle('get', '/health', () => ({ isRedisReachable: true }));
  server.handle('post', '/auth/logout', () => undefined);
  server.handle('get', '/me', () => requireFound(data.profile));
  server.handle('get', '/me/favorites', () => ({ items: data.favorites }));
  server.handle('get', '/me/games', ({ query }) => ({
    items: data.myGames[query?.period ?? 'upcoming'],
    nextCursor: null,
  }));
  server.handle('get', '/games', () => ({ items: data.games, nextCursor: null }));
  server.handle('get', '/games/{gameId}', ({ path }) =>
    requireFound(data.games.find(({ id }) => id === path.gameId)),
  );
  server.handle('get', '/fields', () => ({ items: data.fields }));
  server.handle('get', '/fields/{fieldId}', ({ path }) =>
    requireFound(data.fields.find(({ id }) => id === path.fieldId)),
  );
  server.handle('get', '/fields/duplicate', () => ({ field: null }));
  server.handle('get', '/addresses', () => ({ fields: data.fields, towns: data.towns }));
  server.handle('get', '/towns', () => ({ items: data.towns }));
  server.handle('get', '/towns/nearest', () => ({ town: data.towns[0] ?? null }));
  server.handle('get', '/players', () => ({ items: data.players }));
  server.handle('get', '/players/{playerId}', ({ path }) =>
    requireFound([...data.players, ...data.friends].find(({ id }) => id === path.playerId)),
  );
  server.handle('get', '/friends', () => ({ items: data.friends }));
  server.handle('get', '/inbox', () => data.inbox);
  return Object.assign(server, { data });
}
