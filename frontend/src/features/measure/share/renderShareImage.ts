import type { TFunction } from 'i18next';

import { colors, fontSizes } from '@/constants/theme';
import type { Shape } from '@/services/imageRenderer/ImageRenderer';
import type { Size } from '@/utils/geometry';

import type { PhotoSize } from '../geometry/types';
import { buildMarks } from '../overlay/buildMarks';
import { LABEL_METRICS, layoutLabels, type DistanceLabel } from '../overlay/layoutLabels';
import { describeCaveats, describeVerdict } from '../scene/describeResult';
import { listCircles } from '../scene/editScene';
import type { SceneResult } from '../scene/measureScene';
import type { Scene } from '../scene/types';
import { frameCrop, readBitmap, type RenderServices } from './cropPhoto';

/** The image is laid out in points, like a phone screen. Its short side is 1080 px. */
const SHORT_SIDE_PT = 432;
const PIXEL_RATIO = 2.5;
const CAPTION_PADDING_PT = 16;
const SIGNATURE_HEIGHT_PT = 34;

export interface ShareContent {
  photoUri: string;
  photoSize: PhotoSize;
  scene: Scene;
  result: SceneResult;
  createdAt: string;
}

interface Locale {
  t: TFunction;
  language: string;
}

function buildLabelShapes({ rect, rank, text, fillColor, rankColor }: DistanceLabel): Shape[] {
  const { borderWidth, rankDiameter, fontSize, rankFontSize } = LABEL_METRICS;
  const radius = rect.height / 2;
  const rankCenter = { x: rect.x + radius, y: rect.y + radius };
  const textStart = rankCenter.x + rankDiameter / 2;
  const textWidth = rect.x + rect.width - 3 * borderWidth - textStart;
  const face = {
    x: rect.x + borderWidth,
    y: rect.y + borderWidth,
    width: rect.width - 2 * borderWidth,
    height: rect.height - 2 * borderWidth,
  };
  return [
    { kind: 'rect', ...rect, cornerRadius: radius, fillColor: colors.cameraBackground },
    { kind: 'rect', ...face, cornerRadius: radius, fillColor: colors[fillColor] },
    {
      kind: 'circle',
      ...rankCenter,
      r: rankDiameter / 2 - 0.5,
      fillColor: colors[rankColor],
      strokeColor: colors[rankColor],
      strokeWidth: 1,
    },
    {
      kind: 'text',
      ...rankCenter,
      text: String(rank),
      fontSize: rankFontSize,
      maxWidth: rankDiameter,
      color: colors.surface,
    },
    {
      kind: 'text',
      x: textStart + textWidth / 2,
      y: rankCenter.y,
      text,
      fontSize,
      maxWidth: textWidth,
      color: colors.text,
    },
  ];
}

/** The verdict and the app's signature, under the photo. */
function buildCaption(
  { t, language }: Locale,
  { result, createdAt }: ShareContent,
  { width, height: top }: Size,
): { shapes: Shape[]; bottom: number } {
  const { headline, detail, color } = describeVerdict(t, result);
  const lines = [
    { text: headline, color: colors[color], ...fontSizes.display },
    { text: detail, color: colors.textMuted, ...fontSizes.large },
    ...describeCaveats(t, result).map((text) => ({ text, color: colors.warning, ...fontSizes.body })),
  ];
  const centered = { kind: 'text', x: width / 2, maxWidth: width - 2 * CAPTION_PADDING_PT } as const;
  let y = top + CAPTION_PADDING_PT;
  const texts = lines.map(({ text, color: lineColor, size, lineHeight }): Shape => {
    y += lineHeight;
    return { ...centered, y: y - lineHeight / 2, text, color: lineColor, fontSize: size };
  });

  const signatureTop = y + CAPTION_PADDING_PT;
  const date = new Date(createdAt).toLocaleDateString(language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const band = { kind: 'rect', x: 0, width, cornerRadius: 0 } as const;
  return {
    shapes: [
      { ...band, y: top, height: signatureTop - top, fillColor: colors.background },
      ...texts,
      { ...band, y: signatureTop, height: SIGNATURE_HEIGHT_PT, fillColor: colors.primary },
      {
        ...centered,
        y: signatureTop + SIGNATURE_HEIGHT_PT / 2,
        text: t('measure.share.signature', { date }),
        color: colors.text,
        fontSize: fontSizes.body.size,
      },
    ],
    bottom: signatureTop + SIGNATURE_HEIGHT_PT,
  };
}

/** A JPEG of the photo with its circles, labels and verdict. It carries none of the photo's metadata. */
export async function renderShareImage(
  { detector, imageRenderer }: RenderServices,
  locale: Locale,
  content: ShareContent,
): Promise<Uint8Array<ArrayBuffer>> {
  const { photoUri, photoSize, scene, result } = content;
  // With the photo's own proportions, the crop can always hold every circle.
  const ptPerPx = SHORT_SIDE_PT / Math.min(photoSize.width, photoSize.height);
  const viewport = {
    width: Math.round(photoSize.width * ptPerPx),
    height: Math.round(photoSize.height * ptPerPx),
  };
  const view = frameCrop(
    listCircles(scene).map(({ circle }) => circle),
    photoSize,
    viewport,
  );
  const overlay = { scene, result, view, viewport };
  const labels = layoutLabels(locale.t, overlay);
  const caption = buildCaption(locale, content, viewport);

  const bitmap = await readBitmap(detector, photoUri, { view, viewport, pixelRatio: PIXEL_RATIO });
  return imageRenderer.renderJpeg({
    width: bitmap.width,
    height: Math.floor(caption.bottom * PIXEL_RATIO),
    bitmap,
    shapes: [...buildMarks(overlay, labels), ...labels.flatMap(buildLabelShapes), ...caption.shapes],
    shapeScale: PIXEL_RATIO,
  });
}
