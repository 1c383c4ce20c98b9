import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import type { SkiaApi } from '@/services/imageDecoder/createSkiaImageDecoder';

export async function loadSkiaInNode(): Promise<SkiaApi> {
  await LoadSkiaWeb();
  return { ...headlessSkia, ...headlessSkia.getSkiaExports() };
}
