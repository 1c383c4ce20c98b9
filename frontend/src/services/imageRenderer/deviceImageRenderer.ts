import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import {
  AlphaType,
  ColorType,
  ImageFormat,
  PaintStyle,
  Skia,
  StrokeCap,
  type SkData,
} from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { createSkiaImageRenderer } from './createSkiaImageRenderer';

async function loadFontData(): Promise<SkData> {
  const { localUri } = await Asset.fromModule(Fredoka_600SemiBold).downloadAsync();
  if (localUri === null) throw new Error('The asset of the display font has no localUri');
  return Skia.Data.fromURI(localUri);
}

export const deviceImageRenderer = createSkiaImageRenderer(
  { Skia, AlphaType, ColorType, ImageFormat, PaintStyle, StrokeCap },
  loadFontData,
);
