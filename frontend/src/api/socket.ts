import { useEffect, useEffectEvent } from 'react';

import { useConnection } from './ConnectionContext';
import type { ServerEvents } from './RealtimeClient';
import type { Schemas } from './types';

/** Calls `handler` for each `event`. The socket is open while any of this module's hooks is mounted. */
export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  handler: (payload: ServerEvents[Event]) => void,
): void {
  const { realtime } = useConnection();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => realtime.addListener(event, (payload) => handleEvent(payload)), [realtime, event]);
}

/** Receives the events of the games in `area`. The server keeps one area per socket. */
export function useAreaSubscription(area: Schemas['AreaSubscription'] | null): void {
  const { realtime } = useConnection();
  const { lat, lng, radius } = area ?? {};
  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    return realtime.addSubscription({ event: 'area.subscribe', payload: { lat, lng, radius } });
  }, [realtime, lat, lng, radius]);
}

/** Receives the events of one game and of its matches. */
export function useGameSubscription(gameId: string | null, inviteToken?: string): void {
  const { realtime } = useConnection();
  useEffect(() => {
    if (!gameId) return;
    return realtime.addSubscription({ event: 'game.subscribe', payload: { gameId, inviteToken } });
  }, [realtime, gameId, inviteToken]);
}
