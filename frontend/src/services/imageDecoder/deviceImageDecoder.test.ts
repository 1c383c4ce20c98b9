import { Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';

import { deviceImageDecoder } from './deviceImageDecoder';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('@shopify/react-native-skia', () => ({
  AlphaType: {},
  ColorType: {},
  FilterMode: {},
  MipmapMode: {},
  Skia: {
    Data: { fromBytes: jest.fn() },
    Image: { MakeImageFromEncoded: jest.fn() },
    Surface: { Make: jest.fn() },
  },
}));

const PNG_HEADER = Buffer.from('89504e470d0a1a0a0000000d49484452000000080000000808060000', 'hex');
const VIEW = {
  width: 1,
  height: 1,
  centerX: 4,
  centerY: 4,
  scale: 1,
  isTransposed: false,
  isReversed: false,
};

const createImage = () => ({ width: () => 8, height: () => 8, dispose: jest.fn() });

/** Native Skia returns a deferred image, which decodes the file whenever it is drawn. */
function mockNativeSkia() {
  const deferredImage = createImage();
  const canvas = {
    clear: jest.fn(),
    scale: jest.fn(),
    translate: jest.fn(),
    drawImageOptions: jest.fn(),
    readPixels: () => new Uint8Array(4),
  };
  File.mockImplementation(() => ({ bytes: async () => PNG_HEADER }));
  Skia.Image.MakeImageFromEncoded.mockReturnValue(deferredImage);
  Skia.Surface.Make.mockReturnValue({
    getCanvas: () => canvas,
    makeImageSnapshot: createImage,
    dispose: jest.fn(),
  });
  return { deferredImage, canvas };
}

it('decodes the file once for any number of views', async () => {
  const { deferredImage, canvas } = mockNativeSkia();

  const photo = await deviceImageDecoder.decodePhoto('file:///photo.png');
  photo.renderView(VIEW);
  photo.renderView(VIEW);

  expect(canvas.drawImageOptions.mock.calls.filter(([image]) => image === deferredImage)).toHaveLength(1);
});

it('releases the full-size image after decoding', async () => {
  const { deferredImage } = mockNativeSkia();

  await deviceImageDecoder.decodePhoto('file:///photo.png');

  expect(deferredImage.dispose).toHaveBeenCalled();
});

it('rejects a file that does not exist as missing', async () => {
  File.mockImplementation(() => ({ bytes: () => Promise.reject(new Error('ENOENT')) }));

  await expect(deviceImageDecoder.decodePhoto('file:///gone.jpg')).rejects.toMatchObject({
    code: 'photo_missing',
  });
});
