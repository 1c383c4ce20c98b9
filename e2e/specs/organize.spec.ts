import type { Page } from '@playwright/test';

import { addDays } from '../../frontend/src/features/schedule/wallClock';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import {
  createField,
  createGuests,
  createIsolatedPosition,
  getLocalDate,
  listUpcomingGames,
  publishGame,
  test,
} from '../support/games';
import { getInput, getVisibleText, pressButton } from '../support/locators';
import { signIn } from '../support/signIn';

const CAHORS = { lat: 44.448, lng: 1.441 };
const PARIS = { lat: 48.8566, lng: 2.3522 };

/** The next Saturday that precedes a daylight saving change in Paris, with the UTC hours of 14:00 around it. */
function findNextClockChange() {
  for (let localDate = getLocalDate(1); ; localDate = addDays(localDate, 1)) {
    const sunday = new Date(addDays(localDate, 1));
    if (sunday.getUTCDay() !== 0 || sunday.getUTCDate() < 25) continue;
    if (sunday.getUTCMonth() === 2) return { localDate, utcHours: [13, 12] };
    if (sunday.getUTCMonth() === 9) return { localDate, utcHours: [12, 13] };
  }
}

async function pickValue(page: Page, buttonName: RegExp, value: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByTestId('date-picker').fill(value);
  await pressButton(page, 'Done');
}

test(
  'a published game appears on another device’s map',
  { tag: '@check-5' },
  async ({ page, openApp, openDevice, organizer }) => {
    await openApp({ path: '/organize', account: organizer, settings: { position: CAHORS } });
    const otherDevice = await openDevice({ path: '/games', settings: { position: CAHORS } });
    await otherDevice.getByRole('radio', { name: 'Map' }).click();
    await expect(otherDevice.getByText('No games here yet')).toBeVisible();

    await pressButton(page, 'Choose a field');
    await pressButton(page, 'New field by address');
    await getInput(page, 'Name').fill('Allées Fénelon');
    await getInput(page, 'Address').fill('3 boulevard Gambetta, Cahors');
    await pressButton(page, 'Use this field');
    await pressButton(page, 'Decrease: Players');
    await pressButton(page, 'Decrease: Players');
    await page.getByRole('radio', { name: 'Public' }).click();
    await pressButton(page, 'Publish game');

    const pin = otherDevice.getByTestId('map').getByRole('button', { name: /^Allées Fénelon/ });
    await expect(pin).toBeVisible();
    await expect(page.getByText('3 of 4 spots left')).toBeVisible();
    await pin.click();
    await expect(otherDevice.getByTestId('game-card')).toContainText('3 spots left');
  },
);

test('the form keeps its content through a sign-in', async ({ page, t, openApp, organizer }) => {
  const field = await createField(organizer, createIsolatedPosition());
  await publishGame(organizer, field, { localDate: getLocalDate(30) });
  await openApp({ path: `/organize?fieldId=${field.id}` });
  await expect(getVisibleText(page, field.name)).toBeVisible();
  await pickValue(page, /^Choose another date/, getLocalDate(10));
  await pickValue(page, /^Start time/, '09:15');
  await page.getByRole('radio', { name: 'Beginner' }).click();

  await pressButton(page, 'Publish game');
  await signIn(page, t, organizer.profile.email);

  await expect(page.getByTestId('game-status')).toHaveText('Open');
  const [game] = await listUpcomingGames(organizer);
  expect(game).toMatchObject({ localDate: getLocalDate(10), localTime: '09:15', level: 'beginner', field });
});

test('a 503 keeps the session and the form, and the retry publishes', async ({
  page,
  openApp,
  organizer,
}) => {
  const field = await createField(organizer, createIsolatedPosition());
  await openApp({ path: `/organize?fieldId=${field.id}`, account: organizer });
  await pickValue(page, /^Choose another date/, getLocalDate(10));
  await page.route(`${API_URL}/**`, (route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );

  await pressButton(page, 'Publish game');
  await expect(page.getByText('No connection. Your choices stay here')).toBeVisible();
  await page.unroute(`${API_URL}/**`);
  await pressButton(page, 'Publish game');

  await expect(page.getByTestId('game-status')).toHaveText('Open');
  expect(await listUpcomingGames(organizer)).toMatchObject([{ localDate: getLocalDate(10), field }]);
});

test('a lost response publishes one game and opens it', async ({ page, openApp, organizer }) => {
  const field = await createField(organizer, createIsolatedPosition());
  await openApp({ path: `/organize?fieldId=${field.id}`, account: organizer });
  await pickValue(page, /^Choose another date/, getLocalDate(10));
  await page.route(`${API_URL}/games`, async (route) => {
    await route.fetch();
    await route.abort('timedout');
  });

  await page.getByRole('button', { name: 'Publish game' }).dblclick();

  await expect(page.getByTestId('game-status')).toHaveText('Open');
  expect(await listUpcomingGames(organizer)).toHaveLength(1);
});

test('Repeat next week keeps 14:00 and the guests across a clock change', async ({
  page,
  openApp,
  organizer,
}) => {
  const { localDate, utcHours } = findNextClockChange();
  const game = await publishGame(organizer, await createField(organizer, PARIS), {
    localDate,
    localTime: '14:00',
    visibility: 'friends',
    guests: createGuests(['Maël']),
  });
  await openApp({ path: `/games/${game.id}`, account: organizer });

  await pressButton(page, 'Repeat next week');
  await pressButton(page, 'Publish game');

  await expect(page).not.toHaveURL(new RegExp(`${game.id}|RepeatGame`));
  await expect(page.getByRole('heading', { name: /14:00$/ })).toBeVisible();
  await expect(getVisibleText(page, 'Maël')).toBeVisible();
  const games = await listUpcomingGames(organizer);
  expect(games.map(({ startsAt }) => new Date(startsAt).getUTCHours())).toEqual(utcHours);
  expect(games[1].localDate).toBe(addDays(localDate, 7));
});

test('an edit shows on the detail', async ({ page, openApp, organizer }) => {
  const game = await publishGame(organizer, await createField(organizer, createIsolatedPosition()));
  await openApp({ path: `/games/${game.id}`, account: organizer });

  await pressButton(page, 'Edit game');
  await pickValue(page, /^Start time/, '19:00');
  await pressButton(page, 'Increase: Players');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('heading', { name: /19:00$/ })).toBeVisible();
  await expect(page.getByText('4 of 5 spots left')).toBeVisible();
});

test('a cancelled game leaves another device’s list', async ({ page, openApp, openDevice, organizer }) => {
  const position = createIsolatedPosition();
  const game = await publishGame(organizer, await createField(organizer, position));
  await openApp({ path: `/games/${game.id}`, account: organizer });
  const otherDevice = await openDevice({ path: '/games', settings: { position } });
  await expect(otherDevice.getByTestId('game-card')).toBeVisible();

  await pressButton(page, 'Cancel game');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel game' }).click();

  await expect(page.getByTestId('game-status')).toHaveText('Cancelled');
  await expect(otherDevice.getByText('No games here yet')).toBeVisible();
});

test('a nearby pitch of an empty list prefills the form', async ({ page, openApp, organizer }) => {
  const position = createIsolatedPosition();
  await createField(organizer, position, 'Square Pagnol');
  await openApp({ path: '/games', account: organizer, settings: { position } });

  await page.getByRole('button', { name: /^Square Pagnol/ }).click();

  await expect(page.getByRole('button', { name: 'Field: Square Pagnol' })).toBeVisible();
});
