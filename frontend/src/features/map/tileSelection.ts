import { DETAIL_ZOOM, formatTileKey, WORLD_ZOOM, type TileAddress } from './tileFormat';
import type { Bounds } from './types';

/** Lists the display tiles that cover the world rectangle `bounds`, at the nearest whole zoom. */
export function selectDisplayTiles(bounds: Bounds, cameraZoom: number): TileAddress[] {
  const zoom = Math.round(cameraZoom);
  const tileCount = 2 ** zoom;
  const convertToIndex = (worldValue: number): number =>
    Math.max(0, Math.min(tileCount - 1, Math.floor(worldValue * tileCount)));

  const addresses: TileAddress[] = [];
  for (let y = convertToIndex(bounds.top); y <= convertToIndex(bounds.bottom); y++) {
    for (let x = convertToIndex(bounds.left); x <= convertToIndex(bounds.right); x++) {
      addresses.push({ zoom, x, y });
    }
  }
  return addresses;
}

/** Finds the most detailed tile file that contains a display tile. Open sea has none. */
export function findSourceAddress(
  display: TileAddress,
  hasTile: (key: string) => boolean,
): TileAddress | undefined {
  return [DETAIL_ZOOM, WORLD_ZOOM]
    .filter((zoom) => zoom <= display.zoom)
    .map((zoom) => ({
      zoom,
      x: display.x >> (display.zoom - zoom),
      y: display.y >> (display.zoom - zoom),
    }))
    .find((address) => hasTile(formatTileKey(address)));
}
