import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { createSkiaImageDecoder } from '@/services/imageDecoder/createSkiaImageDecoder';

async function fetchBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET uri=${uri} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** The device's decoder on CanvasKit. It reads http, blob and data URIs. */
export const standInImageDecoder = createSkiaImageDecoder(
  { Skia, AlphaType, ColorType, FilterMode, MipmapMode },
  fetchBytes,
);
