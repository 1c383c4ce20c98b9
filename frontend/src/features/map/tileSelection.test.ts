import { findSourceAddress, selectDisplayTiles } from './tileSelection';

it('selects the tiles that cover the bounds at the nearest zoom', () => {
  expect(selectDisplayTiles({ left: 0.49, top: 0.26, right: 0.51, bottom: 0.27 }, 3.75)).toEqual([
    { zoom: 4, x: 7, y: 4 },
    { zoom: 4, x: 8, y: 4 },
  ]);
});

it('selects no tile beyond the edge of the world', () => {
  expect(selectDisplayTiles({ left: -0.1, top: 0.99, right: 0.01, bottom: 1.2 }, 4)).toEqual([
    { zoom: 4, x: 0, y: 15 },
  ]);
});

it.each([
  { name: 'the detailed tile', display: { zoom: 11, x: 1054, y: 750 }, expected: { zoom: 8, x: 131, y: 93 } },
  {
    name: 'the world tile below zoom 8',
    display: { zoom: 7, x: 65, y: 46 },
    expected: { zoom: 4, x: 8, y: 5 },
  },
  {
    name: 'the world tile outside the detailed region',
    display: { zoom: 8, x: 143, y: 85 },
    expected: { zoom: 4, x: 8, y: 5 },
  },
  { name: 'no tile on the open sea', display: { zoom: 8, x: 100, y: 100 }, expected: undefined },
])('finds $name', ({ display, expected }) => {
  const hasTile = (key: string) => ['8_131_93', '4_8_5'].includes(key);

  expect(findSourceAddress(display, hasTile)).toEqual(expected);
});
