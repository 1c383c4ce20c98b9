import range from 'lodash/range';

import { registerAccount, type Account } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { expect, setPreviewSettings } from '../support/fixtures';
import {
  createField,
  createGuests,
  getGameCards,
  getLocalDate,
  publishGame,
  reserveSpot,
  test,
} from '../support/games';
import { pressButton } from '../support/locators';

const TOWN_WITHOUT_GAMES = { lat: 44.518, lng: 3.5 };
const LONG_FIELD_NAME = 'Boulodrome municipal Jean-Baptiste Poquelin de Saint-Rémy';

/** Each language has its own town, since the two projects may run at once. */
function getTownPosition() {
  return test.info().project.name.endsWith('fr') ? { lat: 43.837, lng: 4.36 } : { lat: 43.949, lng: 4.806 };
}

async function publishTownGames(organizer: Account) {
  const { lat, lng } = getTownPosition();
  const games = [
    { name: 'Place des Lices', north: 0.011, east: -0.004, guests: ['Karim', 'Odile', 'Tom'], maxPlayers: 6 },
    {
      name: 'Boulodrome du Port',
      north: 0.02,
      east: 0.07,
      guests: ['Inès', 'Paulo'],
      level: 'beginner',
      localTime: '10:00',
    },
    {
      name: 'Parc Jourdan',
      north: -0.055,
      east: -0.02,
      guests: ['Yann', 'Sofia'],
      level: 'expert',
      localTime: '17:00',
    },
    {
      name: LONG_FIELD_NAME,
      north: 0.03,
      east: -0.08,
      guests: range(11).map((index) => `Joueur ${index}`),
      maxPlayers: 24,
    },
  ];
  const publishedGames = [];
  for (const [index, { name, north, east, guests, ...options }] of games.entries()) {
    const field = await createField(organizer, { lat: lat + north, lng: lng + east }, name);
    publishedGames.push(
      await publishGame(organizer, field, {
        localDate: getLocalDate(index + 1),
        guests: createGuests(guests),
        ...options,
      }),
    );
  }
  return publishedGames;
}

test('list, filters and map', async ({ page, t, openApp, organizer }) => {
  const games = await publishTownGames(organizer);
  await openApp({
    path: '/games',
    account: await registerAccount({ displayName: 'Noé' }),
    settings: { position: getTownPosition() },
  });
  await expect(getGameCards(page)).toHaveCount(4);
  await captureScreen(page, 'games-list');

  await reserveSpot(await registerAccount({ displayName: 'Basile' }), games[2]);
  await expect(page.getByText(t('games.spotsLeft', { count: 0 }))).toBeVisible();
  await getGameCards(page).first().getByText(t('games.reserve.action')).click();
  await expect(page.getByText(t('games.relations.participant'), { exact: true })).toBeVisible();
  await captureScreen(page, 'games-list-reserved');
  await expect(page.getByText(t('games.reserve.success'))).toBeHidden();

  await page.getByRole('radio', { name: t('common.view.map') }).click();
  await expect(page.getByTestId('map').getByRole('button', { name: /Parc Jourdan/ })).toBeVisible();
  await captureScreen(page, 'games-map');
  await page.getByRole('radio', { name: t('common.view.list') }).click();

  await page.getByTestId('game-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await captureScreen(page, 'games-list-end');

  for (const filter of ['radius', 'level', 'spots', 'field'] as const) {
    await page.getByRole('button', { name: new RegExp(`^${t(`games.filters.${filter}`)}`) }).click();
    await expect(page.getByRole('dialog').getByRole('radio').first()).toBeVisible();
    await captureScreen(page, `games-filter-${filter}`);
    await pressButton(page, t('common.close'));
  }

  await setPreviewSettings(page, { isOnline: false });
  await page.getByTestId('game-list').evaluate((list) => (list.scrollTop = 0));
  await captureScreen(page, 'games-offline');
  await setPreviewSettings(page, { isOnline: true });

  await pressButton(page, t('games.filters.level'));
  await page.getByRole('radio', { name: t('common.levels.confirmed') }).click();
  await expect(page.getByText(t('games.list.noMatchTitle'))).toBeVisible();
  await captureScreen(page, 'games-no-match');
});

test('signed out, without location', async ({ page, t, openApp }) => {
  await openApp({ path: '/games', settings: { locationPermission: 'undetermined' } });
  await expect(page.getByText(t('games.area.askMessage'))).toBeVisible();
  await captureScreen(page, 'games-location-prompt');

  await setPreviewSettings(page, { locationPermission: 'blocked' });
  await expect(page.getByText(t('games.area.deniedMessage'))).toBeVisible();
  await captureScreen(page, 'games-location-refused');

  await pressButton(page, t('games.area.chooseTown'));
  await page.getByRole('textbox').fill('marse');
  const firstTown = page.getByRole('button', { name: /^Marseille,/ });
  await expect(firstTown).toBeVisible();
  await captureScreen(page, 'games-town-search');

  await firstTown.click();
  await expect(page.getByTestId('game-list')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'games-signed-out');

  await pressButton(page, t('games.mine.title'));
  await captureScreen(page, 'my-games-signed-out');
});

test('loading, error and empty', async ({ page, t, openApp, organizer }) => {
  const position = TOWN_WITHOUT_GAMES;
  await createField(organizer, { ...position, lat: position.lat + 0.01 });
  await page.route(/\/games\?/, () => undefined);
  await openApp({ path: '/games', account: organizer, settings: { position } });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'games-loading');

  await expect(page.getByText(t('errors.codes.timeout'))).toBeVisible();
  await captureScreen(page, 'games-error');

  await page.unroute(/\/games\?/);
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('courts.nearby'))).toBeVisible();
  await captureScreen(page, 'games-empty');

  await page.getByRole('radio', { name: t('common.view.map') }).click();
  await captureScreen(page, 'games-map-empty');

  await pressButton(page, t('games.mine.title'));
  await expect(page.getByText(t('games.mine.emptyTitle.upcoming'))).toBeVisible();
  await captureScreen(page, 'my-games-empty');
});
