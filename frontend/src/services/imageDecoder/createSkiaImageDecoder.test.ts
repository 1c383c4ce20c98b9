/** @jest-environment node */
import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { createSkiaImageDecoder } from './createSkiaImageDecoder';

// Jest resolves the headless entry's React renderer, which is unused here, to its native variant.
jest.mock('@shopify/react-native-skia/lib/commonjs/sksg/Reconciler', () => ({}));
// CanvasKit needs UTF-16, which Expo's TextDecoder lacks.
global.TextDecoder = jest.requireActual('node:util').TextDecoder;

const RED = [255, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const PNG_WIDTH_OFFSET = 16;
const PNG_HEADER_LENGTH = 33;
let api;

beforeAll(async () => {
  await LoadSkiaWeb();
  api = { ...headlessSkia, ...headlessSkia.getSkiaExports() };
});

/** Returns a white PNG whose top-right quarter is red. */
function createPng(width = 8, height = 8) {
  const surface = api.Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(api.Skia.Color('white'));
  canvas.clipRect(api.Skia.XYWHRect(width / 2, 0, width / 2, height / 2), api.ClipOp.Intersect, false);
  canvas.clear(api.Skia.Color('red'));
  return Buffer.from(surface.makeImageSnapshot().encodeToBytes());
}

const decodeBytes = (bytes) => createSkiaImageDecoder(api, async () => bytes).decodePhoto('file:///photo');

function renderQuarters(photo, overrides = {}) {
  const view = {
    width: 2,
    height: 2,
    centerX: 4,
    centerY: 4,
    scale: 1,
    isTransposed: false,
    isReversed: false,
  };
  return [...photo.renderView({ ...view, ...overrides })];
}

it.each([
  { isTransposed: false, isReversed: false, expected: [WHITE, RED, WHITE, WHITE] },
  { isTransposed: true, isReversed: false, expected: [WHITE, WHITE, RED, WHITE] },
  { isTransposed: false, isReversed: true, expected: [WHITE, WHITE, RED, WHITE] },
  { isTransposed: true, isReversed: true, expected: [WHITE, RED, WHITE, WHITE] },
])(
  'renders RGBA rows with isTransposed=$isTransposed, isReversed=$isReversed',
  async ({ expected, ...symmetry }) => {
    const photo = await decodeBytes(createPng());

    expect(renderQuarters(photo, symmetry)).toEqual(expected.flat());
  },
);

it('fills a view beyond the edges with mid-grey', async () => {
  const photo = await decodeBytes(createPng());

  expect(renderQuarters(photo, { centerX: -10 }).slice(0, 4)).toEqual([128, 128, 128, 255]);
});

it('keeps the coordinates of a photo that it reduces', async () => {
  const photo = await decodeBytes(createPng(8000, 16));

  expect(photo).toMatchObject({ width: 8000, height: 16 });
  expect(renderQuarters(photo, { centerX: 4000, centerY: 8, scale: 0.25 })).toEqual(
    [WHITE, RED, WHITE, WHITE].flat(),
  );
});

it.each([
  { name: 'an empty file', createBytes: () => new Uint8Array() },
  { name: 'a text file', createBytes: () => Buffer.from('not a photo') },
  { name: 'a header without pixels', createBytes: () => createPng().subarray(0, PNG_HEADER_LENGTH) },
])('rejects $name as unreadable', async ({ createBytes }) => {
  await expect(decodeBytes(createBytes())).rejects.toMatchObject({ code: 'photo_unreadable' });
});

it('refuses more than 100 megapixels from the header alone', async () => {
  const header = createPng().subarray(0, PNG_HEADER_LENGTH);
  header.writeUInt32BE(12_500_001, PNG_WIDTH_OFFSET);

  await expect(decodeBytes(header)).rejects.toMatchObject({ code: 'photo_too_large' });
});
