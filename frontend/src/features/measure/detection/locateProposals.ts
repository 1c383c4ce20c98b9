import type { DecodedPhoto, PhotoView } from '@/services/imageDecoder/ImageDecoder';
import type { Model } from '@/services/modelRuntime/ModelRuntime';

import { mapViewToPhoto } from './mapViewToPhoto';
import type { Proposal } from './types';

// The tensor layout is defined in detector/boule_detector/networks.py and export.py.
const INPUT_WIDTH = 640;
const INPUT_HEIGHT = 480;
const STRIDE = 4;
const CHANNEL_COUNT = 4;
const REFERENCE_RADIUS_PX = 12;
const COLUMN_COUNT = INPUT_WIDTH / STRIDE;
const ROW_COUNT = INPUT_HEIGHT / STRIDE;

const MIN_SCORE = 0.15;
const MIN_LOGIT = Math.log(MIN_SCORE / (1 - MIN_SCORE));
const MAX_PROPOSAL_COUNT = 24;

function readLogit(output: Float32Array, column: number, row: number): number {
  if (column < 0 || column >= COLUMN_COUNT) return -Infinity;
  return output[(row * COLUMN_COUNT + column) * CHANNEL_COUNT] ?? -Infinity;
}

function isLocalMaximum(output: Float32Array, column: number, row: number): boolean {
  const logit = readLogit(output, column, row);
  return [-1, 0, 1].every((down) =>
    [-1, 0, 1].every((across) => readLogit(output, column + across, row + down) <= logit),
  );
}

function decodeProposals(output: Float32Array, view: PhotoView): Proposal[] {
  const proposals: Proposal[] = [];
  for (let row = 0; row < ROW_COUNT; row++) {
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const index = (row * COLUMN_COUNT + column) * CHANNEL_COUNT;
      const logit = output[index] ?? -Infinity;
      if (logit < MIN_LOGIT || !isLocalMaximum(output, column, row)) continue;
      const [offsetX = 0, offsetY = 0, logRadiusRatio = 0] = output.subarray(
        index + 1,
        index + CHANNEL_COUNT,
      );
      const circle = {
        x: (column + 0.5 + offsetX) * STRIDE,
        y: (row + 0.5 + offsetY) * STRIDE,
        r: REFERENCE_RADIUS_PX * Math.exp(logRadiusRatio),
      };
      proposals.push({ ...mapViewToPhoto(circle, view), score: 1 / (1 + Math.exp(-logit)) });
    }
  }
  return proposals;
}

/** First stage: returns the likeliest spheres in the reduced photo, best first. */
export async function locateProposals(photo: DecodedPhoto, locator: Model): Promise<Proposal[]> {
  const longSidePx = Math.max(photo.width, photo.height);
  const shortSidePx = Math.min(photo.width, photo.height);
  const view: PhotoView = {
    width: INPUT_WIDTH,
    height: INPUT_HEIGHT,
    centerX: photo.width / 2,
    centerY: photo.height / 2,
    scale: Math.min(INPUT_WIDTH / longSidePx, INPUT_HEIGHT / shortSidePx),
    isTransposed: photo.height > photo.width,
    isReversed: false,
  };
  return decodeProposals(await locator.run(photo.renderView(view)), view)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_PROPOSAL_COUNT);
}
