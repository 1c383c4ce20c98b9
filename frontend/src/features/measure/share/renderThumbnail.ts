import type { PhotoSize } from '../geometry/types';
import { listCircles } from '../scene/editScene';
import type { Scene } from '../scene/types';
import { frameCrop, readBitmap, type RenderServices } from './cropPhoto';

/** 240 px fill the list's 80 pt at the highest screen density. */
const THUMBNAIL_VIEWPORT = { width: 480, height: 480 };
const THUMBNAIL_PIXEL_RATIO = 0.5;

/** A square JPEG of the boules with no overlay, so that later edits leave it valid. */
export async function renderThumbnail(
  { detector, imageRenderer }: RenderServices,
  { photoUri, photoSize, scene }: { photoUri: string; photoSize: PhotoSize; scene: Scene },
): Promise<Uint8Array<ArrayBuffer>> {
  const circles = listCircles(scene).map(({ circle }) => circle);
  const view = frameCrop(circles, photoSize, THUMBNAIL_VIEWPORT);
  const bitmap = await readBitmap(detector, photoUri, {
    view,
    viewport: THUMBNAIL_VIEWPORT,
    pixelRatio: THUMBNAIL_PIXEL_RATIO,
  });
  return imageRenderer.renderJpeg({
    width: bitmap.width,
    height: bitmap.height,
    bitmap,
    shapes: [],
    shapeScale: 1,
  });
}
