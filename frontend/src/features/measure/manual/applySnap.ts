import type { Circle } from '../geometry/types';
import { computeDistance } from '../overlay/viewTransform';
import { listCircles, replaceCircle } from '../scene/editScene';
import type { Scene } from '../scene/types';

/** A boule is 2.4 times as large as the jack, so a larger change means the other kind of sphere. */
const MAX_RADIUS_RATIO = 1.6;

/**
 * Moves the circle that the user added as `added` to `snapped`. Returns `scene` itself when that circle
 * was edited in the meantime, or when `snapped` is a neighbour rather than the tapped sphere.
 */
export function applySnap(scene: Scene, added: Circle, snapped: Circle): Scene {
  const circles = listCircles(scene);
  const target = circles.find(
    ({ circle }) => circle.x === added.x && circle.y === added.y && circle.r === added.r,
  );
  if (!target) return scene;

  const others = circles.filter((entry) => entry !== target);
  const isDuplicate = others.some(
    ({ circle }) => computeDistance(circle, snapped) < Math.min(circle.r, snapped.r),
  );
  // The first circle of a scene has an estimated radius, so its size is not compared.
  const isOtherKind =
    others.length > 0 && Math.max(snapped.r / added.r, added.r / snapped.r) > MAX_RADIUS_RATIO;
  return isDuplicate || isOtherKind ? scene : replaceCircle(scene, target.id, snapped);
}
