import { registerAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { setPreviewSettings, test } from '../support/fixtures';
import { publishGameOnNewField } from '../support/games';
import { addPhotos } from '../support/photos';

test('game photos', async ({ page, openApp, t }) => {
  const account = await registerAccount();
  await openApp({ path: `/games/${(await publishGameOnNewField(account)).id}`, account });
  await addPhotos(page, t, ['scene-1032.jpg', 'scene-1037.jpg', 'scene-1014.jpg']);
  await page.getByRole('button', { name: t('photos.photoTitle', { number: 3, total: 3 }) }).click();
  await page.getByRole('dialog').locator('img').waitFor();
  await captureScreen(page, 'game-photo');

  await page.getByRole('button', { name: t('common.close') }).click();
  await setPreviewSettings(page, { isOnline: false });
  await addPhotos(page, t, ['scene-1039.jpg']);
  await page
    .getByText(t('photos.notSent'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'game-photos-failed');
});
