import type { DecodedPhoto, PhotoView } from '@/services/imageDecoder/ImageDecoder';
import type { Model } from '@/services/modelRuntime/ModelRuntime';

import type { Circle } from '../geometry/types';
import { mapViewToPhoto } from './mapViewToPhoto';
import type { Refinement } from './types';

// The tensor layout is defined in detector/boule_detector/networks.py.
const CROP_SIZE = 64;
const QUERY_RADIUS_PX = 20;

type Symmetry = Pick<PhotoView, 'isTransposed' | 'isReversed'>;

/** Second stage: classifies the crop around `query` and corrects its centre and radius. */
export async function refineCircle(
  photo: DecodedPhoto,
  refiner: Model,
  query: Circle,
  symmetry: Symmetry = { isTransposed: false, isReversed: false },
): Promise<Refinement> {
  const view: PhotoView = {
    width: CROP_SIZE,
    height: CROP_SIZE,
    centerX: query.x,
    centerY: query.y,
    scale: QUERY_RADIUS_PX / query.r,
    ...symmetry,
  };
  const output = await refiner.run(photo.renderView(view));
  const [background = 0, boule = 0, jack = 0] = output.subarray(0, 3).map(Math.exp);
  const [offsetX = 0, offsetY = 0, logRadiusRatio = 0, logErrorRatio = 0] = output.subarray(3);
  const circle = {
    x: CROP_SIZE / 2 + offsetX * QUERY_RADIUS_PX,
    y: CROP_SIZE / 2 + offsetY * QUERY_RADIUS_PX,
    r: QUERY_RADIUS_PX * Math.exp(logRadiusRatio),
  };
  return {
    ...mapViewToPhoto(circle, view),
    bouleProbability: boule / (background + boule + jack),
    jackProbability: jack / (background + boule + jack),
    errorRatio: Math.exp(logErrorRatio),
  };
}

/** Refines `query` twice more, in opposite mirror images, whose errors partly cancel in the mean. */
export async function confirmCircle(photo: DecodedPhoto, refiner: Model, query: Circle): Promise<Refinement> {
  const first = await refineCircle(photo, refiner, query, { isTransposed: true, isReversed: false });
  const second = await refineCircle(photo, refiner, first, { isTransposed: true, isReversed: true });
  const computeMean = (key: keyof Refinement): number => (first[key] + second[key]) / 2;
  return {
    x: computeMean('x'),
    y: computeMean('y'),
    r: computeMean('r'),
    bouleProbability: computeMean('bouleProbability'),
    jackProbability: computeMean('jackProbability'),
    errorRatio: computeMean('errorRatio'),
  };
}
