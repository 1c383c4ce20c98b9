import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';

import type { Point, Size } from '@/utils/geometry';

import type { Circle, PhotoSize } from '../geometry/types';

export type Rect = Point & Size;

/** Maps photo pixels to viewport points: `point = pixel × scale + offset`. */
export interface ViewTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

const MAX_ZOOM = 16;
/** Leaves room for a label above or below the outermost circles. */
const LABEL_PADDING_PT = 42;
const MIN_PADDING_PT = 10;
const MAX_FRAMED_RADIUS_PT = 44;

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function projectCircle({ x, y, r }: Circle, { scale, offsetX, offsetY }: ViewTransform): Circle {
  return { x: x * scale + offsetX, y: y * scale + offsetY, r: r * scale };
}

export function unprojectPoint({ x, y }: Point, { scale, offsetX, offsetY }: ViewTransform): Point {
  return { x: (x - offsetX) / scale, y: (y - offsetY) / scale };
}

export function getCenter({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

function computeContainScale(content: Size, viewport: Size, paddingPt = 0): number {
  return Math.min(
    (viewport.width - 2 * paddingPt) / content.width,
    (viewport.height - 2 * paddingPt) / content.height,
  );
}

export function computeCoverScale(photoSize: PhotoSize, viewport: Size): number {
  return Math.max(viewport.width / photoSize.width, viewport.height / photoSize.height);
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  const slack = viewportLength - contentLength;
  return slack >= 0 ? slack / 2 : clamp(offset, slack, 0);
}

/** The view that shows `photoPoint` at `viewportPoint`, within the zoom limits and the photo's edges. */
export function anchorView(
  { photoPoint, viewportPoint, scale }: { photoPoint: Point; viewportPoint: Point; scale: number },
  photoSize: PhotoSize,
  viewport: Size,
): ViewTransform {
  const minScale = computeContainScale(photoSize, viewport);
  const clampedScale = clamp(scale, minScale, minScale * MAX_ZOOM);
  const offsetX = viewportPoint.x - photoPoint.x * clampedScale;
  const offsetY = viewportPoint.y - photoPoint.y * clampedScale;
  return {
    scale: clampedScale,
    offsetX: clampOffset(offsetX, photoSize.width * clampedScale, viewport.width),
    offsetY: clampOffset(offsetY, photoSize.height * clampedScale, viewport.height),
  };
}

function computeBounds(circles: readonly Circle[]): Rect {
  const x = Math.min(...circles.map((circle) => circle.x - circle.r));
  const y = Math.min(...circles.map((circle) => circle.y - circle.r));
  const right = Math.max(...circles.map((circle) => circle.x + circle.r));
  const bottom = Math.max(...circles.map((circle) => circle.y + circle.r));
  return { x, y, width: right - x, height: bottom - y };
}

/** The view that shows all of `circles`, or the whole photo when there is none. */
export function frameCircles(
  circles: readonly Circle[],
  photoSize: PhotoSize,
  viewport: Size,
): ViewTransform {
  const viewportPoint = getCenter(viewport);
  const largest = maxBy(circles, 'r');
  if (!largest)
    return anchorView({ photoPoint: getCenter(photoSize), viewportPoint, scale: 0 }, photoSize, viewport);

  const bounds = computeBounds(circles);
  const paddedScale = Math.min(
    computeContainScale(bounds, viewport, LABEL_PADDING_PT),
    MAX_FRAMED_RADIUS_PT / largest.r,
  );
  // The padding shrinks before empty bands appear beside the photo.
  const coveringScale = Math.min(
    computeCoverScale(photoSize, viewport),
    computeContainScale(bounds, viewport, MIN_PADDING_PT),
  );
  const photoPoint = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
  return anchorView(
    { photoPoint, viewportPoint, scale: Math.max(paddedScale, coveringScale) },
    photoSize,
    viewport,
  );
}

/** The centred view in which the photo fills the viewport. */
export function coverViewport(photoSize: PhotoSize, viewport: Size): ViewTransform {
  const scale = computeCoverScale(photoSize, viewport);
  return anchorView(
    { photoPoint: getCenter(photoSize), viewportPoint: getCenter(viewport), scale },
    photoSize,
    viewport,
  );
}
