import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';

import { createSkiaImageDecoder } from './createSkiaImageDecoder';

export const deviceImageDecoder = createSkiaImageDecoder(
  { Skia, AlphaType, ColorType, FilterMode, MipmapMode },
  // Skia.Data.fromURI has no rejection path for a missing file, and does not expose the header's bytes.
  (uri) => new File(uri).bytes(),
);
