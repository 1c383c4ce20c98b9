import { Asset } from 'expo-asset';

import { TILE_ASSETS } from '@assets/map';

import type { MapTiles } from './MapTiles';

export function createMapTiles(readAssetText: (asset: Asset) => Promise<string>): MapTiles {
  return {
    hasTile: (key) => key in TILE_ASSETS,
    async readTile(key) {
      const getAssetId = TILE_ASSETS[key];
      if (!getAssetId) throw new Error(`No map tile is bundled for key "${key}"`);
      return readAssetText(Asset.fromModule(getAssetId()));
    },
  };
}
