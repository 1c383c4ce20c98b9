import { randomUUID } from 'node:crypto';

import range from 'lodash/range';

import { createEmail, registerAccount } from '../support/accounts';
import { expect, setPreviewSettings } from '../support/fixtures';
import {
  createField,
  createGuests,
  createIsolatedPosition,
  getGameCards,
  getInvitePath,
  publishGame,
  reserveSpot,
  test,
} from '../support/games';
import { getInput, getVisibleText, pressButton } from '../support/locators';
import { fetchGame } from '../support/matches';
import { signIn, signUp } from '../support/signIn';

test(
  'reserving the last spot fills the game on every device',
  { tag: '@check-6' },
  async ({ page, openApp, openDevice, organizer }) => {
    const position = createIsolatedPosition();
    const game = await publishGame(organizer, await createField(organizer, position), {
      guests: createGuests(['Karim', 'Odile']),
    });
    await openApp({ path: `/games/${game.id}`, account: await registerAccount({ displayName: 'Noé' }) });
    const thirdDevice = await openDevice({
      path: '/games',
      account: await registerAccount(),
      settings: { position },
    });
    await expect(thirdDevice.getByRole('button', { name: /^Reserve:/ })).toBeEnabled();
    await expect(page.getByText('1 of 4 spots left')).toBeVisible();

    await pressButton(page, 'Reserve my spot');

    await expect(page.getByText('No spots left')).toBeVisible();
    await expect(page.getByTestId('game-status')).toHaveText('Full');
    await expect(thirdDevice.getByRole('button', { name: /^Full:/ })).toBeDisabled();
    await thirdDevice.getByRole('button', { name: /^Place des Lices/ }).click();
    await expect(thirdDevice.getByRole('button', { name: 'Full', exact: true })).toBeDisabled();
  },
);

test(
  'a guest joins the participants and takes a spot',
  { tag: '@check-7' },
  async ({ page, openApp, openDevice, organizer }) => {
    const game = await publishGame(organizer, await createField(organizer, createIsolatedPosition()), {
      level: 'expert',
    });
    await openApp({ path: `/games/${game.id}`, account: organizer });
    const otherDevice = await openDevice({ path: `/games/${game.id}` });
    await expect(otherDevice.getByText('3 of 4 spots left')).toBeVisible();

    await page.getByRole('button', { name: 'Add a guest' }).click();
    await getInput(page, 'Name').fill('Maël');
    await page.getByRole('radio', { name: 'Shooter' }).click();
    await page.getByRole('radio', { name: 'Intermediate' }).click();
    await pressButton(page, 'Add to the game');

    const guestRow = page.getByTestId('participant').filter({ hasText: 'Maël' });
    await expect(guestRow).toContainText('Shooter');
    await expect(guestRow.getByRole('img', { name: 'Intermediate' })).toBeVisible();
    await expect(page.getByText('2 of 4 spots left')).toBeVisible();
    await expect(otherDevice.getByText('2 of 4 spots left')).toBeVisible();
  },
);

test('Reserve resumes after sign-in', async ({ page, t, openApp, organizer }) => {
  const position = createIsolatedPosition();
  await publishGame(organizer, await createField(organizer, position));
  const player = await registerAccount({ displayName: 'Noé' });
  await openApp({ path: '/games', settings: { position } });

  await page.getByRole('button', { name: /^Reserve:/ }).click();
  await signIn(page, t, player.profile.email);

  await expect(getGameCards(page)).toContainText('You’re in');
  await expect(getGameCards(page)).toContainText('2 spots left');
});

test('a double tap on Reserve takes one spot', async ({ page, openApp, organizer }) => {
  const position = createIsolatedPosition();
  const game = await publishGame(organizer, await createField(organizer, position));
  await openApp({ path: '/games', account: await registerAccount(), settings: { position } });

  await page.getByRole('button', { name: /^Reserve:/ }).dblclick();

  await expect(page.getByText('You’re in. See you on the pitch!')).toBeVisible();
  expect((await fetchGame(organizer, game.id)).participants).toHaveLength(2);
});

test('an invite link leads through registration to a friends-only game', async ({
  page,
  t,
  openApp,
  organizer,
}) => {
  const field = await createField(organizer, createIsolatedPosition());
  const game = await publishGame(organizer, field, { visibility: 'friends' });
  await openApp({ path: getInvitePath(game) });

  await page.getByRole('button', { name: 'Sign in to see who is playing' }).click();
  await signUp(page, t, { email: createEmail() });
  await expect(page.getByTestId('participant')).toContainText('Léa');
  await pressButton(page, 'Reserve my spot');

  await expect(page.getByTestId('participant')).toContainText(['Léa', 'Noé']);
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Games' })).toBeVisible();
});

test('Share link hands the invite URL to the share sheet', async ({ page, openApp, organizer }) => {
  const game = await publishGame(organizer, await createField(organizer, createIsolatedPosition()));
  await openApp({ path: `/games/${game.id}`, account: organizer });

  await page.getByRole('button', { name: 'Share link' }).click();

  await expect.poll(() => page.evaluate(() => window.lastShare?.message)).toContain(game.inviteUrl);
});

test('a removed player loses a friends-only game on screen', async ({
  page,
  openApp,
  openDevice,
  organizer,
}) => {
  const game = await publishGame(organizer, await createField(organizer, createIsolatedPosition()));
  const player = await registerAccount({ displayName: 'Noé' });
  await reserveSpot(player, game);
  await organizer.api.patch('/games/{gameId}', {
    path: { gameId: game.id },
    body: { visibility: 'friends' },
  });
  await openApp({ path: `/games/${game.id}`, account: organizer });
  const playerDevice = await openDevice({ path: `/games/${game.id}`, account: player });
  await expect(playerDevice.getByTestId('participant')).toHaveCount(2);

  await pressButton(page, 'Remove Noé');
  await pressButton(page, 'Remove');

  await expect(page.getByTestId('participant')).toHaveCount(1);
  await expect(playerDevice.getByText('This game isn’t available')).toBeVisible();
});

test('the town search ignores case, accents and hyphens', async ({ page, openApp }) => {
  await openApp({ path: '/games', settings: { locationPermission: 'blocked' } });
  await pressButton(page, 'Choose a town');
  const firstTown = page.getByRole('dialog').getByRole('button', { name: 'inhabitants' }).first();

  for (const [text, townName] of [
    ['orleans', 'Orléans'],
    ['st etienne', 'Saint-Étienne'],
    ['AIX EN PROVENCE ', 'Aix-en-Provence'],
  ]) {
    await getInput(page, 'Town').fill(text);
    await expect(firstTown).toContainText(townName);
  }
  await firstTown.click();

  await expect(getVisibleText(page, 'Near Aix-en-Provence')).toBeVisible();
});

test('the cached list survives a restart in airplane mode', async ({ page, openApp, organizer }) => {
  const position = createIsolatedPosition();
  const game = await publishGame(organizer, await createField(organizer, position));
  await openApp({ path: '/games', settings: { position } });
  await page.waitForFunction(
    (gameId) => localStorage.getItem('pitchoun.queryCache')?.includes(gameId),
    game.id,
  );

  await openApp({
    path: '/games',
    settings: { position: { ...position, lat: position.lat + 0.02 }, isOnline: false },
  });

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Reserve: Place des Lices/ })).toBeDisabled();
});

test('a game published while offline appears on reconnection', async ({ page, openApp, organizer }) => {
  const position = createIsolatedPosition();
  await openApp({ path: '/games', settings: { position } });
  await expect(page.getByText('No games here yet')).toBeVisible();
  await setPreviewSettings(page, { isOnline: false });
  await publishGame(organizer, await createField(organizer, position));

  await setPreviewSettings(page, { isOnline: true });

  await expect(getGameCards(page)).toHaveCount(1);
});

test('the list stays virtualized through 500 games', async ({ page, openApp, organizer }) => {
  const position = createIsolatedPosition();
  const template = await publishGame(organizer, await createField(organizer, position));
  const games = range(500).map((index) => ({
    ...template,
    id: randomUUID(),
    startsAt: new Date(Date.parse(template.startsAt) + index * 1000).toISOString(),
    field: { ...template.field, name: `Field ${index + 1}` },
  }));
  await page.route(/\/games\?lat/, (route) => {
    const query = new URL(route.request().url()).searchParams;
    const startIndex = Number(query.get('cursor'));
    const endIndex = startIndex + Number(query.get('limit'));
    const nextCursor = endIndex < games.length ? String(endIndex) : null;
    return route.fulfill({ json: { items: games.slice(startIndex, endIndex), nextCursor } });
  });
  await openApp({ path: '/games', settings: { position } });

  await expect(async () => {
    await page.getByTestId('game-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await page.getByText('Field 500').count()).toBe(1);
  }).toPass({ intervals: [50] });

  await expect.poll(() => getGameCards(page).count()).toBeLessThan(60);
});
