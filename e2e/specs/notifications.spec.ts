import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { MINUTE_MS } from '../../frontend/src/constants/time';
import { registerAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { invitePlayer, publishGameOnNewField, reserveSpot } from '../support/games';
import { pressButton } from '../support/locators';
import { listNotificationKinds, readPushState } from '../support/notifications';
import { enableDiscovery } from '../support/players';

/** Beyond the default lead time of 60 minutes. */
const LATER_START_MIN = 90;
/** Within the default lead time, so that the worker's next sweep takes the game. */
const IMMINENT_START_MIN = 30;

async function reserveOpenGame(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('games.reserve.longAction') }).click();
  await expect(page.getByText(t('games.reserve.success'))).toBeVisible();
}

async function turnToggleOff(page: Page, name: string) {
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'PATCH');
  await page.getByRole('switch', { name, exact: true }).click();
  await response;
}

function advancePhoneClock(page: Page, minuteCount: number) {
  return page.evaluate(
    (nowMs) => window.standInPush.deliverDueReminders(nowMs),
    Date.now() + minuteCount * MINUTE_MS,
  );
}

test.describe('reminders', { tag: '@check-10' }, () => {
  test('with the toggle on, the reminder arrives before the start and opens the game', async ({
    page,
    openApp,
    t,
  }) => {
    const game = await publishGameOnNewField(await registerAccount(), { startsInMin: LATER_START_MIN });
    await openApp({ path: `/games/${game.id}`, account: await registerAccount() });
    await reserveOpenGame(page, t);
    await expect
      .poll(async () => (await readPushState(page)).scheduled)
      .toMatchObject([{ fireAtMs: Date.parse(game.startsAt) - 60 * MINUTE_MS }]);
    await pressButton(page, t('common.back'));

    await advancePhoneClock(page, LATER_START_MIN - 1);

    expect((await readPushState(page)).delivered).toMatchObject([
      { title: t('notifications.reminderAlert') },
    ]);
    await page.evaluate(() => window.standInPush.openAlert(window.standInPush.state.delivered[0]));
    await expect(page).toHaveURL(new RegExp(`/games/${game.id}`));
  });

  test('with the toggle off, no reminder arrives on the phone or in the inbox', async ({
    page,
    openApp,
    t,
  }) => {
    const organizer = await registerAccount();
    const player = await registerAccount();
    const control = await registerAccount();
    const laterGame = await publishGameOnNewField(organizer, { startsInMin: LATER_START_MIN });
    const imminentGame = await publishGameOnNewField(organizer, { startsInMin: IMMINENT_START_MIN });
    await openApp({ path: '/profile', account: player });
    await turnToggleOff(page, t('profile.toggles.reminders'));

    await openApp({ path: `/games/${laterGame.id}` });
    await reserveOpenGame(page, t);
    await reserveSpot(player, imminentGame);
    await reserveSpot(control, imminentGame);
    // The prompt shows that the phone knows the reservation; the control's row shows that a sweep has run since.
    await expect.poll(async () => (await readPushState(page)).permission).toBe('granted');
    await expect.poll(() => listNotificationKinds(control)).toEqual(['reminder']);
    await advancePhoneClock(page, LATER_START_MIN - 1);

    expect(await readPushState(page)).toMatchObject({ scheduled: [], delivered: [] });
    expect(await listNotificationKinds(player)).toEqual([]);
  });
});

test('rescheduling a game reschedules its reminder', async ({ page, openApp }) => {
  const organizer = await registerAccount();
  const player = await registerAccount();
  const game = await publishGameOnNewField(organizer, { startsInMin: 3 * 24 * 60 });
  await reserveSpot(player, game);
  await openApp({ path: '/profile', account: player });
  await expect.poll(async () => (await readPushState(page)).scheduled).toHaveLength(1);

  const localTime = game.localTime === '19:00' ? '20:00' : '19:00';
  const movedGame = await organizer.api.patch('/games/{gameId}', {
    path: { gameId: game.id },
    body: { localTime },
  });

  await expect
    .poll(async () => (await readPushState(page)).scheduled)
    .toMatchObject([{ fireAtMs: Date.parse(movedGame.startsAt) - 60 * MINUTE_MS }]);
});

test.describe('an invitation', () => {
  async function arrangeInvitation() {
    const organizer = await registerAccount({ displayName: 'Karim' });
    const player = await registerAccount();
    await enableDiscovery(player);
    const game = await publishGameOnNewField(organizer);
    return { player, game, sendInvitation: () => invitePlayer(organizer, game, player) };
  }

  /** Resolves once the server has accepted the socket, which it confirms with a Socket.IO CONNECT packet. */
  function waitForSocket(page: Page) {
    return new Promise<void>((resolve) => {
      page.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => String(payload).startsWith('40') && resolve()),
      );
    });
  }

  test('alerts the player live, and accepting it reserves the spot', async ({ page, openApp, t }) => {
    const { player, game, sendInvitation } = await arrangeInvitation();
    const connection = waitForSocket(page);
    await openApp({ path: '/profile', account: player, settings: { pushPermission: 'granted' } });
    await connection;

    await sendInvitation();
    await pressButton(page, t('notifications.inboxWithUnread', { count: 1 }));
    await page.getByRole('button', { name: t('notifications.accept') }).click();

    await expect(page.getByText(t('notifications.invitationAccepted'))).toBeVisible();
    await expect
      .poll(() => readPushState(page))
      .toMatchObject({
        delivered: [{ title: t('notifications.titles.invitation', { name: 'Karim' }) }],
        scheduled: [{ gameId: game.id }],
      });
  });

  test('reaches the inbox without an alert when its toggle is off', async ({ page, openApp, t }) => {
    const { player, sendInvitation } = await arrangeInvitation();
    await player.api.patch('/me/notification-preferences', { body: { invitations: false } });
    const connection = waitForSocket(page);
    await openApp({ path: '/inbox', account: player, settings: { pushPermission: 'granted' } });
    await connection;

    await sendInvitation();

    await expect(page.getByText(t('notifications.titles.invitation', { name: 'Karim' }))).toBeVisible();
    expect((await readPushState(page)).delivered).toEqual([]);
  });
});
