import type { ReactElement } from 'react';

import { formatTileKey } from './tileFormat';
import type { DisplayTile } from './tileLoader';
import { TileView, type SearchCircle } from './TileView';

interface TileGridProps {
  tiles: readonly DisplayTile[];
  searchCircle?: SearchCircle;
}

export function TileGrid({ tiles, searchCircle }: TileGridProps): ReactElement[] {
  return tiles.map(({ address, source }) => (
    <TileView key={formatTileKey(address)} {...address} source={source} searchCircle={searchCircle} />
  ));
}
