import { createTileLoader, MAX_CACHED_TILE_COUNT } from './tileLoader';

const EMPTY_TILE = JSON.stringify({ version: 1, layers: {}, towns: [] });

function setUpLoader() {
  const readTile = jest.fn(async (_key: string) => EMPTY_TILE);
  return { readTile, loadTile: createTileLoader({ hasTile: () => true, readTile }) };
}

it('reads a file once for all the display tiles that it contains', async () => {
  const { readTile, loadTile } = setUpLoader();

  await Promise.all([loadTile({ zoom: 9, x: 2, y: 2 }), loadTile({ zoom: 9, x: 3, y: 3 })]);

  expect(readTile.mock.calls).toEqual([['8_1_1']]);
});

it('evicts the least recently used tile', async () => {
  const { readTile, loadTile } = setUpLoader();
  for (let x = 1; x <= MAX_CACHED_TILE_COUNT; x++) {
    await loadTile({ zoom: 8, x, y: 0 });
    await loadTile({ zoom: 8, x: 0, y: 0 });
  }
  readTile.mockClear();

  await loadTile({ zoom: 8, x: 0, y: 0 });
  await loadTile({ zoom: 8, x: 1, y: 0 });

  expect(readTile.mock.calls).toEqual([['8_1_0']]);
});

it('does not cache a failed read', async () => {
  const { readTile, loadTile } = setUpLoader();
  const address = { zoom: 8, x: 1, y: 1 };
  readTile.mockRejectedValueOnce(new Error('read failed'));
  await expect(loadTile(address)).rejects.toThrow('read failed');

  const tile = await loadTile(address);

  expect(tile.source?.address).toEqual(address);
});
