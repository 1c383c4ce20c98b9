import { AppState } from 'react-native';

import type { LocationService, Position } from '@/services/location/LocationService';
import type { DevicePermission } from '@/services/permission';

export const FIRST_FIX_TIMEOUT_MS = 10_000;

/** `unavailable`: the permission is granted, but location services are off or no fix has arrived. */
export type PositionStatus = Exclude<DevicePermission, 'granted'> | 'loading' | 'available' | 'unavailable';

export interface PositionState {
  status: PositionStatus;
  /** Non-null exactly when `status` is `available`. */
  position: Position | null;
}

export interface PositionStore {
  getState: () => PositionState;
  subscribe: (listener: () => void) => () => void;
  /** Shows the system prompt, or opens the system settings when the prompt can no longer be shown. */
  requestPermission: () => Promise<void>;
}

/** Shares one position watch between all subscribers. The watch runs while there is a subscriber. */
export function createPositionStore(location: LocationService): PositionStore {
  const listeners = new Set<() => void>();
  let state: PositionState = { status: 'loading', position: null };
  let stopWatch: (() => void) | undefined;
  let appStateSubscription: { remove: () => void } | undefined;

  function setState(nextState: PositionState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  // A position that is already known stays usable after a failure.
  function handleFailure(): void {
    if (!state.position) setState({ status: 'unavailable', position: null });
  }

  function applyPermission(permission: DevicePermission): void {
    stopWatch?.();
    stopWatch = undefined;
    if (listeners.size === 0) return;
    if (permission !== 'granted') return setState({ status: permission, position: null });

    if (!state.position) setState({ status: 'loading', position: null });
    const timer = setTimeout(handleFailure, FIRST_FIX_TIMEOUT_MS);
    const unsubscribe = location.watchPosition(
      (position) => setState({ status: 'available', position }),
      handleFailure,
    );
    stopWatch = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  function refreshPermission(): void {
    location.getPermission().then(applyPermission, handleFailure);
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        refreshPermission();
        // The permission and the location services can change in the system settings.
        appStateSubscription = AppState.addEventListener('change', (appState) => {
          if (appState === 'active') refreshPermission();
        });
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        appStateSubscription?.remove();
        stopWatch?.();
        stopWatch = undefined;
      };
    },

    async requestPermission() {
      if (state.status === 'blocked') await location.openSettings();
      await location.requestPermission().then(applyPermission, handleFailure);
    },
  };
}
