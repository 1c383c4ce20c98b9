import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useConnection } from './ConnectionContext';

export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

export function useConnectionStatus(): ConnectionStatus {
  const { isServerReachable } = useConnection();
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isReachable = useSyncExternalStore(isServerReachable.subscribe, isServerReachable.get);
  if (!isOnline) return 'offline';
  return isReachable ? 'online' : 'unreachable';
}

/** True when the phone has no network or the server does not answer. */
export function useIsOffline(): boolean {
  return useConnectionStatus() !== 'online';
}
