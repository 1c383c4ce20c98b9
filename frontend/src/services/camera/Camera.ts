import type { ComponentType, Ref } from 'react';

import type { DevicePermission } from '../permission';

export type RotationDegrees = 0 | 90 | 180 | 270;

export interface Photo {
  uri: string;
  /**
   * The clockwise rotation that turns the viewfinder's image into the photo as it is displayed, after its
   * EXIF orientation. Null when it cannot be determined.
   */
  rotationDegrees: RotationDegrees | null;
  focalLength35mm: number | null;
}

export interface ViewfinderHandle {
  /** Must not be called before `onReady`. */
  takePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  /** The phone has no back camera, or the camera failed to start. */
  onUnavailable: () => void;
}

/** Width over height. iOS crops the photo to the viewfinder's shape, which would falsify the focal length. */
export const VIEWFINDER_ASPECT_RATIO = 3 / 4;

export interface Camera {
  getPermission(): Promise<DevicePermission>;
  requestPermission(): Promise<DevicePermission>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Fills its parent, which must have VIEWFINDER_ASPECT_RATIO. The camera runs while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
