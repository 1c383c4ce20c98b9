import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { registerAccount } from '../support/accounts';
import { pressShutter } from '../support/camera';
import { captureScreen } from '../support/captureScreen';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { publishGameWithGuests, getMatchPath, GUESTS, startMatch } from '../support/matches';
import {
  assignTeams,
  blockModels,
  EIGHT_BOULES,
  FIVE_BOULES,
  FOUR_BOULES,
  getCircle,
  getSavedRows,
  openSavedList,
  openSavedRow,
  readSharedImage,
  TWELVE_BOULES,
  waitForPhoto,
  waitForVerdict,
} from '../support/measurements';
import {
  composePhotoWithoutBoules,
  composePhotoWithoutJack,
  MISSING_PHOTO,
  OVERSIZED_PHOTO,
  UNREADABLE_PHOTO,
} from '../support/testPhotos';

test('capture, result and manual', async ({ page, openApp, t, locale }) => {
  let releaseModels;
  const modelGate = new Promise((resolve) => (releaseModels = resolve));
  await page.route(/\.tflite/, (route) => modelGate.then(() => route.continue()));
  await openApp({ settings: { cameraPermission: 'granted', photo: 'scene-1038.jpg' } });
  await pressShutter(page, t);
  await expect(getHeading(page, t('measure.analysing.title'))).toBeVisible();
  await captureScreen(page, 'result-analysing');

  releaseModels();
  await waitForVerdict(page, t);
  await captureScreen(page, 'result');
  await assignTeams(page, t, 'AABB');
  await waitForVerdict(page, t);
  await captureScreen(page, 'result-points');

  await getButton(page, t('measure.adjust')).click();
  await captureScreen(page, 'manual');
  await getCircle(page, t('measure.boule', { rank: 3 })).click();
  await captureScreen(page, 'manual-selection');
  await getButton(page, t('measure.manual.addBoule')).click();
  await captureScreen(page, 'manual-add-boule');
  await getButton(page, t('common.done')).click();

  await getButton(page, t('common.back')).click();
  await captureScreen(page, 'result-unsaved-changes');
  await getButton(page, t('measure.unsaved.stay')).click();

  await setPreviewSettings(page, { isDiskFull: true });
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('measure.saveFailed'))).toBeVisible();
  await captureScreen(page, 'result-disk-full');

  await getButton(page, t('measure.share.action')).click();
  const imagePath = path.resolve(
    __dirname,
    `../../screenshots/${locale.slice(0, 2)}-390/result-shared-image.jpg`,
  );
  await writeFile(imagePath, await readSharedImage(page));
});

const SAVED_STATES = {
  'result-12-boules': {
    sample: TWELVE_BOULES,
    editScene: ({ boules }) => boules.forEach((boule, index) => (boule.team = 'BABBABAAABAB'[index])),
  },
  'result-tie': { sample: EIGHT_BOULES, editScene: ({ jack }) => (jack.x += 7) },
  'result-doubtful-point': {
    sample: EIGHT_BOULES,
    editScene: ({ boules }) => boules.forEach((boule, index) => (boule.team = 'AABBABBA'[index])),
  },
  'result-touching': {
    sample: FIVE_BOULES,
    editScene: ({ jack, boules }) =>
      Object.assign(jack, { x: boules[0].x - boules[0].r - jack.r, y: boules[0].y }),
  },
  'result-check-jack': { sample: FOUR_BOULES, editScene: ({ jack }) => (jack.isUncertain = true) },
  'result-check-boule': { sample: FIVE_BOULES, editScene: ({ boules }) => (boules[1].isUncertain = true) },
  'result-approximate': { sample: FOUR_BOULES, hasPose: false },
  'result-one-boule': { sample: FIVE_BOULES, editScene: ({ boules }) => boules.splice(1) },
  'result-photo-lost': { sample: FOUR_BOULES, hasPhoto: false },
};

test('saved measurements and verdicts', async ({ page, openApp, t }) => {
  await openApp();
  await openSavedList(page, t, []);
  await expect(getHeading(page, t('measure.saved.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'saved-empty');
  await getButton(page, t('common.back')).click();

  await page.evaluate(() => localStorage.setItem('measurement:corrupt', '{"version":'));
  await openSavedList(page, t, Object.values(SAVED_STATES));
  await expect(page.getByTestId('thumbnail').first()).toBeVisible();
  await captureScreen(page, 'saved-list');
  await getSavedRows(page).first().getByRole('button').last().click();
  await captureScreen(page, 'saved-delete');
  await getButton(page, t('common.cancel')).click();

  for (const [index, name] of Object.keys(SAVED_STATES).entries()) {
    await openSavedRow(page, index);
    await captureScreen(page, name);
    await getButton(page, t('common.back')).click();
  }

  await getSavedRows(page).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'saved-unreadable-row');
  await getSavedRows(page).last().getByRole('button').first().click();
  await captureScreen(page, 'result-record-unreadable');
  await getButton(page, t('common.close')).click();

  await openSavedRow(page);
  await getButton(page, t('measure.adjust')).click();
  await captureScreen(page, 'manual-12-boules');
});

test('photos that give no result', async ({ page, openApp, t }) => {
  await openApp({ settings: { cameraPermission: 'granted' } });
  const badPhotos = {
    photo_missing: MISSING_PHOTO,
    photo_unreadable: UNREADABLE_PHOTO,
    photo_too_large: OVERSIZED_PHOTO,
  };
  for (const [code, photo] of Object.entries(badPhotos)) {
    await setPreviewSettings(page, { photo });
    await pressShutter(page, t);
    await expect(getHeading(page, t(`measure.errors.${code}.title`))).toBeVisible();
    await captureScreen(page, `result-${code.replaceAll('_', '-')}`);
    await getButton(page, t('measure.retake')).click();
  }

  const incompletePhotos = {
    'manual-no-jack': composePhotoWithoutJack,
    'manual-no-boule': composePhotoWithoutBoules,
  };
  for (const [name, composePhoto] of Object.entries(incompletePhotos)) {
    await setPreviewSettings(page, { photo: await composePhoto(page) });
    await pressShutter(page, t);
    await waitForPhoto(page);
    await captureScreen(page, name);
    await getButton(page, t('common.back')).click();
  }
});

test('model unavailable', async ({ page, openApp, t }) => {
  await blockModels(page);
  await openApp({ settings: { cameraPermission: 'granted' } });
  await pressShutter(page, t);
  await expect(page.getByText(t('measure.prompts.noModel'))).toBeVisible();
  await captureScreen(page, 'manual-model-unavailable');
});

test('result for a match', async ({ page, openApp, t }) => {
  const organizer = await registerAccount({ displayName: 'Marie-Antoinette de la Tour du Pin Chamb' });
  const match = await startMatch(organizer, await publishGameWithGuests(organizer, GUESTS.slice(0, 5)));
  await openApp({
    account: organizer,
    path: getMatchPath(match),
    settings: { cameraPermission: 'granted', photo: 'scene-1038.jpg' },
  });
  await getButton(page, t('matches.measure')).click();
  await pressShutter(page, t);
  await waitForVerdict(page, t);
  await assignTeams(page, t, 'BBA');
  await waitForVerdict(page, t);
  await page
    .getByRole('listitem')
    .first()
    .evaluate((row) => row.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'result-match');

  await getButton(page, t('measure.end.add')).click();
  await captureScreen(page, 'result-add-end');
});
