import type { APIRequestContext } from '@playwright/test';

import { createApi, createEmail, PASSWORD, registerAccount } from '../support/accounts';
import { pressShutter } from '../support/camera';
import { API_URL, MAILBOX_URL } from '../support/environment';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { publishGameOnNewField, reserveSpot } from '../support/games';
import { getInput, pressButton } from '../support/locators';
import { readPushState } from '../support/notifications';
import { signIn, signUp } from '../support/signIn';

async function readEmailCode(request: APIRequestContext, email: string) {
  const response = await request.get(`${MAILBOX_URL}/messages`, { params: { to: email } });
  return (await response.json()).at(-1)?.subject.match(/\d{6}/)?.[0];
}

test('a signed-out start on the Measure tab contacts no server', async ({ page, openApp, t }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  await openApp({ settings: { cameraPermission: 'granted' } });

  await pressShutter(page, t);
  await page.getByRole('button', { name: t('common.save'), exact: true }).waitFor({ timeout: 90_000 });

  expect(urls.filter((url) => url.includes(new URL(API_URL).host))).toEqual([]);
});

test('an email with a space and capitals signs in, and the session survives a restart', async ({
  page,
  openApp,
  t,
}) => {
  const { profile } = await registerAccount({ displayName: 'Léa' });
  await openApp({ path: '/profile' });
  await pressButton(page, t('auth.signIn'));

  await signIn(page, t, ` ${profile.email.toUpperCase()}`);
  await expect(page.getByText('Léa', { exact: true })).toBeVisible();
  await openApp({ path: '/profile' });

  await expect(page.getByText('Léa', { exact: true })).toBeVisible();
});

test('the emailed code resets the password and signs other devices out', async ({
  page,
  openApp,
  openDevice,
  request,
  t,
}) => {
  const account = await registerAccount({ displayName: 'Léa' });
  const { email } = account.profile;
  const otherDevice = await openDevice({ path: '/profile', account });
  await openApp({ path: '/profile' });
  await pressButton(page, t('auth.signIn'));
  await getInput(page, t('auth.email')).fill(email);
  await pressButton(page, t('auth.forgotPassword'));
  await pressButton(page, t('auth.reset.sendCode'));
  await expect.poll(() => readEmailCode(request, email)).toBeDefined();

  await getInput(page, t('auth.reset.code')).fill(await readEmailCode(request, email));
  await getInput(page, t('auth.reset.newPassword')).fill('a-new-password');
  await pressButton(page, t('auth.reset.submit'));

  await expect(page.getByText('Léa', { exact: true })).toBeVisible();
  await expect(otherDevice.getByText(t('errors.codes.unauthorized'))).toBeVisible();
  await expect(
    createApi().post('/auth/login', { body: { email, password: 'a-new-password' } }),
  ).resolves.toBeDefined();
});

test('a shared referral link opens sign-up and records the referrer', async ({
  page,
  openApp,
  openDevice,
  t,
}) => {
  const referrer = await registerAccount();
  const email = createEmail();
  await openApp({ path: '/profile', account: referrer });
  await pressButton(page, t('profile.referral.share'));
  const [url] = (await page.evaluate(() => window.lastShare.message)).match(/http\S+/);

  const newcomer = await openDevice({ path: new URL(url).pathname });
  await expect(getInput(newcomer, t('auth.referralCode'))).toHaveValue(referrer.profile.referralCode);
  await signUp(newcomer, t, { email });

  await expect(newcomer.getByRole('tab').first()).toBeVisible();
  const { profile } = await createApi().post('/auth/login', { body: { email, password: PASSWORD } });
  expect(profile.referredBy).toBe(referrer.profile.referralCode);
});

test('a referral link does nothing for a signed-in player', async ({ page, openApp }) => {
  await openApp({ path: '/referral/K7M2Q9XA', account: await registerAccount() });

  await expect(page.getByRole('tab').first()).toBeVisible();
});

test('a discoverable player’s position leaves the phone rounded', async ({ page, openApp, t }) => {
  await openApp({
    path: '/profile',
    account: await registerAccount(),
    settings: { position: { lat: 48.07941, lng: 7.35852 } },
  });
  const positionRequest = page.waitForRequest((request) => request.postData()?.includes('approxLat'));

  await page.getByRole('switch', { name: t('profile.discoverable') }).click();

  expect((await positionRequest).postDataJSON()).toEqual({ approxLat: 48.08, approxLng: 7.36 });
});

test('signing out removes the account from the phone and revokes its session', async ({
  page,
  openApp,
  t,
}) => {
  const account = await registerAccount();
  const game = await publishGameOnNewField(account, { fieldName: 'Jardin de Léa' });
  await openApp({ path: `/games/${game.id}`, account });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Jardin de Léa');
  await expect.poll(async () => (await readPushState(page)).scheduled).toHaveLength(1);
  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();

  await page.getByRole('button', { name: t('profile.signOut.action') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('profile.signOut.action') })
    .click();

  await expect(page.getByText(t('profile.signedOutTitle'))).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp(`Léa|${account.profile.id}|${account.token}`));
  expect((await readPushState(page)).scheduled).toEqual([]);
  await expect(() => expect(account.api.get('/me')).rejects.toMatchObject({ status: 401 })).toPass();
});

test('airplane mode keeps the player signed in, with the cached inbox after a restart', async ({
  page,
  openApp,
  t,
}) => {
  const account = await registerAccount();
  await reserveSpot(await registerAccount({ displayName: 'Karim' }), await publishGameOnNewField(account));
  const notification = page.getByText(t('notifications.titles.player_joined', { name: 'Karim' }));
  await openApp({ path: '/inbox', account });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('player_joined');

  await openApp({ path: '/inbox', settings: { isOnline: false } });

  await expect(page.getByText(t('errors.offlineBanner'))).toBeVisible();
  await expect(notification).toBeVisible();
  await setPreviewSettings(page, { isOnline: true });
  await expect(page.getByText(t('errors.offlineBanner'))).toBeHidden();
});

test.describe('deletion', { tag: '@check-12' }, () => {
  async function arrangeOrganizedGame() {
    const organizer = await registerAccount({ displayName: 'Léa', level: 'expert' });
    await organizer.api.patch('/me', { body: { style: 'Au fer' } });
    const participant = await registerAccount({ displayName: 'Karim' });
    const game = await publishGameOnNewField(organizer);
    await reserveSpot(participant, game);
    return { organizer, participant, game };
  }

  test('the same email starts again with an empty profile, and participants are notified', async ({
    page,
    openApp,
    openDevice,
    t,
  }) => {
    const { organizer, participant } = await arrangeOrganizedGame();
    const { email } = organizer.profile;
    const participantDevice = await openDevice({ path: '/inbox', account: participant });
    await openApp({ path: '/profile', account: organizer });

    await pressButton(page, t('profile.delete.action'));
    await pressButton(page, t('profile.delete.confirm'));

    await expect(page.getByText(t('profile.delete.done'))).toBeVisible();
    await expect(participantDevice.getByText(t('notifications.titles.game_cancelled'))).toBeVisible();
    await expect.poll(async () => (await readPushState(participantDevice)).scheduled).toEqual([]);
    await pressButton(page, t('auth.signIn'));
    await signIn(page, t, email);
    await expect(page.getByText(t('errors.codes.invalid_credentials'))).toBeVisible();
    await signUp(page, t, { email, displayName: 'Noé' });
    await expect(page.getByText('Noé', { exact: true })).toBeVisible();
    await expect(page.getByText('Au fer')).toBeHidden();
    await pressButton(page, t('profile.myGames'));
    await expect(page.getByText(t('games.mine.emptyTitle.upcoming'))).toBeVisible();
  });

  test('without the deletion, signing in again restores the profile and the game is not cancelled', async ({
    page,
    openApp,
    t,
  }) => {
    const { organizer, participant, game } = await arrangeOrganizedGame();
    await openApp({ path: '/profile', account: organizer });

    await pressButton(page, t('profile.delete.action'));
    await pressButton(page, t('profile.delete.cancel'));
    await page.getByRole('button', { name: t('profile.signOut.action') }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('profile.signOut.action') })
      .click();
    await pressButton(page, t('auth.signIn'));
    await signIn(page, t, organizer.profile.email);

    await expect(page.getByText('Au fer')).toBeVisible();
    expect(await participant.api.get('/games/{gameId}', { path: { gameId: game.id } })).toMatchObject({
      state: 'open',
    });
  });

  test('saved measurements stay on the phone', async ({ page, openApp, t }) => {
    await openApp({ account: await registerAccount(), settings: { cameraPermission: 'granted' } });
    await pressShutter(page, t);
    await page.getByRole('button', { name: t('common.save'), exact: true }).click({ timeout: 90_000 });
    await expect(page.getByText(t('measure.saveSucceeded'))).toBeVisible();
    await openApp({ path: '/profile' });

    await pressButton(page, t('profile.delete.action'));
    await pressButton(page, t('profile.delete.confirm'));
    await expect(page.getByText(t('profile.delete.done'))).toBeVisible();

    const keys = await page.evaluate(() => Object.keys(localStorage));
    expect(keys.filter((key) => key.startsWith('measurement:'))).toHaveLength(1);
  });
});
