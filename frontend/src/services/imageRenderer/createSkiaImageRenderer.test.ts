/** @jest-environment node */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import range from 'lodash/range';

import { createSkiaImageRenderer } from './createSkiaImageRenderer';

// Jest resolves the headless entry's React renderer, which is unused here, to its native variant.
jest.mock('@shopify/react-native-skia/lib/commonjs/sksg/Reconciler', () => ({}));
// CanvasKit needs UTF-16, which Expo's TextDecoder lacks.
global.TextDecoder = jest.requireActual('node:util').TextDecoder;

const SIDE_PX = 128;
const FONT_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/fredoka/package.json'));
let api;

beforeAll(async () => {
  await LoadSkiaWeb();
  api = { ...headlessSkia, ...headlessSkia.getSkiaExports() };
});

/** Draws `shapes` at twice their size on a white bitmap, and returns a predicate on the JPEG's pixels. */
async function renderShapes(shapes) {
  const fontBytes = readFileSync(path.join(FONT_DIRECTORY, '600SemiBold/Fredoka_600SemiBold.ttf'));
  const renderer = createSkiaImageRenderer(api, async () => api.Skia.Data.fromBytes(fontBytes));
  const bitmap = {
    width: SIDE_PX,
    height: SIDE_PX,
    rgbaBytes: new Uint8Array(SIDE_PX * SIDE_PX * 4).fill(255),
  };
  const jpegBytes = await renderer.renderJpeg({
    width: SIDE_PX,
    height: SIDE_PX,
    bitmap,
    shapes,
    shapeScale: 2,
  });
  const pixels = api.Skia.Image.MakeImageFromEncoded(api.Skia.Data.fromBytes(jpegBytes)).readPixels();
  return (x, y) => pixels[(y * SIDE_PX + x) * 4 + 1] < 128;
}

it('strokes a scaled circle over the bitmap', async () => {
  const isDark = await renderShapes([
    { kind: 'circle', x: 32, y: 32, r: 20, strokeColor: 'black', strokeWidth: 4 },
  ]);

  expect({ center: isDark(64, 64), edge: isDark(104, 64) }).toEqual({ center: false, edge: true });
});

it('centres a text and shrinks it to its maximum width', async () => {
  const isDark = await renderShapes([
    { kind: 'text', x: 32, y: 32, text: '88888', fontSize: 40, maxWidth: 40, color: 'black' },
  ]);

  const darkColumns = range(SIDE_PX).filter((x) => range(SIDE_PX).some((y) => isDark(x, y)));
  expect(Math.abs(darkColumns[0] - 24)).toBeLessThanOrEqual(3);
  expect(Math.abs(darkColumns.at(-1) - 104)).toBeLessThanOrEqual(3);
});
