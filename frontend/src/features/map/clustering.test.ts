import fc from 'fast-check';

import { intersectsBounds } from './bounds';
import { clusterItems } from './clustering';
import { computePinFootprint } from './footprints';

const createPin = (id: string, lat: number, lng: number) => ({
  id,
  lat,
  lng,
  label: '18:30',
  accessibilityLabel: id,
});
const PINS_2_KM_APART = [createPin('first', 43.3, 5.38), createPin('second', 43.3, 5.405)];

const pinsArbitrary = fc
  .array(fc.tuple(fc.nat(500), fc.nat(500)), { maxLength: 80, size: 'max' })
  .map((offsets) => offsets.map(([y, x], index) => createPin(`${index}`, 43 + y / 1000, x / 1000 - 0.25)));
const zoomArbitrary = fc.integer({ min: 4, max: 14 });

it.each([
  { zoom: 10, expectedSizes: [2] },
  { zoom: 13, expectedSizes: [1, 1] },
])('groups pins 2 km apart as $expectedSizes at zoom $zoom', ({ zoom, expectedSizes }) => {
  const clusters = clusterItems(PINS_2_KM_APART, zoom, computePinFootprint);

  expect(clusters.map((cluster) => cluster.items.length)).toEqual(expectedSizes);
});

it('makes the selected pin the seed of its cluster', () => {
  expect(clusterItems(PINS_2_KM_APART, 10, computePinFootprint, 'second')[0].seed.id).toBe('second');
});

it('puts each pin in exactly one cluster', () => {
  fc.assert(
    fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
      const ids = clusterItems(pins, zoom, computePinFootprint, '3').flatMap(({ items }) =>
        items.map(({ id }) => id),
      );

      expect(ids.sort()).toEqual(pins.map(({ id }) => id).sort());
    }),
    { seed: 1 },
  );
});

it('never overlaps two clusters', () => {
  fc.assert(
    fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
      const clusters = clusterItems(pins, zoom, computePinFootprint);

      const overlapping = clusters.filter((first, index) =>
        clusters.slice(index + 1).some((second) => intersectsBounds(first.bounds, second.bounds)),
      );
      expect(overlapping).toEqual([]);
    }),
    { seed: 1 },
  );
});
