import { randomUUID } from 'node:crypto';

import { DEMO_POSITIONS } from '../../dev/src/demoPositions';
import { registerAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { setPreviewSettings, test } from '../support/fixtures';
import { getInput, pressButton } from '../support/locators';

test('courts, signed out', async ({ page, openApp, t }) => {
  await openApp({ path: '/courts', settings: { locationPermission: 'undetermined' } });
  await captureScreen(page, 'courts-no-location');

  await pressButton(page, t('games.area.useLocation'));
  await page.getByText(t('courts.credit')).waitFor();
  await captureScreen(page, 'courts-signed-out');
});

test('courts, loading and failed', async ({ page, openApp, t }) => {
  await page.route(
    (url) => url.origin === API_URL && /^\/(fields|me\/favorites)/.test(url.pathname),
    () => undefined,
  );
  await openApp({ path: '/courts', account: await registerAccount() });
  await captureScreen(page, 'courts-loading');

  await page.getByText(t('errors.unreachableTitle')).waitFor();
  await captureScreen(page, 'courts-error');
});

test('courts with favorites', async ({ page, openApp, t }) => {
  const account = await registerAccount();
  const { items: nearbyFields } = await account.api.get('/fields', { query: DEMO_POSITIONS.Marseille });
  const ownField = await account.api.post('/fields', {
    body: {
      id: randomUUID(),
      name: 'Boulodrome municipal Jean-Baptiste Marius',
      address: '12 avenue de Verdun, Aubagne',
    },
  });
  for (const field of [nearbyFields[1], ownField]) {
    await account.api.put('/me/favorites/{fieldId}', { path: { fieldId: field.id } });
  }
  await openApp({ path: '/courts', account });
  await page.getByText(t('courts.credit')).waitFor();
  await captureScreen(page, 'courts');

  await page
    .getByRole('button', { name: `${nearbyFields[0].name}, ` })
    .first()
    .click();
  await page.getByTestId('map').waitFor();
  await captureScreen(page, 'courts-map');

  await page.getByRole('radio', { name: t('common.view.list') }).click();
  await pressButton(page, t('courts.addCourt'));
  await pressButton(page, t('courts.form.addToFavorites'));
  await captureScreen(page, 'courts-add-errors');

  await getInput(page, t('courts.form.name')).fill('Chez Mamie');
  await getInput(page, t('courts.form.address')).fill('Cassis');
  await page.getByText(t('courts.form.townHint')).waitFor();
  await captureScreen(page, 'courts-add');

  await pressButton(page, t('common.close'));
  await setPreviewSettings(page, { isOnline: false });
  await page.getByText(t('errors.offlineBanner')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'courts-offline');
});
