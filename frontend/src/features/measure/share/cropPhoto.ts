import type { Bitmap, ImageRenderer } from '@/services/imageRenderer/ImageRenderer';
import type { Size } from '@/utils/geometry';

import type { Detector } from '../detection/createDetector';
import type { Circle, PhotoSize } from '../geometry/types';
import {
  anchorView,
  computeCoverScale,
  frameCircles,
  getCenter,
  unprojectPoint,
  type ViewTransform,
} from '../overlay/viewTransform';

export interface RenderServices {
  detector: Detector;
  imageRenderer: ImageRenderer;
}

/** Frames `circles` like the stage does, but never leaves a part of the viewport empty. */
export function frameCrop(circles: readonly Circle[], photoSize: PhotoSize, viewport: Size): ViewTransform {
  const view = frameCircles(circles, photoSize, viewport);
  const viewportPoint = getCenter(viewport);
  const scale = Math.max(view.scale, computeCoverScale(photoSize, viewport));
  return anchorView(
    { photoPoint: unprojectPoint(viewportPoint, view), viewportPoint, scale },
    photoSize,
    viewport,
  );
}

/** The pixels that `viewport` shows of the photo, at `pixelRatio` pixels per point. */
export async function readBitmap(
  detector: Detector,
  photoUri: string,
  { view, viewport, pixelRatio }: { view: ViewTransform; viewport: Size; pixelRatio: number },
): Promise<Bitmap> {
  const size = {
    width: Math.round(viewport.width * pixelRatio),
    height: Math.round(viewport.height * pixelRatio),
  };
  const { x: centerX, y: centerY } = unprojectPoint(getCenter(viewport), view);
  const rgbaBytes = await detector.readPhoto(photoUri, (photo) =>
    photo.renderView({
      ...size,
      centerX,
      centerY,
      scale: view.scale * pixelRatio,
      isTransposed: false,
      isReversed: false,
    }),
  );
  return { ...size, rgbaBytes };
}
