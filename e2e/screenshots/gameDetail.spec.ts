import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import range from 'lodash/range';

import { registerAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, setPreviewSettings } from '../support/fixtures';
import {
  createField,
  createGuests,
  getInvitePath,
  getLocalDate,
  publishGame,
  reserveSpot,
  test,
} from '../support/games';
import { getVisibleText, pressButton } from '../support/locators';
import { startMatch, WINNING_ENDS } from '../support/matches';

const FIELD_POSITION = { lat: 43.124, lng: 5.935 };
const settings = { position: { lat: 43.133, lng: 5.927 } };
const LONG_NAME = 'Marie-Antoinette de Saint-Exupéry-Duval.';
const GUESTS = createGuests(['Karim', 'Odile', 'Maël']);

function scrollToEnd(page: Page) {
  return page.getByTestId('game-detail').evaluate((view) => (view.scrollTop = view.scrollHeight));
}

test('as a player', async ({ page, t, openApp, organizer }) => {
  const game = await publishGame(organizer, await createField(organizer, FIELD_POSITION), {
    maxPlayers: 6,
    localDate: getLocalDate(1),
    guests: GUESTS,
  });
  await openApp({
    path: `/games/${game.id}`,
    account: await registerAccount({ displayName: 'Noé' }),
    settings,
  });
  await expect(page.getByTestId('participant')).toHaveCount(4);
  await captureScreen(page, 'game-detail');

  await setPreviewSettings(page, { isOnline: false });
  await captureScreen(page, 'game-detail-offline');
  await setPreviewSettings(page, { isOnline: true });

  await pressButton(page, t('games.reserve.longAction'));
  await expect(page.getByTestId('participant')).toHaveCount(5);
  await expect(page.getByText(t('games.reserve.success'))).toBeHidden();
  await scrollToEnd(page);
  await captureScreen(page, 'game-detail-reserved');

  await pressButton(page, t('games.reserve.cancel'));
  await captureScreen(page, 'game-detail-leave');
  await pressButton(page, t('games.reserve.keep'));

  await organizer.api.post('/games/{gameId}/cancel', { path: { gameId: game.id } });
  await expect(page.getByText(t('games.detail.cancelledNotice'))).toBeAttached();
  await page.getByTestId('game-detail').evaluate((view) => (view.scrollTop = 0));
  await captureScreen(page, 'game-detail-cancelled');
});

test('signed out, from an invite link', async ({ page, t, openApp, organizer }) => {
  const field = await createField(organizer, FIELD_POSITION);
  const game = await publishGame(organizer, field, { visibility: 'friends', guests: GUESTS });
  await openApp({ path: getInvitePath(game), settings });
  await expect(page.getByText(t('games.detail.signInToSee'))).toBeVisible();
  await captureScreen(page, 'game-detail-signed-out-full');

  await page.goto(`/games/${randomUUID()}`);
  await expect(page.getByText(t('games.detail.missingTitle'))).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, 'game-detail-missing');
});

test('as the organizer of 24 players', async ({ page, t, openApp, organizer }) => {
  const field = await createField(
    organizer,
    FIELD_POSITION,
    'Boulodrome municipal Jean-Baptiste Poquelin',
    '1240 avenue du Maréchal de Lattre de Tassigny, 83000 Toulon',
  );
  const guests = createGuests([LONG_NAME, ...range(20).map((index) => `Joueur ${index + 1}`)]);
  const game = await publishGame(organizer, field, { maxPlayers: 24, guests });
  await reserveSpot(await registerAccount({ displayName: 'Jean-Christophe de la Tour du Pin Verlac' }), game);
  await openApp({ path: `/games/${game.id}`, account: organizer, settings });
  await expect(page.getByTestId('participant')).toHaveCount(23);
  await captureScreen(page, 'game-detail-organizer');

  await pressButton(page, t('games.guest.editAction', { name: LONG_NAME }));
  await captureScreen(page, 'game-guest-edit');
  await pressButton(page, t('games.guest.remove'));
  await captureScreen(page, 'game-remove-participant');
  await pressButton(page, t('common.cancel'));

  await page.getByRole('button', { name: t('games.guest.add') }).click();
  await pressButton(page, t('games.guest.addConfirm'));
  await expect(page.getByText(t('games.guest.nameRequired'))).toBeVisible();
  await captureScreen(page, 'game-guest-add');
  await page.getByRole('textbox').fill('Maël');
  await pressButton(page, t('games.guest.addConfirm'));
  await expect(page.getByTestId('participant')).toHaveCount(24);
  await expect(page.getByText(t('games.guest.addSuccess', { name: 'Maël' }))).toBeHidden();
  await scrollToEnd(page);
  await captureScreen(page, 'game-detail-organizer-actions');

  await pressButton(page, t('games.detail.cancel'));
  await captureScreen(page, 'game-cancel');
  await pressButton(page, t('games.detail.keep'));

  await pressButton(page, t('games.detail.edit'));
  await captureScreen(page, 'organize-edit');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('games.detail.repeat'));
  await captureScreen(page, 'organize-repeat');
});

test('my games', async ({ page, t, openApp, organizer }) => {
  const field = await createField(organizer, FIELD_POSITION);
  const guests = createGuests(['Karim', 'Odile', 'Maël', 'Tom', 'Inès']);
  await publishGame(organizer, field, { maxPlayers: 6, guests: GUESTS });
  await publishGame(organizer, field, { localDate: getLocalDate(12), visibility: 'friends', guests: GUESTS });
  const playedGame = await publishGame(organizer, field, { maxPlayers: 6, guests });
  await startMatch(organizer, playedGame, { ends: WINNING_ENDS });
  const cancelledGame = await publishGame(organizer, field, { localDate: getLocalDate(1) });
  await organizer.api.post('/games/{gameId}/cancel', { path: { gameId: cancelledGame.id } });

  await openApp({ path: '/my-games', account: organizer, settings });
  await expect(page.getByTestId('my-game-card')).toHaveCount(2);
  await captureScreen(page, 'my-games-upcoming');

  await page.getByRole('radio', { name: t('games.mine.past') }).click();
  await expect(getVisibleText(page, t('games.statuses.finished'))).toBeVisible();
  await captureScreen(page, 'my-games-past');

  await page.getByTestId('my-game-card').first().click();
  await expect(page.getByTestId('game-status')).toHaveText(t('games.statuses.finished'));
  await captureScreen(page, 'game-detail-finished');
});

test('new game', async ({ page, t, openApp, organizer }) => {
  await openApp({ path: '/organize', account: organizer, settings });
  await pressButton(page, t('organize.publish'));
  await expect(page.getByText(t('organize.errors.fieldRequired'))).toBeVisible();
  await captureScreen(page, 'organize-error');

  const field = await createField(organizer, FIELD_POSITION);
  await organizer.api.put('/me/favorites/{fieldId}', { path: { fieldId: field.id } });
  await page.reload();
  await expect(getVisibleText(page, field.name)).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, 'organize');

  await pressButton(page, t('organize.otherDate'));
  await page.getByTestId('date-picker').fill(getLocalDate(45));
  await pressButton(page, t('common.done'));
  await setPreviewSettings(page, { isOnline: false });
  await captureScreen(page, 'organize-offline');
});
