import fc from 'fast-check';
import i18next from 'i18next';

import { createScene, GEOMETRY } from '@test/measurementFactories';

import { measureScene } from '../scene/measureScene';
import { layoutLabels } from './layoutLabels';
import { frameCircles } from './viewTransform';

const t = i18next.getFixedT('fr');

function layoutScene(scene, viewport, reservedRects = []) {
  const view = frameCircles([scene.jack, ...scene.boules], GEOMETRY.photoSize, viewport);
  return layoutLabels(t, { scene, result: measureScene(scene, GEOMETRY), view, viewport }, reservedRects);
}

function isOverlapping(a, b) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

it.each([
  { width: 320, height: 204 },
  { width: 390, height: 315 },
  { width: 430, height: 520 },
])('labels every boule inside a $width × $height viewport, with no overlap', (viewport) => {
  const boule = fc.record({ x: fc.integer({ min: 40, max: 1460 }), y: fc.integer({ min: 40, max: 1960 }) });

  fc.assert(
    fc.property(fc.array(boule, { minLength: 1, maxLength: 12, size: 'max' }), (centers) => {
      const boules = centers.map((center) => ({ ...center, r: 36.5, team: null, isUncertain: false }));
      const rects = layoutScene({ ...createScene([]), boules }, viewport).map(({ rect }) => rect);

      const insideRects = rects.filter(
        ({ x, y, width, height }) =>
          x >= 0 && y >= 0 && x + width <= viewport.width && y + height <= viewport.height,
      );
      expect(insideRects).toHaveLength(boules.length);
      expect(
        rects.filter((rect) => rects.some((other) => other !== rect && isOverlapping(rect, other))),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 100, endOnFailure: true },
  );
});

it('keeps labels off a reserved rect', () => {
  const reservedRect = { x: 195, y: 0, width: 195, height: 315 };

  const labels = layoutScene(createScene([100, 120, 140]), { width: 390, height: 315 }, [reservedRect]);

  expect(labels.map(({ rect }) => isOverlapping(rect, reservedRect))).toEqual([false, false, false]);
});

it.each([
  { bouleCount: 4, expected: '20,0\u00A0cm' },
  { bouleCount: 12, expected: '20,0' },
])('reads "$expected" with $bouleCount boules', ({ bouleCount, expected }) => {
  expect(layoutScene(createScene(Array(bouleCount).fill(200)), { width: 390, height: 315 })[0].text).toBe(
    expected,
  );
});
