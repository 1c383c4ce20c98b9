import type {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  SkCanvas,
  Skia,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';
import { imageSize } from 'image-size';

import {
  type DecodedPhoto,
  type ImageDecoder,
  MAX_PHOTO_MEGAPIXELS,
  PhotoError,
  type PhotoView,
} from './ImageDecoder';

/** Passed in because the package's main entry needs React Native, while Node uses its headless entry. */
export interface SkiaApi {
  Skia: Pick<typeof Skia, 'Data' | 'Image' | 'Surface'>;
  AlphaType: typeof AlphaType;
  ColorType: typeof ColorType;
  FilterMode: typeof FilterMode;
  MipmapMode: typeof MipmapMode;
}
type ReadFile = (uri: string) => Promise<Uint8Array>;

/** At this size a jack already fills the refiner's input, so more pixels only cost memory. */
const MAX_RASTER_SIDE_PX = 2600;
const PADDING_COLOR = Float32Array.of(128 / 255, 128 / 255, 128 / 255, 1);

async function readPhotoFile(readFile: ReadFile, photoUri: string): Promise<Uint8Array> {
  try {
    return await readFile(photoUri);
  } catch (cause) {
    throw new PhotoError('photo_missing', `Cannot read the file at photoUri=${photoUri}`, { cause });
  }
}

function readMegapixels(bytes: Uint8Array): number {
  try {
    const { width, height } = imageSize(bytes);
    return (width * height) / 1e6;
  } catch (cause) {
    throw new PhotoError('photo_unreadable', 'The file has no valid image header', { cause });
  }
}

function drawOnSurface<Result>(
  api: SkiaApi,
  size: { width: number; height: number },
  draw: (canvas: SkCanvas, surface: SkSurface) => Result,
): Result {
  const surface = api.Skia.Surface.Make(size.width, size.height);
  if (surface === null) throw new Error(`Cannot allocate a surface of ${size.width}×${size.height} pixels`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(PADDING_COLOR);
    return draw(canvas, surface);
  } finally {
    surface.dispose();
  }
}

/** Native Skia decodes lazily and can decode again for each draw, so views are drawn from this copy. */
function rasterizeImage(api: SkiaApi, image: SkImage): SkImage {
  const longSidePx = Math.max(image.width(), image.height());
  const divisor = 2 ** Math.max(0, Math.ceil(Math.log2(longSidePx / MAX_RASTER_SIDE_PX)));
  const size = { width: Math.ceil(image.width() / divisor), height: Math.ceil(image.height() / divisor) };
  return drawOnSurface(api, size, (canvas, surface) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, api.FilterMode.Linear, api.MipmapMode.Nearest);
    return surface.makeImageSnapshot();
  });
}

function createDecodedPhoto(api: SkiaApi, raster: SkImage, width: number, height: number): DecodedPhoto {
  const renderView = (view: PhotoView): Uint8Array =>
    drawOnSurface(api, view, (canvas) => {
      const scale = view.isReversed ? -view.scale : view.scale;
      canvas.translate(view.width / 2, view.height / 2);
      if (view.isTransposed) canvas.concat([0, 1, 0, 1, 0, 0, 0, 0, 1]);
      canvas.scale(scale, scale);
      canvas.translate(-view.centerX, -view.centerY);
      canvas.scale(width / raster.width(), height / raster.height());
      // drawImageRectOptions would ignore the mipmaps and alias.
      canvas.drawImageOptions(raster, 0, 0, api.FilterMode.Linear, api.MipmapMode.Nearest);
      const pixels = canvas.readPixels(0, 0, {
        width: view.width,
        height: view.height,
        colorType: api.ColorType.RGBA_8888,
        alphaType: api.AlphaType.Premul,
      });
      if (pixels === null) throw new Error(`Cannot read a view of ${view.width}×${view.height} pixels`);
      return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
    });
  return { width, height, renderView, dispose: () => raster.dispose() };
}

export function createSkiaImageDecoder(api: SkiaApi, readFile: ReadFile): ImageDecoder {
  return {
    async decodePhoto(photoUri) {
      const bytes = await readPhotoFile(readFile, photoUri);
      const megapixels = readMegapixels(bytes);
      if (megapixels > MAX_PHOTO_MEGAPIXELS) {
        throw new PhotoError(
          'photo_too_large',
          `megapixels must be <= ${MAX_PHOTO_MEGAPIXELS}, got ${megapixels}`,
        );
      }
      const image = api.Skia.Image.MakeImageFromEncoded(api.Skia.Data.fromBytes(bytes));
      if (image === null) throw new PhotoError('photo_unreadable', `Cannot decode photoUri=${photoUri}`);
      try {
        return createDecodedPhoto(api, rasterizeImage(api, image), image.width(), image.height());
      } finally {
        image.dispose();
      }
    },
  };
}
