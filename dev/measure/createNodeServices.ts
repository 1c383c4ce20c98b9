import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { DetectorServices } from '@/features/measure/detection/createDetector';
import { createSkiaImageDecoder } from '@/services/imageDecoder/createSkiaImageDecoder';

import { compileLiteRtModel } from '../src/standIns/compileLiteRtModel';
import { loadLiteRtInNode } from './loadLiteRtInNode';
import { loadSkiaInNode } from './loadSkiaInNode';

const BUNDLED_MODELS_DIRECTORY = path.resolve(__dirname, '../../frontend/assets/models');

/** The app's decoder on CanvasKit and its models on LiteRT.js. Photo URIs are file paths. Call it once. */
export async function createNodeServices(
  modelsDirectory = BUNDLED_MODELS_DIRECTORY,
): Promise<DetectorServices> {
  await loadLiteRtInNode();
  return {
    imageDecoder: createSkiaImageDecoder(await loadSkiaInNode(), (photoPath) => readFile(photoPath)),
    modelRuntime: {
      loadModel: async (name) =>
        compileLiteRtModel(await readFile(path.join(modelsDirectory, `${name}.tflite`))),
    },
  };
}
