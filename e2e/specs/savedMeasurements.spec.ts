import { pressShutter } from '../support/camera';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import {
  assignTeams,
  createSampleRecord,
  FIVE_BOULES,
  FOUR_BOULES,
  getSavedRows,
  listStoredFiles,
  openSavedList,
  openSavedRow,
  readStoredRecords,
  waitForVerdict,
} from '../support/measurements';

const CAMERA_SETTINGS = { cameraPermission: 'granted', photo: FOUR_BOULES } as const;

test('reopens a saved measurement, with its photo and teams, after a restart', async ({
  page,
  openApp,
  t,
}) => {
  await openApp({ settings: CAMERA_SETTINGS });
  await pressShutter(page, t);
  await waitForVerdict(page, t);
  await assignTeams(page, t, 'AAB');
  await waitForVerdict(page, t);
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('measure.saveSucceeded'))).toBeVisible();

  await page.goto('/measurements');
  await expect(page.getByTestId('thumbnail').locator('img')).toHaveJSProperty('naturalWidth', 240);
  await openSavedRow(page);

  await expect(getHeading(page, 'Team A scores 2')).toBeVisible();
  await expect(page.getByTestId('photo').locator('img')).toHaveJSProperty('naturalWidth', 1500);
});

test('shows an edit in the list, in the same row', async ({ page, openApp, t }) => {
  await openApp();
  await openSavedList(page, t, [{ sample: FIVE_BOULES }]);
  await openSavedRow(page);
  await assignTeams(page, t, 'BA');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('measure.unsaved.save')).click();

  await expect(getSavedRows(page)).toHaveText([/Team B scores 1/]);
});

test('deletes a measurement with its files, and keeps the others', async ({ page, openApp, t }) => {
  await openApp();
  await openSavedList(page, t, [{ sample: FIVE_BOULES }, { sample: FOUR_BOULES }]);

  await getSavedRows(page)
    .first()
    .getByRole('button', { name: /^Delete/ })
    .click();
  await getButton(page, t('common.delete')).click();

  await expect(getSavedRows(page)).toHaveText([/4 boules/]);
  expect(await listStoredFiles(page)).toHaveLength(2);
});

test('keeps the result on screen when the disk is full, and saves once there is space', async ({
  page,
  openApp,
  t,
}) => {
  await openApp({ settings: { ...CAMERA_SETTINGS, isDiskFull: true } });
  await pressShutter(page, t);
  await waitForVerdict(page, t);

  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('measure.saveFailed'))).toBeVisible();
  expect(await readStoredRecords(page)).toEqual([]);
  await setPreviewSettings(page, { isDiskFull: false });
  await getButton(page, t('common.save')).click();

  await expect(page.getByText(t('measure.saveSucceeded'))).toBeVisible();
  expect(await readStoredRecords(page)).toHaveLength(1);
});

test('renders only the first screens of 1,000 measurements', async ({ page, openApp, t }) => {
  const records = Array.from({ length: 1000 }, (_value, index) =>
    createSampleRecord({ sample: FOUR_BOULES }, index),
  );
  await openApp();
  await page.evaluate((values) => {
    for (const record of values) localStorage.setItem(`measurement:${record.id}`, JSON.stringify(record));
  }, records);

  await openSavedList(page, t, []);

  await expect(getSavedRows(page).first()).toContainText('14 Jun 2026, 18:24');
  expect(await getSavedRows(page).count()).toBeLessThan(60);
});
