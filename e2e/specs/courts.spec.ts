import { moveNorth } from '../../dev/src/demoPositions';
import { registerAccount } from '../support/accounts';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { getInput, pressButton } from '../support/locators';

const CAHORS = { lat: 44.449, lng: 1.44 };

test('a favorite court’s distance follows the user', { tag: '@check-11' }, async ({ page, openApp, t }) => {
  await openApp({ path: '/courts', account: await registerAccount(), settings: { position: CAHORS } });
  await pressButton(page, t('courts.addCourt'));
  await getInput(page, t('courts.form.name')).fill('Allées Fénelon');
  await pressButton(page, t('courts.form.useMyPosition'));
  await page.getByText(t('courts.form.positionSet')).waitFor();
  await pressButton(page, t('courts.form.addToFavorites'));
  const card = page.getByTestId('court-card');
  await expect(card.getByText('0 m', { exact: true })).toBeVisible();

  await setPreviewSettings(page, { position: moveNorth(CAHORS, 1) });

  await expect(card.getByText('1 km', { exact: true })).toBeVisible();
});

test('a court added by address opens the New Game form on that field', async ({ page, openApp, t }) => {
  await openApp({ path: '/courts', account: await registerAccount() });
  await pressButton(page, t('courts.addCourt'));
  await getInput(page, t('courts.form.name')).fill('Chez Mamie');
  await getInput(page, t('courts.form.address')).fill('3 rue des Lilas, st etienne');
  await page.getByRole('radio', { name: /^Saint-Étienne ·/ }).waitFor();
  await pressButton(page, t('courts.form.addToFavorites'));

  await pressButton(page, t('courts.organizeAt', { name: 'Chez Mamie' }));

  await expect(page.getByRole('tab', { name: t('common.tabs.Organize'), selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Chez Mamie/ })).toHaveCount(1);
});
