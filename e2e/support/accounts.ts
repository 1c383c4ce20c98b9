import { randomUUID } from 'node:crypto';

import { getAdapter } from 'axios';

import { createApiClient, type ApiClient } from '../../frontend/src/api/client';
import type { Schemas } from '../../frontend/src/api/types';
import { API_URL } from './environment';

export const PASSWORD = 'carreau-sur-place';

export type Account = Schemas['Session'] & {
  /** Calls the server as this account. */
  api: ApiClient;
};

export function createApi(token: string | null = null) {
  return createApiClient({
    apiUrl: API_URL,
    adapter: getAdapter('http'),
    getToken: () => token,
    onUnauthorized: () => undefined,
    onReachabilityChange: () => undefined,
  });
}

export function createEmail() {
  return `player-${randomUUID().slice(0, 8)}@example.org`;
}

export async function registerAccount(overrides: Partial<Schemas['RegisterRequest']> = {}): Promise<Account> {
  const body: Schemas['RegisterRequest'] = {
    email: createEmail(),
    password: PASSWORD,
    displayName: 'Léa',
    level: 'intermediate',
    role: 'pointer',
    ...overrides,
  };
  const session = await createApi().post('/auth/register', { body });
  return { ...session, api: createApi(session.token) };
}
