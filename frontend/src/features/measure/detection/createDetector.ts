import { type DecodedPhoto, type ImageDecoder, PhotoError } from '@/services/imageDecoder/ImageDecoder';
import type { Model, ModelName, ModelRuntime } from '@/services/modelRuntime/ModelRuntime';

import type { Circle } from '../geometry/types';
import { DetectionError } from './DetectionError';
import { findCandidates, findSphereUnder } from './findCandidates';
import { locateProposals } from './locateProposals';
import { traceOutline } from './refineCircle';
import { selectCircles } from './selectCircles';
import type { DetectedCircle, Detection } from './types';

export interface DetectorServices {
  imageDecoder: ImageDecoder;
  modelRuntime: ModelRuntime;
}

/** Every method rejects with a `DetectionError` when the photo or a model cannot be loaded. */
export interface Detector {
  /** Loads the models ahead of the first photo. The other methods load them on demand. */
  loadModels(): Promise<void>;
  detectCircles(photoUri: string): Promise<Detection>;
  /** Returns the outline of the boule or jack under `approximateCircle`, or null when there is none. */
  snapCircle(photoUri: string, approximateCircle: Circle): Promise<Circle | null>;
  /** Calls `read` with the decoded photo, which is decoded only if it is not the last one. Needs no model. */
  readPhoto<Result>(photoUri: string, read: (photo: DecodedPhoto) => Result): Promise<Result>;
}

const MAX_CERTAIN_ERROR_RATIO = 0.04;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Create one per app: it keeps the models and the last decoded photo in memory. */
export function createDetector({ imageDecoder, modelRuntime }: DetectorServices): Detector {
  const models: Partial<Record<ModelName, Model>> = {};
  let lastPhoto: { uri: string; photo: DecodedPhoto } | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  /** A model has one input tensor and one photo is kept, so tasks must not overlap. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = Promise.allSettled([result]);
    return result;
  }

  async function getModel(name: ModelName): Promise<Model> {
    try {
      return (models[name] ??= await modelRuntime.loadModel(name));
    } catch (cause) {
      throw new DetectionError('model_unavailable', `Cannot load model name=${name}`, { cause });
    }
  }

  async function decodePhoto(uri: string): Promise<DecodedPhoto> {
    lastPhoto?.photo.dispose();
    lastPhoto = null;
    await yieldToEventLoop();
    try {
      lastPhoto = { uri, photo: await imageDecoder.decodePhoto(uri) };
      return lastPhoto.photo;
    } catch (cause) {
      throw cause instanceof PhotoError ? new DetectionError(cause.code, cause.message, { cause }) : cause;
    }
  }

  async function traceCircle(photo: DecodedPhoto, circle: DetectedCircle): Promise<DetectedCircle> {
    const { x, y, r, errorRatio } = await traceOutline(photo, await getModel('outliner'), circle);
    return { x, y, r, isUncertain: circle.isUncertain || errorRatio > MAX_CERTAIN_ERROR_RATIO };
  }

  return {
    loadModels: () =>
      enqueueTask(async () => {
        await getModel('locator');
        await getModel('refiner');
        await getModel('outliner');
      }),

    detectCircles: (photoUri) =>
      enqueueTask(async () => {
        const photo = await decodePhoto(photoUri);
        await yieldToEventLoop();
        const proposals = await locateProposals(photo, await getModel('locator'));
        await yieldToEventLoop();
        const candidates = await findCandidates(photo, await getModel('refiner'), proposals);
        await yieldToEventLoop();
        const selected = selectCircles(candidates);
        const jack = selected.jack && (await traceCircle(photo, selected.jack));
        const boules: DetectedCircle[] = [];
        for (const boule of selected.boules) boules.push(await traceCircle(photo, boule));
        return { photoSize: { width: photo.width, height: photo.height }, jack, boules };
      }),

    readPhoto: (photoUri, read) =>
      enqueueTask(async () =>
        read(lastPhoto?.uri === photoUri ? lastPhoto.photo : await decodePhoto(photoUri)),
      ),

    snapCircle: (photoUri, approximateCircle) =>
      enqueueTask(async () => {
        const photo = lastPhoto?.uri === photoUri ? lastPhoto.photo : await decodePhoto(photoUri);
        const sphere = await findSphereUnder(photo, await getModel('refiner'), approximateCircle);
        if (sphere === null) return null;
        const { x, y, r } = await traceOutline(photo, await getModel('outliner'), sphere);
        return { x, y, r };
      }),
  };
}
