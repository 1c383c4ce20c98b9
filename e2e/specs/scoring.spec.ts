import { registerAccount } from '../support/accounts';
import { pressShutter } from '../support/camera';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  addEnd,
  publishGameWithGuests,
  expectScore,
  fetchGame,
  getMatchPath,
  getTeamsPath,
  GUESTS,
  startMatch,
  WINNING_ENDS,
} from '../support/matches';

async function createMatch(options = {}) {
  const organizer = await registerAccount();
  const game = await publishGameWithGuests(organizer, GUESTS.slice(0, 5));
  return { organizer, game, match: await startMatch(organizer, game, options) };
}

/** Polls the game's state and the score of each of its matches on the server. */
function expectSavedGame(organizer, gameId) {
  return expect.poll(async () => {
    const { state, matches } = await fetchGame(organizer, gameId);
    return { state, scores: matches.map(({ teams }) => teams.map(({ score }) => score)) };
  });
}

async function waitForCachedGame(page, gameId) {
  await page.waitForFunction((id) => localStorage.getItem('pitchoun.queryCache')?.includes(id), gameId);
}

/** Reloads the app without a network. The init script of `openApp` would otherwise restore it. */
async function restartOffline(page) {
  await page.addInitScript(() => (window.initialPreviewSettings.isOnline = false));
  await page.reload();
}

test(
  'a 13–9 match shows its winner, and Rematch restarts at 0–0 with the same teams',
  { tag: '@check-9' },
  async ({ page, t, openApp }) => {
    const { organizer, game, match } = await createMatch();
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await openApp({ account: organizer, path: getMatchPath(match) });

    for (const end of WINNING_ENDS) await addEnd(page, t, end);

    await expect(page.getByRole('heading', { name: 'Team A wins!' })).toBeVisible();
    await expectScore(page, t, 13, 9);
    await expectSavedGame(organizer, game.id).toEqual({ state: 'finished', scores: [[13, 9]] });

    await getButton(page, 'Rematch').click();

    await expect(getButton(page, 'Team A: 0, Léa, Karim, Tom')).toBeVisible();
    await expect(getButton(page, 'Team B: 0, Odile, Maël, Inès')).toBeVisible();
    await expectSavedGame(organizer, game.id).toEqual({
      state: 'in_progress',
      scores: [
        [13, 9],
        [0, 0],
      ],
    });
    const [first, rematch] = (await fetchGame(organizer, game.id)).matches;
    expect(rematch.teams.map((team) => team.participantIds)).toEqual(
      first.teams.map((team) => team.participantIds),
    );
  },
);

test('undoing the winning end reopens the match and the game', async ({ page, t, openApp }) => {
  const { organizer, game, match } = await createMatch({ ends: WINNING_ENDS });
  await openApp({ account: organizer, path: getMatchPath(match) });

  await getButton(page, 'Undo last end').click();

  await expectScore(page, t, 11, 9);
  await expectSavedGame(organizer, game.id).toEqual({ state: 'in_progress', scores: [[11, 9]] });
});

test('a tiebreaker is won at its edited target', async ({ page, t, openApp }) => {
  const { organizer, game, match } = await createMatch({ ends: WINNING_ENDS });
  await openApp({ account: organizer, path: getMatchPath(match) });

  await getButton(page, 'Tiebreaker to 7').click();
  await getButton(page, 'Change the winning score').click();
  await getButton(page, 'Decrease: Winning score').click();
  await getButton(page, 'Save').click();
  await addEnd(page, t, ['B', 6]);

  await expect(page.getByRole('heading', { name: 'Team B wins!' })).toBeVisible();
  await expectSavedGame(organizer, game.id).toEqual({
    state: 'finished',
    scores: [
      [13, 9],
      [0, 6],
    ],
  });
});

test('a match scored partly offline survives a restart and is saved once', async ({ page, t, openApp }) => {
  const { organizer, game, match } = await createMatch();
  await openApp({ account: organizer, path: getMatchPath(match) });
  await addEnd(page, t, ['A', 3]);
  await expect(page.getByLabel('Not sent yet')).toBeHidden();
  await waitForCachedGame(page, game.id);

  await setPreviewSettings(page, { isOnline: false });
  await addEnd(page, t, ['B', 2]);
  await addEnd(page, t, ['B', 5]);
  await getButton(page, 'Undo last end').click();
  await restartOffline(page);
  await expectScore(page, t, 3, 2);
  await addEnd(page, t, ['A', 1]);

  await expect(page.getByLabel('Not sent yet')).toHaveCount(2);
  await expectSavedGame(organizer, game.id).toEqual({ state: 'in_progress', scores: [[3, 0]] });

  await setPreviewSettings(page, { isOnline: true });

  await expectSavedGame(organizer, game.id).toEqual({ state: 'in_progress', scores: [[4, 2]] });
  await expect(page.getByLabel('Not sent yet')).toHaveCount(0);
  await expectScore(page, t, 4, 2);
});

test('a match drawn offline is sent while another screen is open', async ({ page, t, openApp }) => {
  const organizer = await registerAccount();
  const game = await publishGameWithGuests(organizer, GUESTS.slice(0, 3));
  await openApp({ account: organizer, path: getTeamsPath(game) });
  await waitForCachedGame(page, game.id);
  await restartOffline(page);
  await getButton(page, 'Draw teams').click();
  await getButton(page, 'Start match').click();
  await addEnd(page, t, ['B', 6]);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Measure' })).toBeVisible();

  await setPreviewSettings(page, { isOnline: true });

  await expectSavedGame(organizer, game.id).toEqual({ state: 'in_progress', scores: [[0, 6]] });
});

test('an end whose answer is lost counts once', async ({ page, t, openApp }) => {
  const { organizer, game, match } = await createMatch();
  await openApp({ account: organizer, path: getMatchPath(match) });
  await page.route(
    '**/ends',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const retryResponse = page.waitForResponse((response) => response.url().endsWith('/ends'));

  await addEnd(page, t, ['A', 4]);
  await retryResponse;

  await expectScore(page, t, 4, 0);
  await expectSavedGame(organizer, game.id).toEqual({ state: 'in_progress', scores: [[4, 0]] });
});

test('a refused end is reported with the true score', async ({ page, t, openApp, openDevice }) => {
  const { organizer, match } = await createMatch({ ends: WINNING_ENDS.slice(0, -1) });
  await openApp({ account: organizer, path: getMatchPath(match) });
  await expectScore(page, t, 11, 9);
  await setPreviewSettings(page, { isOnline: false });
  await addEnd(page, t, ['B', 1]);
  const secondPhone = await openDevice({ account: organizer, path: getMatchPath(match) });
  await addEnd(secondPhone, t, ['A', 2]);
  await expectSavedGame(organizer, match.gameId).toEqual({ state: 'finished', scores: [[13, 9]] });

  await setPreviewSettings(page, { isOnline: true });

  await expect(
    page.getByRole('alert').filter({ hasText: 'An end was not counted. This match is over.' }),
  ).toBeVisible();
  await expectScore(page, t, 13, 9);
});

test('a participant watches the score live and cannot change it', async ({
  page,
  t,
  openApp,
  openDevice,
}) => {
  const [organizer, participant] = await Promise.all([
    registerAccount(),
    registerAccount({ displayName: 'Karim' }),
  ]);
  const { id: gameId } = await publishGameWithGuests(organizer, []);
  await participant.api.post('/games/{gameId}/reserve', { path: { gameId } });
  const match = await startMatch(organizer, await fetchGame(organizer, gameId), { format: 'singles' });
  await openApp({ account: organizer, path: getMatchPath(match) });
  const watcherPage = await openDevice({ account: participant, path: getMatchPath(match) });
  await expectScore(watcherPage, t, 0, 0);

  await addEnd(page, t, ['B', 3]);

  await expectScore(watcherPage, t, 0, 3);
  await expect(watcherPage.getByRole('button', { name: /Add end|Undo|Team [AB]/ })).toHaveCount(0);
});

test('an end decided by photo is added once and links to its photo', async ({ page, t, openApp }) => {
  const { organizer, game, match } = await createMatch();
  await openApp({
    account: organizer,
    path: getMatchPath(match),
    settings: { cameraPermission: 'granted', photo: 'scene-1014.jpg' },
  });
  await getButton(page, 'Measure').click();
  await pressShutter(page, t);
  await page
    .getByRole('radio', { name: t('measure.assignTeam', { rank: 1, team: 'B' }) })
    .click({ timeout: 90_000 });
  await page.getByRole('radio', { name: t('measure.assignTeam', { rank: 2, team: 'A' }) }).click();

  await getButton(page, t('measure.end.add')).click();
  await getButton(page, t('measure.end.confirm', { count: 1, team: 'B' })).click();

  await expectScore(page, t, 0, 1);
  await expectSavedGame(organizer, game.id).toEqual({ state: 'in_progress', scores: [[0, 1]] });
  await page.reload();
  await expectScore(page, t, 0, 1);
  await getButton(page, 'Photo of end 1').click();
  await expect(
    page.getByRole('radio', { name: t('measure.assignTeam', { rank: 1, team: 'B' }) }),
  ).toBeChecked();
});
