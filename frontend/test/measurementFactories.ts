import { CENTER_HEIGHT_GAP_MM } from '@/features/measure/geometry/constants';
import type { PhotoGeometry, Scene } from '@/features/measure/scene/types';

/** A level phone. Its long focal length makes the view nearly orthographic. */
export const GEOMETRY: PhotoGeometry = {
  photoSize: { width: 1500, height: 2000 },
  pose: { gravity: [0, 0, 1], focalLength35mm: 100_000 },
};

/** At 1 px per mm, with boules at `distancesMm` around the jack. `teams` has one letter per boule, or "-". */
export function createScene(distancesMm: number[], teams = ''): Scene {
  const jack = { x: 750, y: 1000, r: 15, isUncertain: false };
  const boules = distancesMm.map((distanceMm, index) => {
    const angle = (2 * Math.PI * index) / distancesMm.length;
    const centerGapPx = Math.sqrt((distanceMm + jack.r + 36.5) ** 2 - CENTER_HEIGHT_GAP_MM ** 2);
    const letter = teams[index];
    return {
      x: jack.x + centerGapPx * Math.cos(angle),
      y: jack.y + centerGapPx * Math.sin(angle),
      r: 36.5,
      isUncertain: false,
      team: letter === 'A' || letter === 'B' ? letter : null,
    };
  });
  return { jack, boules, isManual: false };
}
