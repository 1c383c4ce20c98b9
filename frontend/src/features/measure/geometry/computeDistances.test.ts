import fc from 'fast-check';

import { computeDistances, isTouching } from './computeDistances';
import { computeVerdict } from './computeVerdict';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const NO_POSE = { gravity: null, focalLength35mm: null };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const computeDotProduct = (a, b) => a.reduce((sum, value, axis) => sum + value * b[axis], 0);

/** Photographs a jack at the origin and boules at [x, y] mm, from above the jack. */
function photographScene({ positionsMm, tiltDegrees = 0, roll = 0, heightMm = 1200, focalLength35mm = 26 }) {
  const tilt = (tiltDegrees * Math.PI) / 180;
  const focalLengthPx = (focalLength35mm / 43.27) * 5000;
  const convertToCameraFrame = ([x, y, z]) => {
    const right = computeDotProduct([Math.cos(tilt), 0, -Math.sin(tilt)], [x, y, z]);
    const forward = computeDotProduct([Math.sin(tilt), 0, Math.cos(tilt)], [x, y, z]);
    return [
      right * Math.cos(roll) - y * Math.sin(roll),
      right * Math.sin(roll) + y * Math.cos(roll),
      forward,
    ];
  };
  const projectSphere = ([groundX, groundY], radiusMm) => {
    const [x, y, z] = convertToCameraFrame([groundX, groundY, heightMm - radiusMm]);
    const rangeMm = Math.hypot(x, y, z);
    const r = (focalLengthPx * radiusMm) / rangeMm / (z / rangeMm) ** 1.5;
    return { x: 1500 + (focalLengthPx * x) / z, y: 2000 + (focalLengthPx * y) / z, r };
  };
  return {
    jack: projectSphere([0, 0], 15),
    boules: positionsMm.map((position) => projectSphere(position, 36.5)),
    photoSize: PHOTO_SIZE,
    pose: { gravity: convertToCameraFrame([0, 0, 1]), focalLength35mm },
  };
}

const coordinateMm = fc.integer({ min: -600, max: 600 });
const sceneSettings = fc.record({
  positionsMm: fc.array(fc.tuple(coordinateMm, coordinateMm), { minLength: 1, maxLength: 12 }),
  tiltDegrees: fc.integer({ min: 0, max: 30 }),
  roll: fc.double({ min: 0, max: 2 * Math.PI, noNaN: true }),
  heightMm: fc.integer({ min: 800, max: 1800 }),
  focalLength35mm: fc.integer({ min: 13, max: 50 }),
});

describe('without a pose', () => {
  const input = {
    jack: { x: 100, y: 100, r: 30 },
    boules: [
      { x: 400, y: 500, r: 70 },
      { x: 100, y: 306, r: 76 },
    ],
    photoSize: PHOTO_SIZE,
    pose: NO_POSE,
  };

  it('scales the gaps between edges by the mean boule diameter, and is approximate', () => {
    expect(computeDistances(input)).toEqual({ distancesMm: [200, 50], mmPerPx: 0.5, isApproximate: true });
  });

  it.each([
    { name: 'zero', gravity: [0, 0, 0] },
    { name: 'horizontal', gravity: [0, 1, 0] },
    { name: 'upward', gravity: [0, 0, -1] },
  ])('treats a $name gravity as no pose', ({ gravity }) => {
    expect(computeDistances({ ...input, pose: { gravity, focalLength35mm: 26 } })).toEqual(
      computeDistances(input),
    );
  });

  it('never returns a negative distance', () => {
    expect(computeDistances({ ...input, boules: [{ x: 110, y: 100, r: 73 }] }).distancesMm).toEqual([0]);
  });

  it('takes the scale from the jack when there is no boule', () => {
    expect(computeDistances({ ...input, boules: [] })).toMatchObject({ distancesMm: [], mmPerPx: 0.5 });
  });
});

describe('with a pose', () => {
  it('recovers the true distances from any height, tilt, roll and focal length', () => {
    const property = fc.property(sceneSettings, (settings) => {
      const { distancesMm, isApproximate } = computeDistances(photographScene(settings));

      expect(isApproximate).toBe(false);
      settings.positionsMm.forEach(([x, y], index) =>
        expect(distancesMm[index]).toBeCloseTo(Math.max(0, Math.hypot(x, y, 21.5) - 51.5), 3),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('calls a tie for boules 300 mm either side of the jack, with the phone tilted 8° along that line', () => {
    const scene = photographScene({
      positionsMm: [
        [-300, 0],
        [300, 0],
      ],
      tiltDegrees: 8,
    });

    const { distancesMm, isApproximate } = computeDistances(scene);

    const boules = distancesMm.map((distanceMm) => ({ distanceMm }));
    expect(computeVerdict({ boules, isApproximate }).tie).toBe(true);
  });

  it('reads a boule in contact with the jack as touching', () => {
    const contactGapMm = Math.sqrt((36.5 + 15) ** 2 - (36.5 - 15) ** 2);

    const [distanceMm] = computeDistances(photographScene({ positionsMm: [[contactGapMm, 0]] })).distancesMm;

    expect(distanceMm).toBeCloseTo(0);
    expect(isTouching(distanceMm)).toBe(true);
  });

  it.each([null, 0])('assumes 26 mm when focalLength35mm is %s', (focalLength35mm) => {
    const scene = photographScene({ positionsMm: [[200, 300]], tiltDegrees: 10 });

    const actual = computeDistances({ ...scene, pose: { ...scene.pose, focalLength35mm } });

    expect(actual).toEqual(computeDistances(scene));
  });

  it('ignores the magnitude of gravity', () => {
    const scene = photographScene({ positionsMm: [[350, 0]], tiltDegrees: 10 });
    const gravity = scene.pose.gravity.map((component) => component * 9.81);

    const { distancesMm } = computeDistances({ ...scene, pose: { ...scene.pose, gravity } });

    expect(distancesMm[0]).toBeCloseTo(computeDistances(scene).distancesMm[0], 6);
  });
});
