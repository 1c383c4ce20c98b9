/** Tile key to a function that returns the tile's Metro asset id. Calling it reads no file. */
export const TILE_ASSETS: Readonly<Record<string, () => number>>;
