import type { SkCanvas, SkData, SkPaint, SkTypeface } from '@shopify/react-native-skia';
import sum from 'lodash/sum';

import {
  DASH_GAP_RATIO,
  type Bitmap,
  type CircleShape,
  type ImageRenderer,
  type LineShape,
  type Shape,
  type TextShape,
} from './ImageRenderer';

/** Passed in because the package's main entry needs React Native, while Node uses its headless entry. */
type SkiaApi = Pick<
  typeof import('@shopify/react-native-skia'),
  'Skia' | 'AlphaType' | 'ColorType' | 'ImageFormat' | 'PaintStyle' | 'StrokeCap'
>;

const JPEG_QUALITY = 85;
const BYTES_PER_PIXEL = 4;
/** The baseline lies this fraction of the font size below the middle of a digit. */
const BASELINE_OFFSET_RATIO = 0.35;

function createFill({ Skia }: SkiaApi, color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

function createStroke(api: SkiaApi, shape: CircleShape | LineShape): SkPaint {
  const paint = createFill(api, shape.strokeColor);
  paint.setStyle(api.PaintStyle.Stroke);
  paint.setStrokeWidth(shape.strokeWidth);
  paint.setStrokeCap(api.StrokeCap.Round);
  if (shape.kind === 'circle' && shape.dashLength) {
    paint.setPathEffect(
      api.Skia.PathEffect.MakeDash([shape.dashLength, shape.dashLength * DASH_GAP_RATIO], 0),
    );
  }
  return paint;
}

function drawText(api: SkiaApi, canvas: SkCanvas, typeface: SkTypeface, shape: TextShape): void {
  const font = api.Skia.Font(typeface, shape.fontSize);
  // Advances rounded to whole units would be uneven on the scaled canvas.
  font.setLinearMetrics(true);
  const naturalWidth = sum(font.getGlyphWidths(font.getGlyphIDs(shape.text)));
  const ratio = Math.min(1, shape.maxWidth / naturalWidth);
  font.setSize(shape.fontSize * ratio);
  const baselineY = shape.y + shape.fontSize * ratio * BASELINE_OFFSET_RATIO;
  canvas.drawText(
    shape.text,
    shape.x - (naturalWidth * ratio) / 2,
    baselineY,
    createFill(api, shape.color),
    font,
  );
}

function drawShape(api: SkiaApi, canvas: SkCanvas, typeface: SkTypeface, shape: Shape): void {
  switch (shape.kind) {
    case 'line':
      return canvas.drawLine(shape.from.x, shape.from.y, shape.to.x, shape.to.y, createStroke(api, shape));
    case 'circle':
      if (shape.fillColor) canvas.drawCircle(shape.x, shape.y, shape.r, createFill(api, shape.fillColor));
      return canvas.drawCircle(shape.x, shape.y, shape.r, createStroke(api, shape));
    case 'rect': {
      const rect = api.Skia.XYWHRect(shape.x, shape.y, shape.width, shape.height);
      const roundedRect = api.Skia.RRectXY(rect, shape.cornerRadius, shape.cornerRadius);
      return canvas.drawRRect(roundedRect, createFill(api, shape.fillColor));
    }
    case 'text':
      return drawText(api, canvas, typeface, shape);
  }
}

function drawBitmap(
  { Skia, AlphaType, ColorType }: SkiaApi,
  canvas: SkCanvas,
  { width, height, rgbaBytes }: Bitmap,
): void {
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const data = Skia.Data.fromBytes(rgbaBytes);
  const image = Skia.Image.MakeImage(info, data, width * BYTES_PER_PIXEL);
  if (!image) throw new Error(`Cannot create an image of ${width}×${height} pixels`);
  canvas.drawImage(image, 0, 0);
  image.dispose();
}

export function createSkiaImageRenderer(api: SkiaApi, loadFontData: () => Promise<SkData>): ImageRenderer {
  let typeface: SkTypeface | null = null;

  return {
    async renderJpeg({ width, height, bitmap, shapes, shapeScale }) {
      const loadedTypeface = (typeface ??= api.Skia.Typeface.MakeFreeTypeFaceFromData(await loadFontData()));
      if (!loadedTypeface) throw new Error('Cannot create a typeface from the font data');
      const surface = api.Skia.Surface.Make(width, height);
      if (!surface) throw new Error(`Cannot allocate a surface of ${width}×${height} pixels`);
      try {
        const canvas = surface.getCanvas();
        drawBitmap(api, canvas, bitmap);
        canvas.scale(shapeScale, shapeScale);
        shapes.forEach((shape) => drawShape(api, canvas, loadedTypeface, shape));
        const snapshot = surface.makeImageSnapshot();
        const jpegBytes = new Uint8Array(snapshot.encodeToBytes(api.ImageFormat.JPEG, JPEG_QUALITY));
        snapshot.dispose();
        return jpegBytes;
      } finally {
        surface.dispose();
      }
    },
  };
}
