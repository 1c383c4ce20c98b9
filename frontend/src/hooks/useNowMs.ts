import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@/constants/time';

const POLL_INTERVAL_MS = 5_000;

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinuteMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The current time, rounded down to the minute. The caller renders again when the minute changes. */
export function useNowMs(): number {
  return useSyncExternalStore(subscribe, getCurrentMinuteMs);
}
