import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

function mockPickedAssets(assets) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: assets === null, assets });
}

it('returns no photo when the user cancels', async () => {
  mockPickedAssets(null);

  expect(await devicePhotoPicker.pickPhotos(3)).toEqual([]);
});

it('describes the file as FormData expects it', async () => {
  mockPickedAssets([{ uri: 'file:///cache/a.png', mimeType: 'image/png' }]);

  const [photo] = await devicePhotoPicker.pickPhotos(1);

  expect(photo.file).toEqual({ uri: 'file:///cache/a.png', name: 'photo', type: 'image/png' });
});

it('drops the photos beyond maxCount', async () => {
  mockPickedAssets([{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }, { uri: 'file:///c.jpg' }]);

  expect(await devicePhotoPicker.pickPhotos(2)).toHaveLength(2);
});
