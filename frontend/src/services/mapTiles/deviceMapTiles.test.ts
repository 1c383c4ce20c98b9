import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { deviceMapTiles } from './deviceMapTiles';

jest.mock('@assets/map', () => ({ TILE_ASSETS: { '8_131_93': () => 7 } }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

/** As in expo-asset, `localUri` is null until `downloadAsync` resolves. */
function mockBundledAsset(uri: string, localUri: string) {
  const asset = {
    uri,
    localUri: null,
    downloadAsync: async () => Object.assign(asset, { localUri }),
  };
  jest.mocked(Asset.fromModule).mockImplementation((assetId) => (assetId === 7 ? asset : undefined));
  jest.mocked(File).mockImplementation((fileUri) => ({
    text: async () => (fileUri === localUri ? 'tile text' : Promise.reject(new Error('file not found'))),
  }));
  return asset;
}

it.each([
  { platform: 'Android', uri: 'assets_map_8_131_93', localUri: 'file:///data/cache/ExponentAsset-1a2b.tile' },
  {
    platform: 'iOS',
    uri: 'file:///Pitchoun.app/assets/map/8_131_93.tile',
    localUri: 'file:///Pitchoun.app/assets/map/8_131_93.tile',
  },
])('reads a tile in a release build on $platform', async ({ uri, localUri }) => {
  mockBundledAsset(uri, localUri);

  await expect(deviceMapTiles.readTile('8_131_93')).resolves.toBe('tile text');
});

it('rejects when the asset cannot be copied', async () => {
  const asset = mockBundledAsset('assets_map_8_131_93', 'file:///data/cache/ExponentAsset-1a2b.tile');
  asset.downloadAsync = () => Promise.reject(new Error('Unable to download asset'));

  await expect(deviceMapTiles.readTile('8_131_93')).rejects.toThrow('Unable to download asset');
});

it('rejects a key that is not bundled', async () => {
  await expect(deviceMapTiles.readTile('8_0_0')).rejects.toThrow('"8_0_0"');
});

it.each([
  { key: '8_131_93', expected: true },
  { key: '8_0_0', expected: false },
])('reports hasTile($key) as $expected', ({ key, expected }) => {
  expect(deviceMapTiles.hasTile(key)).toBe(expected);
});
