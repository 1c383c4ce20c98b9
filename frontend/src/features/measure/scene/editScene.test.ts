import { createScene, GEOMETRY } from '@test/measurementFactories';

import { assignTeam, clampCircle, EMPTY_SCENE, estimateRadiusPx, replaceCircle } from './editScene';

const { photoSize } = GEOMETRY;

it('keeps the team of a moved boule and marks the scene as manual', () => {
  const scene = replaceCircle(createScene([100], 'B'), 0, { x: 1, y: 2, r: 3 });

  expect(scene).toMatchObject({ boules: [{ x: 1, y: 2, r: 3, team: 'B' }], isManual: true });
});

it('does not mark the scene as manual for a team', () => {
  expect(assignTeam(createScene([100]), 0, 'A').isManual).toBe(false);
});

it('keeps a circle inside the photo, with a positive radius', () => {
  expect(clampCircle({ x: -5, y: 2500, r: -3 }, photoSize)).toEqual({ x: 0, y: 2000, r: 4 });
});

it.each([
  { reference: 'the boules', scene: createScene([100]), kind: 'jack', expected: 15 },
  { reference: 'the jack', scene: createScene([]), kind: 'boule', expected: 36.5 },
  { reference: 'the photo', scene: EMPTY_SCENE, kind: 'boule', expected: 50 },
])('sizes a new $kind from $reference', ({ scene, kind, expected }) => {
  expect(estimateRadiusPx(scene, kind, photoSize)).toBeCloseTo(expected);
});
