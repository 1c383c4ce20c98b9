import fc from 'fast-check';

import { createBounds, intersectsBounds } from './bounds';
import { placeLabels, selectTowns } from './labelPlacement';
import { computeScale } from './projection';
import type { Town } from './tileFormat';

const ZOOM = 11;
const WORLD_BOUNDS = { left: 0, top: 0, right: 1, bottom: 1 };

/** `x` and `y` are in screen points at `ZOOM`. */
function createTown(name: string, x: number, y: number, population: number): Town {
  return { name, x: x / computeScale(ZOOM), y: y / computeScale(ZOOM), population };
}

function createTile(towns: Town[]) {
  const address = { zoom: 8, x: 0, y: 0 };
  return { address, source: { address, layers: new Map(), towns } };
}

const listNames = (towns: Town[]) => towns.map((town) => town.name);

it('prefers the more populous of two adjacent towns', () => {
  const towns = [createTown('Pradines', 105, 100, 3_500), createTown('Cahors', 100, 100, 20_000)];

  expect(placeLabels(towns, ZOOM, []).map((label) => label.town.name)).toEqual(['Cahors']);
});

it('moves a name above its dot when an obstacle lies below', () => {
  const [label] = placeLabels([createTown('Cahors', 100, 100, 20_000)], ZOOM, [
    createBounds({ x: 100, y: 125 }, 80, 30),
  ]);

  expect(label.offset.y).toBeLessThan(0);
});

it('names a city that an obstacle covers, without its dot', () => {
  const labels = placeLabels([createTown('Paris', 100, 100, 2_000_000)], ZOOM, [
    createBounds({ x: 100, y: 100 }, 30, 30),
  ]);

  expect(labels).toMatchObject([{ town: { name: 'Paris' }, hasDot: false }]);
});

it('moves the name of the largest town sideways when obstacles lie above and below', () => {
  const [label] = placeLabels([createTown('Paris', 100, 100, 2_000_000)], ZOOM, [
    createBounds({ x: 100, y: 100 }, 30, 300),
  ]);

  expect(label.offset).toEqual({ x: expect.any(Number), y: 0 });
});

it('never overlaps a name with another name or an obstacle', () => {
  const point = fc.record({ x: fc.nat(400), y: fc.nat(600) });
  const town = fc
    .tuple(fc.string({ minLength: 1, maxLength: 25 }), point, fc.constantFrom(200, 20_000, 200_000))
    .map(([name, { x, y }, population]) => createTown(name, x, y, population));
  const obstacle = point.map((center) => createBounds(center, 80, 50));
  fc.assert(
    fc.property(fc.array(town, { maxLength: 100, size: 'max' }), fc.array(obstacle), (towns, obstacles) => {
      const rectangles = placeLabels(towns, ZOOM, obstacles).map((label) => label.bounds);

      const overlapping = rectangles.filter((first, index) =>
        [...rectangles.slice(index + 1), ...obstacles].some((second) => intersectsBounds(first, second)),
      );
      expect(overlapping).toEqual([]);
    }),
    { seed: 1 },
  );
});

it.each([
  { zoom: 8, expected: ['Cahors'] },
  { zoom: 11, expected: ['Cahors', 'Bouziès'] },
])('selects $expected at zoom $zoom', ({ zoom, expected }) => {
  const tile = createTile([createTown('Cahors', 0, 0, 20_000), createTown('Bouziès', 300, 0, 90)]);

  expect(listNames(selectTowns([tile], WORLD_BOUNDS, zoom))).toEqual(expected);
});

it('selects a town once when display tiles share its source', () => {
  const tile = createTile([createTown('Cahors', 0, 0, 20_000)]);

  expect(listNames(selectTowns([tile, { ...tile }], WORLD_BOUNDS, ZOOM))).toEqual(['Cahors']);
});
