import type { ApiClient } from './client';
import { useConnection } from './ConnectionContext';

/** The API client. Its identity is stable, and each call sends the current session's token. */
export function useApi(): ApiClient {
  return useConnection().api;
}
