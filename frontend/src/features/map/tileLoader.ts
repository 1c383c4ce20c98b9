import type { MapTiles } from '@/services/mapTiles/MapTiles';

import { decodeTile, formatTileKey, type SourceTile, type TileAddress } from './tileFormat';
import { findSourceAddress } from './tileSelection';

export interface DisplayTile {
  address: TileAddress;
  /** Undefined on the open sea. */
  source: SourceTile | undefined;
}

export type LoadTile = (address: TileAddress) => Promise<DisplayTile>;

/** More than a phone's viewport shows at the lowest detailed zoom. */
export const MAX_CACHED_TILE_COUNT = 24;

/** Returns a loader that keeps the most recently used source tiles decoded. */
export function createTileLoader(mapTiles: MapTiles): LoadTile {
  const cache = new Map<string, Promise<SourceTile>>();

  async function readSourceTile(address: TileAddress): Promise<SourceTile> {
    const key = formatTileKey(address);
    const pendingTile = cache.get(key) ?? mapTiles.readTile(key).then((text) => decodeTile(text, address));
    // A Map iterates in insertion order, so inserting again marks the key as most recent.
    cache.delete(key);
    cache.set(key, pendingTile);
    const [oldestKey] = cache.keys();
    if (oldestKey && cache.size > MAX_CACHED_TILE_COUNT) cache.delete(oldestKey);
    try {
      return await pendingTile;
    } catch (error) {
      cache.delete(key);
      throw error;
    }
  }

  return async (address) => {
    const sourceAddress = findSourceAddress(address, mapTiles.hasTile);
    return { address, source: sourceAddress && (await readSourceTile(sourceAddress)) };
  };
}
