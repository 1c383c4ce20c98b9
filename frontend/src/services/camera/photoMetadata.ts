import type { Vector3 } from '../accelerometer/Accelerometer';
import type { RotationDegrees } from './Camera';

/** The EXIF fields of expo-camera's result that the app reads. */
export interface Exif {
  Orientation?: number;
  /** iOS. */
  FocalLenIn35mmFilm?: number;
  /** Android, where 0 means unknown. */
  FocalLengthIn35mmFilm?: number;
}

/** For pixels in sensor order. The sensor is mounted in landscape, so tag 6 matches the portrait screen. */
const ROTATIONS_BY_ORIENTATION: Record<number, RotationDegrees> = { 6: 0, 3: 90, 8: 180, 1: 270 };
const NORMAL_ORIENTATION = 1;

export function getFocalLength35mm(exif: Exif): number | null {
  return exif.FocalLenIn35mmFilm || exif.FocalLengthIn35mmFilm || null;
}

/** Valid when the pixels are in sensor order, as they always are on iOS. */
export function getTaggedRotation({ Orientation: orientation = 0 }: Exif): RotationDegrees | null {
  return ROTATIONS_BY_ORIENTATION[orientation] ?? null;
}

/**
 * Some Android cameras rotate the pixels and write tag 1, tag 0 or no tag for every rotation. The photo's
 * shape then leaves two candidates 180° apart, and `trackedRotation` selects one. If it matches neither,
 * the result is null: a tilt corrected in the wrong direction is worse than no correction.
 */
export function getAndroidRotation(
  { width, height, exif }: { width: number; height: number; exif: Exif },
  trackedRotation: RotationDegrees,
): RotationDegrees | null {
  if (exif.Orientation && exif.Orientation !== NORMAL_ORIENTATION) return getTaggedRotation(exif);
  const isLandscapePhoto = width > height;
  const isLandscapeRotation = trackedRotation % 180 !== 0;
  return isLandscapePhoto === isLandscapeRotation ? trackedRotation : null;
}

/**
 * Reproduces the target rotation that expo-camera derives from Android's OrientationEventListener: the
 * lowest edge becomes the photo's bottom edge, and a phone within 26.6° of flat keeps its last rotation.
 */
export function trackAndroidRotation(rotation: RotationDegrees, [x, y, z]: Vector3): RotationDegrees {
  if (4 * (x * x + y * y) < z * z) return rotation;
  if (Math.abs(x) > Math.abs(y)) return x > 0 ? 90 : 270;
  return y >= 0 ? 0 : 180;
}
