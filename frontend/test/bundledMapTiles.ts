import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { MapTiles } from '@/services/mapTiles/MapTiles';
import { TILE_ASSETS } from '@assets/map';

export const TILE_DIRECTORY = path.join(__dirname, '../assets/map');

/** The committed tiles, read from the file system. */
export const bundledMapTiles: MapTiles = {
  hasTile: (key) => key in TILE_ASSETS,
  readTile: async (key) => readFileSync(path.join(TILE_DIRECTORY, `${key}.tile`), 'utf8'),
};
