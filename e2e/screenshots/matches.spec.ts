import { randomUUID } from 'node:crypto';

import { LEVELS, ROLES } from '../../frontend/src/constants/players';
import { registerAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, setPreviewSettings, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  addEnd,
  publishGameWithGuests,
  dragPlayer,
  expectScore,
  getMatchPath,
  getScoreCard,
  getTeamsPath,
  GUESTS,
  startMatch,
  WINNING_ENDS,
} from '../support/matches';

const LONG_NAME = 'Marie-Christine de La Tour-Saint-Maximin';
const CLUB_GUESTS = Array.from({ length: 23 }, (_, index) => ({
  name: index % 2 === 0 ? `Jean-Baptiste Castellane-Rochegude n° ${10 + index}` : `Honorine ${index}`,
  level: LEVELS[index % LEVELS.length],
  role: ROLES[index % ROLES.length],
}));
const FANNY_ENDS = [
  ['B', 6],
  ['B', 6],
  ['B', 1],
];

async function createGame(guests = GUESTS.slice(0, 5), displayName = 'Léa') {
  const account = await registerAccount({ displayName, level: 'expert' });
  return { account, game: await publishGameWithGuests(account, guests) };
}

test('teams', async ({ page, t, openApp }) => {
  const { account, game } = await createGame(GUESTS);
  await openApp({ account, path: getTeamsPath(game) });
  await page.getByRole('radio', { name: t('teams.formats.triples') }).click();
  await page.getByRole('checkbox', { name: /^Paulo/ }).click();
  await captureScreen(page, 'teams-attendance');

  await page.getByRole('checkbox', { name: /^Inès/ }).click();
  await captureScreen(page, 'teams-too-few-players');

  await page.getByRole('checkbox', { name: /^Inès/ }).click();
  await getButton(page, t('teams.drawTeams')).click();
  await captureScreen(page, 'teams-drawn');

  await page.getByRole('checkbox', { name: /^Inès/ }).click();
  await captureScreen(page, 'teams-player-selected');

  await getButton(page, t('common.cancel')).click();
  await dragPlayer(page, 'Karim', 'Léa');
  await captureScreen(page, 'teams-dragging');
  await page.mouse.up();

  await getButton(page, t('teams.attendance.edit')).click();
  await page.getByRole('checkbox', { name: /^Paulo/ }).click();
  await page.getByRole('radio', { name: t('teams.formats.doubles') }).click();
  await getButton(page, t('teams.drawTeams')).click();
  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'teams-substitute-warning');
  await page.getByText(t('teams.swap.hint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'teams-bench');
});

test('teams of a game that has changed', async ({ page, t, openApp }) => {
  const { account, game } = await createGame();
  await startMatch(account, game);
  await openApp({ account, path: getTeamsPath(game) });
  await getButton(page, t('teams.drawTeams')).click();
  await account.api.post('/games/{gameId}/guests', {
    path: { gameId: game.id },
    body: { id: randomUUID(), ...GUESTS[5] },
  });
  await expect(page.getByText(t('teams.rosterChanged'))).toBeVisible();
  await captureScreen(page, 'teams-roster-changed');

  await getButton(page, t('teams.start', { count: 1 })).click();
  await captureScreen(page, 'teams-replace-match');

  await account.api.post('/games/{gameId}/cancel', { path: { gameId: game.id } });
  await expect(page.getByText(t('teams.cancelled.title'))).toBeVisible();
  await captureScreen(page, 'teams-game-cancelled');
});

test('24 players with 40-character names', async ({ page, t, openApp }) => {
  const { account, game } = await createGame(CLUB_GUESTS, LONG_NAME);
  await openApp({ account, path: getTeamsPath(game) });
  await page.getByRole('radio', { name: t('teams.formats.triples') }).click();
  await captureScreen(page, 'teams-24-attendance');

  await getButton(page, t('teams.drawTeams')).click();
  await captureScreen(page, 'teams-24-drawn');

  await getButton(page, t('teams.start', { count: 4 })).click();
  await addEnd(page, t, ['A', 6]);
  await addEnd(page, t, ['A', 4]);
  await captureScreen(page, 'match-24-parallel');

  await getButton(page, t('matches.addEnd')).click();
  await captureScreen(page, 'match-24-add-end');

  await getButton(page, t('matches.addEndSheet.points', { side: 'A', count: 3 })).click();
  await captureScreen(page, 'match-24-winner');

  await page.goto(`/games/${game.id}`);
  await page.getByText(t('matches.numbered', { number: 3 })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'match-24-game-section');
});

test('scoreboard', async ({ page, t, openApp }) => {
  const { account, game } = await createGame();
  const match = await startMatch(account, game);
  await openApp({ account, path: getMatchPath(match) });
  await expectScore(page, t, 0, 0);
  await captureScreen(page, 'match-start');

  for (const end of WINNING_ENDS.slice(0, 6)) await addEnd(page, t, end);
  await captureScreen(page, 'match-playing');

  await getButton(page, t('matches.addEnd')).click();
  await captureScreen(page, 'match-add-end');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('matches.options.title')).click();
  await captureScreen(page, 'match-options');
  await getButton(page, t('matches.options.abandon')).click();
  await captureScreen(page, 'match-abandon');
  await getButton(page, t('matches.abandon.cancel')).click();

  await setPreviewSettings(page, { isOnline: false });
  await getScoreCard(page, t, 'A', 9).click();
  await captureScreen(page, 'match-add-points');
  await getButton(page, t('matches.addEndSheet.points', { side: 'A', count: 2 })).click();
  await captureScreen(page, 'match-pending');

  await account.api.post('/matches/{matchId}/ends', {
    path: { matchId: match.id },
    body: { id: randomUUID(), teamId: match.teams[1].id, points: 6 },
  });
  await setPreviewSettings(page, { isOnline: true });
  await expect(getButton(page, t('matches.refusal.dismiss'))).toBeVisible();
  await captureScreen(page, 'match-refused-end');
});

test('winner and series', async ({ page, t, openApp }) => {
  const { account, game } = await createGame();
  const match = await startMatch(account, game, { ends: WINNING_ENDS });
  await openApp({ account, path: getMatchPath(match) });
  await expectScore(page, t, 13, 9);
  await captureScreen(page, 'match-winner');

  await getButton(page, t('matches.winner.rematch')).click();
  for (const end of FANNY_ENDS) await addEnd(page, t, end);
  await captureScreen(page, 'match-fanny');

  await getButton(page, t('matches.winner.tiebreaker', { target: 7 })).click();
  await addEnd(page, t, ['A', 2]);
  await captureScreen(page, 'match-tiebreaker');
  await getButton(page, t('matches.target.edit')).click();
  await captureScreen(page, 'match-target-score');

  await page.goto(`/games/${game.id}`);
  await page.getByText(t('matches.section.playing'), { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'match-game-section');
});

test('viewer', async ({ page, t, openApp }) => {
  const { account, game } = await createGame();
  const match = await startMatch(account, game, { ends: WINNING_ENDS.slice(0, 4) });
  await openApp({ account: await registerAccount(), path: getMatchPath(match) });
  await expectScore(page, t, 5, 4);
  await captureScreen(page, 'match-watching');

  await setPreviewSettings(page, { isOnline: false });
  await captureScreen(page, 'match-watching-offline');
  await setPreviewSettings(page, { isOnline: true });

  await account.api.post('/matches/{matchId}/abandon', { path: { matchId: match.id } });
  await expect(page.getByText(t('matches.missing.title'))).toBeVisible();
  await captureScreen(page, 'match-abandoned');

  await page.goto(getTeamsPath(game));
  await expect(page.getByText(t('teams.organizerOnly.title'))).toBeVisible();
  await captureScreen(page, 'teams-organizer-only');
});

test('loading, error and signed out', async ({ page, t, openApp }) => {
  const { account, game } = await createGame();
  const match = await startMatch(account, game, { ends: WINNING_ENDS.slice(0, 4) });
  const heldRoute = new Promise((resolve) =>
    page.route(`${API_URL}/games/${game.id}`, resolve, { times: 1 }),
  );
  await openApp({ path: getMatchPath(match) });
  await captureScreen(page, 'match-loading');

  await setPreviewSettings(page, { isOnline: false });
  await (await heldRoute).abort();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'match-error');

  await setPreviewSettings(page, { isOnline: true });
  await expectScore(page, t, 5, 4);
  await captureScreen(page, 'match-watching-signed-out');

  await page.goto(getTeamsPath(game));
  await expect(page.getByText(t('matches.signedOut.title'))).toBeVisible();
  await captureScreen(page, 'teams-signed-out');
});
