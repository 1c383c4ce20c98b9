import { registerAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { invitePlayer, publishGameOnNewField, reserveSpot } from '../support/games';
import { publishGameWithGuests, GUESTS, startMatch, WINNING_ENDS } from '../support/matches';
import { listNotificationKinds } from '../support/notifications';
import { enableDiscovery } from '../support/players';

test('inbox, signed out', async ({ page, openApp }) => {
  await openApp({ path: '/inbox' });
  await captureScreen(page, 'inbox-signed-out');
});

test('inbox, loading, failed and empty', async ({ page, openApp, t }) => {
  await page.route(`${API_URL}/inbox`, () => undefined);
  await openApp({ path: '/inbox', account: await registerAccount() });
  await captureScreen(page, 'inbox-loading');

  await expect(page.getByText(t('errors.codes.timeout'))).toBeVisible();
  await captureScreen(page, 'inbox-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('notifications.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('inbox with content, then offline', async ({ page, openApp, t }) => {
  const lea = await registerAccount();
  const karim = await registerAccount({ displayName: 'Karim' });
  const marie = await registerAccount({
    displayName: 'Marie-Bénédicte de la Tour du Pin-Chambl',
    level: 'expert',
  });
  await enableDiscovery(lea);
  await startMatch(lea, await publishGameWithGuests(lea, GUESTS.slice(0, 3)), {
    format: 'doubles',
    ends: WINNING_ENDS,
  });
  await reserveSpot(marie, await publishGameOnNewField(lea, { startsInMin: 45 }));
  const cancelledGame = await publishGameOnNewField(karim, { fieldName: 'Parc Jourdan' });
  await reserveSpot(lea, cancelledGame);
  await karim.api.post('/games/{gameId}/cancel', { path: { gameId: cancelledGame.id } });
  const fullGame = await publishGameOnNewField(marie, {
    fieldName: 'Boulodrome municipal Jean-Baptiste Marius',
    maxPlayers: 2,
  });
  await invitePlayer(marie, fullGame, lea);
  await reserveSpot(karim, fullGame);
  await invitePlayer(karim, await publishGameOnNewField(karim, { fieldName: 'Place des Lices' }), lea);
  await karim.api.put('/friends/{playerId}', { path: { playerId: lea.profile.id } });
  await expect.poll(() => listNotificationKinds(lea)).toEqual(expect.arrayContaining(['recap', 'reminder']));

  await openApp({ path: '/inbox', account: lea });
  await page.getByText(t('notifications.titles.recap')).waitFor();
  await captureScreen(page, 'inbox');
  await page.getByText(t('notifications.friendRequests')).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'inbox-news');

  await setPreviewSettings(page, { isOnline: false });
  await page.getByText(t('errors.offlineBanner')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'inbox-offline');
});
