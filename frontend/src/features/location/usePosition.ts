import memoize from 'lodash/memoize';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';

import { createPositionStore, type PositionState, type PositionStore } from './positionStore';

const getPositionStore = memoize(createPositionStore);

/** Follows the user's position. It never prompts: call `requestPermission` from a user action. */
export function usePosition(): PositionState & Pick<PositionStore, 'requestPermission'> {
  const store = getPositionStore(useServices().location);
  const state = useSyncExternalStore(store.subscribe, store.getState);
  return { ...state, requestPermission: store.requestPermission };
}
