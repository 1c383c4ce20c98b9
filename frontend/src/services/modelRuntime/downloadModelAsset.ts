import { Asset } from 'expo-asset';

import locatorAsset from '@assets/models/locator.tflite';
import outlinerAsset from '@assets/models/outliner.tflite';
import refinerAsset from '@assets/models/refiner.tflite';

import type { ModelName } from './ModelRuntime';

const MODEL_ASSETS: Record<ModelName, number> = {
  locator: locatorAsset,
  refiner: refinerAsset,
  outliner: outlinerAsset,
};

/** Returns a local URI of the bundled model. A release build copies it out of the app, with no network. */
export async function downloadModelAsset(name: ModelName): Promise<string> {
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
  if (localUri === null) throw new Error(`The asset of model name=${name} has no localUri`);
  return localUri;
}
