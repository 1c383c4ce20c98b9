import { registerAccount } from '../support/accounts';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { publishGameOnNewField } from '../support/games';
import { pressButton } from '../support/locators';
import { addPhotos } from '../support/photos';

test('a photo that fails to upload is sent by a retry', async ({ page, openApp, t }) => {
  const account = await registerAccount();
  const game = await publishGameOnNewField(account);
  await openApp({ path: `/games/${game.id}`, account });
  await page.getByRole('button', { name: t('photos.add') }).waitFor();
  await setPreviewSettings(page, { isOnline: false });
  await addPhotos(page, t, ['scene-1032.jpg']);
  await page.getByText(t('photos.notSent')).waitFor();
  await setPreviewSettings(page, { isOnline: true });

  await pressButton(page, t('photos.retry'));

  await expect(
    page.getByRole('button', { name: t('photos.photoTitle', { number: 1, total: 1 }) }),
  ).toBeVisible();
});
