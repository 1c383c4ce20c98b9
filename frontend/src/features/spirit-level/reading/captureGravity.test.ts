import { createSamples } from '@test/sampleSequences';

import { estimateCaptureGravity, rotateToPhotoFrame } from './captureGravity';
import { computeTiltDegrees } from './vector';

const TAP_MS = 1000;

describe('estimateCaptureGravity', () => {
  it('returns a unit vector', () => {
    const gravity = estimateCaptureGravity(createSamples([{ gravity: [0, 0, 1.02] }]), TAP_MS);

    expect(gravity).toEqual([0, 0, 1]);
  });

  it('filters out hand tremor', () => {
    const samples = createSamples([{ degrees: 8, tremor: 'hand', durationMs: 2000 }]);

    expect(Math.abs(computeTiltDegrees(estimateCaptureGravity(samples, TAP_MS)) - 8)).toBeLessThan(0.2);
  });

  it('ignores the aiming before the tap and the movement after the exposure', () => {
    const samples = createSamples([
      { degrees: 4, durationMs: 750 },
      { degrees: 2, durationMs: 600 },
      { degrees: 6 },
    ]);

    expect(computeTiltDegrees(estimateCaptureGravity(samples, TAP_MS))).toBeCloseTo(2);
  });

  it('ignores the impact of the finger', () => {
    const samples = createSamples([
      { degrees: 2 },
      { gravity: [0.4, 0, 1.3], durationMs: 50 },
      { degrees: 2 },
    ]);

    expect(computeTiltDegrees(estimateCaptureGravity(samples, TAP_MS))).toBeCloseTo(2);
  });

  it('works at 5 Hz', () => {
    const samples = createSamples([{ degrees: 8, rateHz: 5 }]);

    expect(computeTiltDegrees(estimateCaptureGravity(samples, TAP_MS))).toBeCloseTo(8);
  });

  it.each([
    { situation: 'without samples', segments: [] },
    { situation: 'for zero samples', segments: [{ gravity: [0, 0, 0] }] },
    { situation: 'while shaking', segments: [{ tremor: 'shaking', durationMs: 2000 }] },
  ])('returns null $situation', ({ segments }) => {
    expect(estimateCaptureGravity(createSamples(segments), TAP_MS)).toBeNull();
  });
});

describe('rotateToPhotoFrame', () => {
  // Gravity points at the image of the spot below the phone, so it must follow that pixel when the image rotates.
  const IMAGE_WITH_NADIR = [
    [0, 0, 0, 1, 0],
    [0, 0, 0, 0, 0],
    [0, 0, 0, 0, 0],
    [0, 0, 0, 0, 0],
    [0, 0, 0, 0, 0],
  ];
  const rotateClockwise = (rows) =>
    rows[0].map((_, columnIndex) => rows.map((row) => row[columnIndex]).reverse());

  function findNadirRay(rows) {
    const rowIndex = rows.findIndex((row) => row.includes(1));
    return [rows[rowIndex].indexOf(1) - 2, rowIndex - 2, 10];
  }

  it.each([0, 90, 180, 270])('follows the pixels of a photo rotated by %i°', (rotationDegrees) => {
    let photo = IMAGE_WITH_NADIR;
    for (let degrees = 0; degrees < rotationDegrees; degrees += 90) photo = rotateClockwise(photo);

    expect(rotateToPhotoFrame(findNadirRay(IMAGE_WITH_NADIR), rotationDegrees)).toEqual(findNadirRay(photo));
  });

  it.each([
    { lowestEdge: 'bottom', gravity: [0, 1, 0], rotationDegrees: 0 },
    { lowestEdge: 'right', gravity: [1, 0, 0], rotationDegrees: 90 },
    { lowestEdge: 'top', gravity: [0, -1, 0], rotationDegrees: 180 },
    { lowestEdge: 'left', gravity: [-1, 0, 0], rotationDegrees: 270 },
  ])('points down the photo when the $lowestEdge edge is lowest', ({ gravity, rotationDegrees }) => {
    expect(rotateToPhotoFrame(gravity, rotationDegrees)[1]).toBe(1);
  });
});
