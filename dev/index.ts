import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import './preview.css';
import './src/preview/patchReactNativeWeb';

async function startPreview(): Promise<void> {
  // Skia binds to CanvasKit at import time, so the app is imported after CanvasKit has loaded.
  await LoadSkiaWeb({ locateFile: (fileName) => `/wasm/${fileName}` });
  const { Preview } = await import('./src/preview/Preview');
  registerRootComponent(Preview);
}

void startPreview();
