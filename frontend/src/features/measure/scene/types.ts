import type { CameraPose, Circle, PhotoSize, TeamId } from '../geometry/types';

export interface SceneCircle extends Circle {
  /** True while the detector doubts the circle and the user has neither confirmed nor edited it. */
  isUncertain: boolean;
}

export interface Boule extends SceneCircle {
  team: TeamId | null;
}

/** What the user can edit. The order of `boules` is stable; ranks come from the verdict. */
export interface Scene {
  jack: SceneCircle | null;
  boules: Boule[];
  /** True once the user has added, moved, resized or removed a circle. */
  isManual: boolean;
}

/** The jack, or the index of a boule in `Scene.boules`. */
export type CircleId = 'jack' | number;

export type CircleKind = 'jack' | 'boule';

export interface PhotoGeometry {
  photoSize: PhotoSize;
  pose: CameraPose;
}
