/** The bundled map tiles. A key is `zoom_x_y`. */
export interface MapTiles {
  hasTile(key: string): boolean;
  /** Resolves to the text of the tile file. Rejects if `hasTile(key)` is false. */
  readTile(key: string): Promise<string>;
}
