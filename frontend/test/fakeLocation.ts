import type { LocationService, Position } from '@/services/location/LocationService';
import type { DevicePermission } from '@/services/permission';

export const MARSEILLE = { lat: 43.2965, lng: 5.3698 };

interface FakeLocationOptions {
  permission?: DevicePermission;
  /** Null: no fix arrives until `moveTo` is called. */
  position?: Position | null;
}

/** A location service whose prompt is accepted. `moveTo` reports a new position to its watchers. */
export function createFakeLocation({
  permission = 'granted',
  position = MARSEILLE,
}: FakeLocationOptions = {}) {
  const watchers = new Set<(position: Position) => void>();
  const service = {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission !== 'blocked') permission = 'granted';
      return permission;
    }),
    openSettings: jest.fn(async () => undefined),
    watchPosition: jest.fn((onPosition: (position: Position) => void) => {
      watchers.add(onPosition);
      if (position) onPosition(position);
      return () => void watchers.delete(onPosition);
    }),
    getPrecisePosition: jest.fn(async () => ({ ...(position ?? MARSEILLE), accuracyMeters: 8 })),
  } satisfies LocationService;

  function moveTo(nextPosition: Position) {
    position = nextPosition;
    watchers.forEach((watcher) => watcher(nextPosition));
  }

  return { ...service, moveTo, getWatcherCount: () => watchers.size };
}
