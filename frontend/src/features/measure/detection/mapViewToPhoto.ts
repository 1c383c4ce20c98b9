import type { PhotoView } from '@/services/imageDecoder/ImageDecoder';

import type { Circle } from '../geometry/types';

/** Converts a circle from the pixels of `view` to the pixels of the photo. */
export function mapViewToPhoto(circle: Circle, view: PhotoView): Circle {
  const scale = view.isReversed ? -view.scale : view.scale;
  const offsetX = (circle.x - view.width / 2) / scale;
  const offsetY = (circle.y - view.height / 2) / scale;
  return {
    x: view.centerX + (view.isTransposed ? offsetY : offsetX),
    y: view.centerY + (view.isTransposed ? offsetX : offsetY),
    r: circle.r / view.scale,
  };
}
