import memoize from 'lodash/memoize';
import round from 'lodash/round';
import { useState, useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocationService, Position } from '@/services/location/LocationService';
import { computeDistanceKm } from '@/utils/distance';

import type { PositionStatus } from './positionStore';
import { createTownStore, type SearchTown } from './townStore';
import { usePosition } from './usePosition';

const RECENTER_DISTANCE_KM = 0.3;
/** About 100 m: the server does not need the user's exact position. */
const CENTER_DECIMAL_COUNT = 3;

const getTownStore = memoize((_location: LocationService) => createTownStore());

export interface SearchArea {
  /** The center of searches: `town`, or else the user's position, updated every 300 m. Suits query keys. */
  center: Position | null;
  /** The origin of displayed distances: `town`, or else the user's live position. */
  origin: Position | null;
  /** The town that replaces the user's position, if any. */
  town: SearchTown | null;
  /** The user's live position, even when a town is selected. */
  position: Position | null;
  status: PositionStatus;
  /** True while `center` is null but may still arrive without a user action. */
  isLoading: boolean;
  selectTown: (town: SearchTown) => void;
  /** Returns to the user's position, and requests the permission if it is missing. */
  selectDevicePosition: () => void;
}

function useDampedPosition(position: Position | null): Position | null {
  const [dampedPosition, setDampedPosition] = useState<Position | null>(null);
  if (!position) return null;
  if (dampedPosition && computeDistanceKm(dampedPosition, position) < RECENTER_DISTANCE_KM)
    return dampedPosition;
  const nextPosition = {
    lat: round(position.lat, CENTER_DECIMAL_COUNT),
    lng: round(position.lng, CENTER_DECIMAL_COUNT),
  };
  setDampedPosition(nextPosition);
  return nextPosition;
}

/** Where the user is searching: their position, or a town that they selected. Shared by all screens. */
export function useSearchArea(): SearchArea {
  const townStore = getTownStore(useServices().location);
  const townState = useSyncExternalStore(townStore.state.subscribe, townStore.state.get);
  const { position, status, requestPermission } = usePosition();
  const dampedPosition = useDampedPosition(position);

  const isPositionExpected = status === 'available' || status === 'loading';
  const town = townState.isTownPreferred || !isPositionExpected ? townState.town : null;
  const center = town ?? dampedPosition;

  return {
    center,
    origin: town ?? position,
    town,
    position,
    status,
    isLoading: !center && (status === 'loading' || !townState.isLoaded),
    selectTown: townStore.selectTown,
    selectDevicePosition() {
      townStore.preferDevicePosition();
      if (!position) void requestPermission();
    },
  };
}
