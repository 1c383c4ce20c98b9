import type { DecodedPhoto, PhotoView } from '@/services/imageDecoder/ImageDecoder';
import type { Model } from '@/services/modelRuntime/ModelRuntime';

import type { Circle } from '../geometry/types';
import { mapViewToPhoto } from './mapViewToPhoto';
import type { Outline, Refinement } from './types';

// The tensor layouts are defined in detector/boule_detector/networks.py and outliner.py.
const CROP_SIZE = 64;
const QUERY_RADIUS_PX = 20;
const CLASS_COUNT = 3;

/** A mirrored crop is a second opinion: its errors partly cancel those of the plain one. */
function createCropView(query: Circle, isMirrored: boolean): PhotoView {
  return {
    width: CROP_SIZE,
    height: CROP_SIZE,
    centerX: query.x,
    centerY: query.y,
    scale: QUERY_RADIUS_PX / query.r,
    isTransposed: isMirrored,
    isReversed: isMirrored,
  };
}

function decodeOutline(output: Float32Array, view: PhotoView): Outline {
  const [offsetX = 0, offsetY = 0, logRadiusRatio = 0, logErrorRatio = 0] = output;
  const circle = {
    x: CROP_SIZE / 2 + offsetX * QUERY_RADIUS_PX,
    y: CROP_SIZE / 2 + offsetY * QUERY_RADIUS_PX,
    r: QUERY_RADIUS_PX * Math.exp(logRadiusRatio),
  };
  return { ...mapViewToPhoto(circle, view), errorRatio: Math.exp(logErrorRatio) };
}

/** Second stage: classifies the crop around `query` and corrects its centre and radius. */
export async function refineCircle(
  photo: DecodedPhoto,
  refiner: Model,
  query: Circle,
  isMirrored: boolean,
): Promise<Refinement> {
  const view = createCropView(query, isMirrored);
  const output = await refiner.run(photo.renderView(view));
  const [background = 0, boule = 0, jack = 0] = output.subarray(0, CLASS_COUNT).map(Math.exp);
  return {
    ...decodeOutline(output.subarray(CLASS_COUNT), view),
    bouleProbability: boule / (background + boule + jack),
    jackProbability: jack / (background + boule + jack),
  };
}

/** Third stage: measures, to a fraction of a pixel, the sphere that `query` already fits closely. */
export async function traceOutline(photo: DecodedPhoto, outliner: Model, query: Circle): Promise<Outline> {
  const firstView = createCropView(query, false);
  const first = decodeOutline(await outliner.run(photo.renderView(firstView)), firstView);
  const secondView = createCropView(first, true);
  const second = decodeOutline(await outliner.run(photo.renderView(secondView)), secondView);
  const computeMean = (key: keyof Outline): number => (first[key] + second[key]) / 2;
  return {
    x: computeMean('x'),
    y: computeMean('y'),
    r: computeMean('r'),
    errorRatio: computeMean('errorRatio'),
  };
}
