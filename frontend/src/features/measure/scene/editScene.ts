import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';

import { BOULE_DIAMETER_MM, JACK_DIAMETER_MM } from '../geometry/constants';
import type { Circle, PhotoSize, TeamId } from '../geometry/types';
import type { CircleId, CircleKind, Scene, SceneCircle } from './types';

const JACK_TO_BOULE_RATIO = JACK_DIAMETER_MM / BOULE_DIAMETER_MM;
/** Radii as fractions of the photo's long side. The default is a boule seen from chest height. */
const DEFAULT_BOULE_RADIUS_RATIO = 0.025;
const MIN_RADIUS_RATIO = 0.002;
const MAX_RADIUS_RATIO = 0.25;

export const EMPTY_SCENE: Scene = { jack: null, boules: [], isManual: false };

export function getCircle(scene: Scene, id: CircleId): SceneCircle | null {
  return id === 'jack' ? scene.jack : (scene.boules[id] ?? null);
}

export function listCircles(scene: Scene): { id: CircleId; circle: SceneCircle }[] {
  const boules = scene.boules.map((circle, id) => ({ id, circle }));
  return scene.jack ? [{ id: 'jack', circle: scene.jack }, ...boules] : boules;
}

function updateCircle(scene: Scene, id: CircleId, changes: Partial<SceneCircle>): Scene {
  if (id === 'jack') return { ...scene, jack: scene.jack && { ...scene.jack, ...changes } };
  const boules = scene.boules.map((boule, index) => (index === id ? { ...boule, ...changes } : boule));
  return { ...scene, boules };
}

/** Keeps the centre inside the photo and the radius usable. */
export function clampCircle({ x, y, r }: Circle, { width, height }: PhotoSize): Circle {
  const longSidePx = Math.max(width, height);
  return {
    x: clamp(x, 0, width),
    y: clamp(y, 0, height),
    r: clamp(r, longSidePx * MIN_RADIUS_RATIO, longSidePx * MAX_RADIUS_RATIO),
  };
}

export function replaceCircle(scene: Scene, id: CircleId, { x, y, r }: Circle): Scene {
  return { ...updateCircle(scene, id, { x, y, r, isUncertain: false }), isManual: true };
}

export function confirmCircle(scene: Scene, id: CircleId): Scene {
  return updateCircle(scene, id, { isUncertain: false });
}

/** Appends a boule, or replaces the jack. */
export function addCircle(scene: Scene, kind: CircleKind, { x, y, r }: Circle): Scene {
  const circle = { x, y, r, isUncertain: false };
  if (kind === 'jack') return { ...scene, jack: circle, isManual: true };
  return { ...scene, boules: [...scene.boules, { ...circle, team: null }], isManual: true };
}

export function removeCircle(scene: Scene, id: CircleId): Scene {
  if (id === 'jack') return { ...scene, jack: null, isManual: true };
  return { ...scene, boules: scene.boules.filter((_boule, index) => index !== id), isManual: true };
}

export function assignTeam(scene: Scene, bouleIndex: number, team: TeamId | null): Scene {
  const boules = scene.boules.map((boule, index) => (index === bouleIndex ? { ...boule, team } : boule));
  return { ...scene, boules };
}

/** The radius of a new circle, derived from the circles that the scene already has. */
export function estimateRadiusPx(scene: Scene, kind: CircleKind, photoSize: PhotoSize): number {
  const sizeRatio = kind === 'jack' ? JACK_TO_BOULE_RATIO : 1;
  if (scene.boules.length > 0) return meanBy(scene.boules, 'r') * sizeRatio;
  if (scene.jack) return (scene.jack.r / JACK_TO_BOULE_RATIO) * sizeRatio;
  return Math.max(photoSize.width, photoSize.height) * DEFAULT_BOULE_RADIUS_RATIO * sizeRatio;
}
