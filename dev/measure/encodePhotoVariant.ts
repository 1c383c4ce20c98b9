import { ImageFormat } from '@shopify/react-native-skia/lib/commonjs/headless';

import type { SkiaApi } from '@/services/imageDecoder/createSkiaImageDecoder';

export type ExifOrientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

const JPEG_QUALITY = 95;
const JPEG_START_MARKER_LENGTH = 2;

/** The 2×2 matrix, row by row, from upright pixels to the pixels that a file with each tag stores. */
const STORAGE_MATRICES: Record<ExifOrientation, [number, number, number, number]> = {
  1: [1, 0, 0, 1],
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

/** An APP1 segment whose only tag is Orientation (0x0112). */
function createExifSegment(orientation: ExifOrientation): Buffer {
  const header = 'ffe10022457869660000' + '4d4d002a00000008';
  return Buffer.from(`${header}00010112000300000001000${orientation}000000000000`, 'hex');
}

/** Returns the JPEG of the same scene from a camera with `scale` times the pixels a side, held another way. */
export function encodePhotoVariant(
  { Skia, FilterMode, MipmapMode }: SkiaApi,
  jpeg: Uint8Array,
  { scale = 1, orientation = 1 }: { scale?: number; orientation?: ExifOrientation },
): Buffer {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
  if (image === null) throw new Error('jpeg is not a decodable image');
  const [a, b, c, d] = STORAGE_MATRICES[orientation];
  const width = Math.abs(a * image.width() + b * image.height()) * scale;
  const height = Math.abs(c * image.width() + d * image.height()) * scale;
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Cannot allocate a surface of ${width}×${height} pixels`);

  const canvas = surface.getCanvas();
  canvas.concat([a * scale, b * scale, width / 2, c * scale, d * scale, height / 2, 0, 0, 1]);
  canvas.drawImageOptions(image, -image.width() / 2, -image.height() / 2, FilterMode.Linear, MipmapMode.None);
  const snapshot = surface.makeImageSnapshot();
  const encoded = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  for (const resource of [image, snapshot, surface]) resource.dispose();
  return Buffer.concat([
    encoded.subarray(0, JPEG_START_MARKER_LENGTH),
    createExifSegment(orientation),
    encoded.subarray(JPEG_START_MARKER_LENGTH),
  ]);
}
