import { createScene, GEOMETRY } from '@test/measurementFactories';

import { confirmCircle, removeCircle, replaceCircle } from './editScene';
import { measureScene } from './measureScene';

function createUncertainScene(bouleIndex) {
  const scene = createScene([100, 150, 200], 'ABA');
  scene.boules[bouleIndex].isUncertain = true;
  return scene;
}

it('ranks the boules and keeps their indices', () => {
  const { boules } = measureScene(createScene([200, 100]), GEOMETRY);

  expect(boules).toMatchObject([
    { index: 1, rank: 1, status: 'scoring' },
    { index: 0, rank: 2, status: null },
  ]);
});

it.each([
  { missing: 'jack', scene: removeCircle(createScene([100]), 'jack') },
  { missing: 'boule', scene: createScene([]) },
])('has no result with no $missing', ({ scene }) => {
  expect(measureScene(scene, GEOMETRY)).toBeNull();
});

it('highlights no scorer and no point while a deciding boule is uncertain', () => {
  const result = measureScene(createUncertainScene(1), GEOMETRY);

  expect(result.circleToCheck).toBe(1);
  expect(result.boules.filter(({ status, point }) => status || point)).toEqual([]);
});

it('asks for no check of an uncertain boule that decides nothing', () => {
  expect(measureScene(createUncertainScene(2), GEOMETRY).circleToCheck).toBeNull();
});

it.each([
  { action: 'confirmed', edit: (scene) => confirmCircle(scene, 1) },
  {
    action: 'moved',
    edit: (scene) => replaceCircle(scene, 1, { ...scene.boules[1], x: scene.boules[1].x - 1 }),
  },
  { action: 'removed', edit: (scene) => removeCircle(scene, 1) },
])('gives the verdict once the uncertain boule is $action', ({ edit }) => {
  expect(measureScene(edit(createUncertainScene(1)), GEOMETRY).boules[0].status).toBe('scoring');
});
