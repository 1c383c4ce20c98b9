import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { TILE_ASSETS } from '@assets/map';
import { bundledMapTiles, TILE_DIRECTORY } from '@test/bundledMapTiles';

import { createBounds } from './bounds';
import { selectTowns } from './labelPlacement';
import { convertKmToWorldUnits, projectCoordinates } from './projection';
import { decodeTile } from './tileFormat';
import { createTileLoader } from './tileLoader';
import { selectDisplayTiles } from './tileSelection';

const FILE_NAMES = readdirSync(TILE_DIRECTORY).filter((name) => name.endsWith('.tile'));

it('indexes every tile file', () => {
  expect(
    Object.keys(TILE_ASSETS)
      .map((key) => `${key}.tile`)
      .sort(),
  ).toEqual([...FILE_NAMES].sort());
});

it('totals at most 12 MB', () => {
  const sizes = FILE_NAMES.map((name) => statSync(path.join(TILE_DIRECTORY, name)).size);

  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(12_000_000);
});

it('decodes every tile', async () => {
  for (const key of Object.keys(TILE_ASSETS)) {
    const [zoom, x, y] = key.split('_').map(Number);
    const text = await bundledMapTiles.readTile(key);

    expect(() => decodeTile(text, { zoom, x, y })).not.toThrow();
  }
});

it.each([
  { name: 'Marseille', lat: 43.297, lng: 5.381 },
  { name: 'Paris', lat: 48.853, lng: 2.349 },
  { name: 'Bruxelles', lat: 50.85, lng: 4.349 },
  { name: 'Saint-Cirq-Lapopie', lat: 44.464, lng: 1.67 },
  { name: 'Montréal', lat: 45.509, lng: -73.588 },
  { name: 'Antananarivo', lat: -18.914, lng: 47.536 },
])('has $name near its coordinates', async ({ name, lat, lng }) => {
  const size = convertKmToWorldUnits(4, lat);
  const bounds = createBounds(projectCoordinates({ lat, lng }), size, size);

  const tiles = await Promise.all(selectDisplayTiles(bounds, 12).map(createTileLoader(bundledMapTiles)));

  expect(selectTowns(tiles, bounds, 12).map((town) => town.name)).toContain(name);
});
