import type { DevicePermission } from '../permission';

/** A WGS 84 position in degrees. */
export interface Position {
  lat: number;
  lng: number;
}

export interface PrecisePosition extends Position {
  /** Radius of uncertainty, or null when the device reports none. */
  accuracyMeters: number | null;
}

export interface LocationService {
  getPermission(): Promise<DevicePermission>;
  /** Shows the system prompt. */
  requestPermission(): Promise<DevicePermission>;
  openSettings(): Promise<void>;
  /**
   * Follows the position at low power, to about 100 m, and shows no prompt. Requires the permission.
   * Returns the unsubscribe function.
   */
  watchPosition(onPosition: (position: Position) => void, onError: (error: unknown) => void): () => void;
  /** Takes one GPS fix. Rejects without the permission or when location services are off. */
  getPrecisePosition(): Promise<PrecisePosition>;
}
