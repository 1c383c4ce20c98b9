import type { Page } from '@playwright/test';

import { readPhotoSetting } from './camera';
import { FOUR_BOULES, getSample, getSamplePath } from './measurements';

/** Copies the rect `from` of the sample to the rect `to`, each as [x, y, width, height]. */
interface Patch {
  from: [number, number, number, number];
  to: [number, number, number, number];
  isMirrored?: boolean;
}

const { width, height, jack, boules } = getSample(FOUR_BOULES);
const PX_PER_MM = (2 * boules[1].r) / 73;
const WHOLE_PHOTO: Patch = { from: [0, 0, width, height], to: [0, 0, width, height] };

export const UNREADABLE_PHOTO = 'data:image/jpeg;base64,AAAA';
export const MISSING_PHOTO = 'blob:missing';
/** The header of a PNG of 12,000 × 12,000 pixels. */
export const OVERSIZED_PHOTO = `data:image/png;base64,${Buffer.from(
  '89504e470d0a1a0a0000000d4948445200002ee000002ee0080200000000000000',
  'hex',
).toString('base64')}`;

/** Returns a value for the `photo` setting. The camera gives such a photo no pose. */
async function composePhoto(page: Page, patches: Patch[], size = { width, height }) {
  const sampleUri = await readPhotoSetting(getSamplePath(FOUR_BOULES));
  return page.evaluate(
    async ({ sampleUri, patches, size }) => {
      const image = await createImageBitmap(await (await fetch(sampleUri)).blob());
      const canvas = new OffscreenCanvas(size.width, size.height);
      const context = canvas.getContext('2d');
      for (const { from, to, isMirrored } of patches) {
        context.setTransform(isMirrored ? -1 : 1, 0, 0, 1, to[0] + (isMirrored ? to[2] : 0), to[1]);
        context.drawImage(image, ...from, 0, 0, to[2], to[3]);
      }
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
    },
    { sampleUri, patches, size },
  );
}

/** The sample's left half, mirrored about the jack, with the mirrored boules `marginMm` further out. */
export function composeTiePhoto(page: Page, marginMm: number) {
  const mirrorStartPx = Math.round(jack.x) + 80;
  const mirrorWidthPx = width - mirrorStartPx;
  const sourceEndPx = 2 * jack.x - mirrorStartPx + marginMm * PX_PER_MM;
  return composePhoto(page, [
    WHOLE_PHOTO,
    {
      from: [sourceEndPx - mirrorWidthPx, 0, mirrorWidthPx, height],
      to: [mirrorStartPx, 0, mirrorWidthPx, height],
      isMirrored: true,
    },
  ]);
}

/** The sample with grass over its jack. */
export function composePhotoWithoutJack(page: Page) {
  return composePhoto(page, [
    WHOLE_PHOTO,
    { from: [700, 300, 120, 120], to: [jack.x - 60, jack.y - 60, 120, 120] },
  ]);
}

/** The sample with grass over its boules. */
export function composePhotoWithoutBoules(page: Page) {
  const covers = boules.map(({ x, y }): Patch => ({
    from: [600, 200, 220, 220],
    to: [x - 110, y - 110, 220, 220],
  }));
  return composePhoto(page, [WHOLE_PHOTO, ...covers]);
}
