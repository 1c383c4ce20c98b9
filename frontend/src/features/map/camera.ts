import type { Position } from '@/services/location/LocationService';
import type { Point, Size } from '@/utils/geometry';

import { computeScale, convertKmToWorldUnits, projectCoordinates, TILE_SIZE_PT } from './projection';
import type { Bounds } from './types';

/** The world point at the centre of the viewport, and the zoom level. */
export type Camera = { x: number; y: number; zoom: number };

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 15;

/** The world tiles omit the polar rows. */
const MIN_WORLD_Y = 0.1;
const MAX_WORLD_Y = 0.72;
const RADIUS_PADDING_PT = 16;
const POINTS_PADDING_PT = 72;
const ZOOM_STEP = 0.25;
const POSITION_STEP_PT = 64;

// The worklet transform turns declarations into constants: define each worklet before its callers.
function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

function clampCamera({ x, y, zoom }: Camera): Camera {
  'worklet';
  return {
    x: clampValue(x, 0, 1),
    y: clampValue(y, MIN_WORLD_Y, MAX_WORLD_Y),
    zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

export function projectToScreen(point: Point, camera: Camera, viewport: Size): Point {
  'worklet';
  const scale = computeScale(camera.zoom);
  return {
    x: (point.x - camera.x) * scale + viewport.width / 2,
    y: (point.y - camera.y) * scale + viewport.height / 2,
  };
}

/** Moves the map's content by a screen offset. */
export function panCamera(camera: Camera, offsetXPt: number, offsetYPt: number): Camera {
  'worklet';
  const scale = computeScale(camera.zoom);
  return clampCamera({
    x: camera.x - offsetXPt / scale,
    y: camera.y - offsetYPt / scale,
    zoom: camera.zoom,
  });
}

/** Zooms while the world point under the screen point `focus` stays in position. */
export function zoomCamera(camera: Camera, zoomDelta: number, focus: Point, viewport: Size): Camera {
  'worklet';
  const zoom = clampValue(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  const factor = 1 / computeScale(camera.zoom) - 1 / computeScale(zoom);
  return clampCamera({
    x: camera.x + (focus.x - viewport.width / 2) * factor,
    y: camera.y + (focus.y - viewport.height / 2) * factor,
    zoom,
  });
}

/**
 * Snaps the camera to coarse steps, so that React renders once per step and not once per frame.
 * The zoom is rounded down: what does not collide at the result does not collide on screen.
 */
export function quantizeCamera(camera: Camera): Camera {
  'worklet';
  const zoom = Math.floor(camera.zoom / ZOOM_STEP) * ZOOM_STEP;
  const step = POSITION_STEP_PT / computeScale(zoom);
  return { x: Math.round(camera.x / step) * step, y: Math.round(camera.y / step) * step, zoom };
}

/** World bounds of the viewport, with a margin that covers the error of `quantizeCamera`. */
export function computeRenderBounds(camera: Camera, viewport: Size): Bounds {
  const scale = computeScale(camera.zoom);
  const halfWidth = (viewport.width / 2 + POSITION_STEP_PT) / scale;
  const halfHeight = (viewport.height / 2 + POSITION_STEP_PT) / scale;
  return {
    left: camera.x - halfWidth,
    top: camera.y - halfHeight,
    right: camera.x + halfWidth,
    bottom: camera.y + halfHeight,
  };
}

/** Centres `point` in the part of the viewport above `bottomInsetPt`. */
function centerCamera(point: Point, zoom: number, bottomInsetPt: number): Camera {
  return panCamera(clampCamera({ x: point.x, y: point.y, zoom }), 0, -bottomInsetPt / 2);
}

function computeFitZoom(worldLength: number, screenLengthPt: number): number {
  return Math.log2(Math.max(screenLengthPt, 1) / (worldLength * TILE_SIZE_PT));
}

export function fitCameraToRadius(
  center: Position,
  radiusKm: number,
  viewport: Size,
  bottomInsetPt: number,
): Camera {
  // On a short viewport, a cropped circle reads better than a tiny one.
  const diameterPt = clampValue(viewport.height - bottomInsetPt, viewport.width * 0.75, viewport.width);
  const zoom = computeFitZoom(
    convertKmToWorldUnits(2 * radiusKm, center.lat),
    diameterPt - 2 * RADIUS_PADDING_PT,
  );
  return centerCamera(projectCoordinates(center), zoom, bottomInsetPt);
}

/** Frames `points`, but zooms to `minZoom` at least. */
export function fitCameraToPoints(
  points: readonly Point[],
  minZoom: number,
  viewport: Size,
  bottomInsetPt: number,
): Camera {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const zoom = Math.min(
    computeFitZoom(right - left, viewport.width - 2 * POINTS_PADDING_PT),
    computeFitZoom(bottom - top, viewport.height - bottomInsetPt - 2 * POINTS_PADDING_PT),
  );
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  return centerCamera(center, Math.max(zoom, minZoom), bottomInsetPt);
}

/** Pans by the shortest offset that brings `point` inside the screen rectangle `area`. */
export function revealPoint(camera: Camera, point: Point, area: Bounds, viewport: Size): Camera {
  const { x, y } = projectToScreen(point, camera, viewport);
  return panCamera(
    camera,
    clampValue(x, area.left, area.right) - x,
    clampValue(y, area.top, area.bottom) - y,
  );
}
