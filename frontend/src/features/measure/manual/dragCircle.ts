import minBy from 'lodash/minBy';

import type { Point, Size } from '@/utils/geometry';

import type { Circle } from '../geometry/types';
import { computeDistance, projectCircle, unprojectPoint, type ViewTransform } from '../overlay/viewTransform';
import { getCircle, listCircles } from '../scene/editScene';
import type { CircleId, Scene } from '../scene/types';

/** Small circles can be grabbed this far from their centre. */
const MIN_TOUCH_RADIUS_PT = 26;
const HANDLE_TOUCH_RADIUS_PT = 22;
const HANDLE_GAP_PT = 24;
/** The viewport's bottom-right corner, where the zoom buttons would cover the handle. */
const ZOOM_CORNER_SIZE = { width: 52, height: 124 };
/** Keeps the handle's touch area from taking over a small circle's. */
const MIN_HANDLE_DISTANCE_PT = MIN_TOUCH_RADIUS_PT + HANDLE_TOUCH_RADIUS_PT;

export interface CircleDrag {
  id: CircleId;
  action: 'move' | 'resize';
  /** The circle and the finger at the start of the drag, in photo pixels. */
  startCircle: Circle;
  startPoint: Point;
}

interface StageState {
  scene: Scene;
  selectedId: CircleId | null;
  view: ViewTransform;
  viewport: Size;
}

/** The resize handle of a projected circle: on its right, or on its left near the viewport's edge. */
export function getHandlePoint(circle: Circle, viewport: Size): Point {
  const distance = Math.max(circle.r + HANDLE_GAP_PT, MIN_HANDLE_DISTANCE_PT);
  const rightInsetPt = circle.y > viewport.height - ZOOM_CORNER_SIZE.height ? ZOOM_CORNER_SIZE.width : 0;
  const isRightSideFree = circle.x + distance + HANDLE_TOUCH_RADIUS_PT <= viewport.width - rightInsetPt;
  return { x: circle.x + (isRightSideFree ? distance : -distance), y: circle.y };
}

/** The circle under a finger at `point`, in viewport points. The circle with the nearest centre is returned. */
export function findCircleAt(point: Point, scene: Scene, view: ViewTransform): CircleId | null {
  const hits = listCircles(scene)
    .map(({ id, circle }) => ({ id, circle: projectCircle(circle, view) }))
    .filter(({ circle }) => computeDistance(point, circle) <= Math.max(circle.r, MIN_TOUCH_RADIUS_PT));
  return minBy(hits, ({ circle }) => computeDistance(point, circle))?.id ?? null;
}

/** Returns null when the finger is on neither a circle nor the selected circle's handle. */
export function startCircleDrag(
  point: Point,
  { scene, selectedId, view, viewport }: StageState,
): CircleDrag | null {
  const startPoint = unprojectPoint(point, view);
  const selected = selectedId === null ? null : getCircle(scene, selectedId);
  if (selectedId !== null && selected) {
    const handlePoint = getHandlePoint(projectCircle(selected, view), viewport);
    if (computeDistance(point, handlePoint) < HANDLE_TOUCH_RADIUS_PT) {
      return { id: selectedId, action: 'resize', startCircle: selected, startPoint };
    }
  }
  const id = findCircleAt(point, scene, view);
  const startCircle = id === null ? null : getCircle(scene, id);
  return id !== null && startCircle ? { id, action: 'move', startCircle, startPoint } : null;
}

/** The circle follows the finger's displacement, not its position, so it never jumps. */
export function computeDraggedCircle(drag: CircleDrag, point: Point, view: ViewTransform): Circle {
  const { startCircle, startPoint } = drag;
  const photoPoint = unprojectPoint(point, view);
  const { x, y, r } = startCircle;
  if (drag.action === 'move')
    return { x: x + photoPoint.x - startPoint.x, y: y + photoPoint.y - startPoint.y, r };
  return { x, y, r: r + computeDistance(photoPoint, startCircle) - computeDistance(startPoint, startCircle) };
}
