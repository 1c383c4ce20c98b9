import { createScene } from '@test/measurementFactories';

import { addCircle, EMPTY_SCENE, replaceCircle } from '../scene/editScene';
import { applySnap } from './applySnap';

const ADDED = { x: 300, y: 300, r: 36 };
const SNAPPED = { x: 310, y: 295, r: 38 };
const scene = addCircle(createScene([100]), 'boule', ADDED);

it('moves the added circle to the snapped one', () => {
  expect(applySnap(scene, ADDED, SNAPPED).boules[1]).toMatchObject(SNAPPED);
});

it('leaves a circle that the user has moved since', () => {
  const editedScene = replaceCircle(scene, 1, { ...ADDED, x: 320 });

  expect(applySnap(editedScene, ADDED, SNAPPED)).toBe(editedScene);
});

it('ignores a snap onto a boule that already has a circle', () => {
  expect(applySnap(scene, ADDED, scene.boules[0])).toBe(scene);
});

it('ignores a snap of a boule onto a sphere as small as the jack', () => {
  expect(applySnap(scene, ADDED, { ...SNAPPED, r: 15 })).toBe(scene);
});

it('accepts any radius for the first circle', () => {
  expect(applySnap(addCircle(EMPTY_SCENE, 'boule', ADDED), ADDED, { ...SNAPPED, r: 90 }).boules[0].r).toBe(
    90,
  );
});
