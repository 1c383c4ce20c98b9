import memoize from 'lodash/memoize';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

import { createTileLoader, type DisplayTile } from './tileLoader';
import { selectDisplayTiles } from './tileSelection';
import type { Bounds } from './types';

/** Every map shares one cache, since a list of thumbnails shows the same few tiles. */
const getTileLoader = memoize(createTileLoader);

interface TilesState {
  tiles: DisplayTile[];
  error: Error | null;
}

/** Loads the tiles that cover `bounds`. The previous tiles stay until all the new ones are ready. */
export function useTiles(bounds: Bounds, zoom: number): TilesState & { retryLoad: () => void } {
  const { mapTiles } = useServices();
  const loadTile = getTileLoader(mapTiles);
  const [state, setState] = useState<TilesState>({ tiles: [], error: null });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    Promise.all(selectDisplayTiles(bounds, zoom).map(loadTile)).then(
      (tiles) => isCurrent && setState({ tiles, error: null }),
      (error: Error) => isCurrent && setState(({ tiles }) => ({ tiles, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [bounds, zoom, loadTile, attemptCount]);

  return { ...state, retryLoad: () => setAttemptCount((count) => count + 1) };
}
