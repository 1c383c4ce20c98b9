import {
  BOULE_DIAMETER_MM,
  CENTER_HEIGHT_GAP_MM,
  DEFAULT_FOCAL_LENGTH_35MM,
  FULL_FRAME_DIAGONAL_MM,
} from './constants';
import type { CameraPose, Circle, PhotoSize, Vector3 } from './types';

/** Cosine of 80°. A ray nearer to the horizon than this does not locate a point on the ground. */
const MIN_RAY_DESCENT = 0.17;

export interface SceneCircles {
  jack: Circle;
  boules: readonly Circle[];
}

export function computeMeanDiameter(circles: readonly Circle[]): number {
  'worklet';
  return circles.reduce((sum, circle) => sum + 2 * circle.r, 0) / circles.length;
}

/** Applies to `ray` the smallest rotation that takes the unit vector `down` to [0, 0, 1]. */
function rotateToVertical(ray: Vector3, down: Vector3): Vector3 {
  'worklet';
  const descent = ray[0] * down[0] + ray[1] * down[1] + ray[2] * down[2];
  const factor = (descent + ray[2]) / (1 + down[2]);
  return [ray[0] - down[0] * factor, ray[1] - down[1] * factor, descent];
}

/** Returns the sphere's position and radius on the horizontal plane `focalLengthPx` below the camera. */
function projectFromAbove(
  circle: Circle,
  size: PhotoSize,
  focalLengthPx: number,
  down: Vector3,
): Circle | null {
  'worklet';
  const offsetX = circle.x - size.width / 2;
  const offsetY = circle.y - size.height / 2;
  const rayLength = Math.hypot(offsetX, offsetY, focalLengthPx);
  const offAxisCosine = focalLengthPx / rayLength;
  const [x, y, descent] = rotateToVertical([offsetX / rayLength, offsetY / rayLength, offAxisCosine], down);
  if (!(descent >= MIN_RAY_DESCENT)) return null;
  return {
    x: (focalLengthPx * x) / descent,
    y: (focalLengthPx * y) / descent,
    // Off-axis a sphere images as an ellipse of mean radius f · R / range / cos^1.5.
    r: (circle.r * offAxisCosine ** 1.5) / descent,
  };
}

/**
 * Returns the circles of an orthographic view from straight above, all at one scale.
 * Returns null when `pose` has no gravity or does not look at the ground.
 */
export function correctForPose(scene: SceneCircles, size: PhotoSize, pose: CameraPose): SceneCircles | null {
  'worklet';
  if (pose.gravity === null) return null;
  const [x, y, z] = pose.gravity;
  const magnitude = Math.hypot(x, y, z);
  const down: Vector3 = [x / magnitude, y / magnitude, z / magnitude];
  // Android reports an unknown focal length as 0.
  const focalLength35mm = pose.focalLength35mm || DEFAULT_FOCAL_LENGTH_35MM;
  const focalLengthPx = (focalLength35mm / FULL_FRAME_DIAGONAL_MM) * Math.hypot(size.width, size.height);

  const jack = projectFromAbove(scene.jack, size, focalLengthPx, down);
  const boules = scene.boules
    .map((boule) => projectFromAbove(boule, size, focalLengthPx, down))
    .filter((boule) => boule !== null);
  if (jack === null || boules.length < scene.boules.length) return null;

  // The jack's centre is lower than the boules' centres, so its ray travels further.
  const bouleDepthMm = (focalLengthPx * BOULE_DIAMETER_MM) / computeMeanDiameter(boules);
  const depthRatio = 1 + CENTER_HEIGHT_GAP_MM / bouleDepthMm;
  return { jack: { x: jack.x * depthRatio, y: jack.y * depthRatio, r: jack.r * depthRatio }, boules };
}
