import { entries, resetFileSystem } from '@test/fakeFileSystem';

import { deviceFiles } from './deviceFiles';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakeFileSystem'));

const BYTES = Uint8Array.of(1, 2, 3);
const CAPTURE_URI = 'file:///cache/capture.jpg';

beforeEach(() => {
  resetFileSystem();
  entries.set(CAPTURE_URI, BYTES);
});

it('writes a file under directories that do not exist yet', async () => {
  await deviceFiles.writeFile('measurements/1/thumbnail.jpg', BYTES);

  expect(await deviceFiles.findUri('measurements/1/thumbnail.jpg')).toBe(
    'file:///documents/measurements/1/thumbnail.jpg',
  );
});

it('finds no URI for a missing file', async () => {
  expect(await deviceFiles.findUri('measurements/1/photo.jpg')).toBeNull();
});

it('copies over an existing file', async () => {
  await deviceFiles.writeFile('measurements/1/photo.jpg', Uint8Array.of(0));

  await deviceFiles.copyFile(CAPTURE_URI, 'measurements/1/photo.jpg');

  expect(entries.get('file:///documents/measurements/1/photo.jpg')).toBe(BYTES);
});

it('rejects when the source of a copy is missing', async () => {
  await expect(deviceFiles.copyFile('file:///cache/other.jpg', 'measurements/1/photo.jpg')).rejects.toThrow(
    'does not exist',
  );
});

it('deletes a directory with its content', async () => {
  await deviceFiles.writeFile('measurements/1/photo.jpg', BYTES);

  await deviceFiles.deleteDirectory('measurements/1');

  expect(await deviceFiles.findUri('measurements/1/photo.jpg')).toBeNull();
});

it('deletes a temporary file', async () => {
  await deviceFiles.deleteTemporaryFile(CAPTURE_URI);

  expect(entries.has(CAPTURE_URI)).toBe(false);
});

it('resolves when there is nothing to delete', async () => {
  await expect(deviceFiles.deleteDirectory('measurements/1')).resolves.toBeUndefined();
  await expect(deviceFiles.deleteTemporaryFile('file:///cache/other.jpg')).resolves.toBeUndefined();
});
