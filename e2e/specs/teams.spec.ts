import { registerAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  publishGameWithGuests,
  dragPlayer,
  expectScore,
  fetchGame,
  getTeamsPath,
  GUESTS,
  startMatch,
} from '../support/matches';

// The lifted row settles with a spring, which reduced motion would skip.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

function getTeamRows(page, title) {
  return page.getByRole('group', { name: title, exact: true }).getByRole('checkbox');
}

async function listNames(page, title) {
  await getTeamRows(page, title).first().waitFor();
  return getTeamRows(page, title).evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(',')[0]));
}

async function openTeams(openApp, guests) {
  const organizer = await registerAccount({ level: 'expert' });
  const game = await publishGameWithGuests(organizer, guests);
  await openApp({ account: organizer, path: getTeamsPath(game) });
  return { organizer, game };
}

test(
  'six players drawn in triples make two teams of three within 2 levels',
  { tag: '@check-8' },
  async ({ page, openApp }) => {
    await openTeams(openApp, GUESTS.slice(0, 5));

    await page.getByRole('radio', { name: 'Triples' }).click();
    await getButton(page, 'Draw teams').click();

    await expect(getTeamRows(page, 'Team A')).toHaveCount(3);
    await expect(getTeamRows(page, 'Team B')).toHaveCount(3);
    expect((await page.getByText(/^Level total/).allTextContents()).sort()).toEqual([
      'Level total 8',
      'Level total 9',
    ]);
  },
);

test('a dragged swap is saved with the match', async ({ page, t, openApp }) => {
  const { organizer, game } = await openTeams(openApp, GUESTS.slice(0, 3));
  await getButton(page, 'Draw teams').click();
  const [movedName, keptName] = await listNames(page, 'Team A');
  const [incomingName] = await listNames(page, 'Team B');

  await dragPlayer(page, movedName, incomingName);
  await page.mouse.up();
  await expect.poll(() => listNames(page, 'Team A')).toEqual([incomingName, keptName]);
  await getButton(page, 'Start match').click();

  await expectScore(page, t, 0, 0);
  const expectedIds = [incomingName, keptName].map(
    (name) => game.participants.find((row) => row.name === name).id,
  );
  await expect
    .poll(async () => (await fetchGame(organizer, game.id)).matches[0]?.teams[0].participantIds)
    .toEqual(expectedIds);
});

test('a long press on a row drags it without selecting it', async ({ page, openApp }) => {
  await openTeams(openApp, GUESTS.slice(0, 1));
  await getButton(page, 'Draw teams').click();
  const [movedName] = await listNames(page, 'Team A');
  const targetBox = await getTeamRows(page, 'Team B').boundingBox();

  await getTeamRows(page, 'Team A').hover();
  await page.mouse.down();
  await expect(page.getByText(movedName, { exact: true })).toHaveCount(2);
  await page.mouse.move(targetBox.x + 100, targetBox.y + targetBox.height / 2, { steps: 8 });
  await page.mouse.up();

  await expect.poll(() => listNames(page, 'Team B')).toEqual([movedName]);
  await expect(getButton(page, 'Start match')).toBeVisible();
});

test('a new draw replaces the playing match and includes the previously inactive players', async ({
  page,
  openApp,
}) => {
  const organizer = await registerAccount();
  const game = await publishGameWithGuests(organizer, GUESTS.slice(0, 4));
  const firstMatch = await startMatch(organizer, game, { format: 'doubles', ends: [['A', 2]] });
  await openApp({ account: organizer, path: getTeamsPath(game) });

  await getButton(page, 'Draw teams').click();
  await getButton(page, 'Start match').click();
  await getButton(page, 'Abandon and start').click();

  await expect
    .poll(async () => (await fetchGame(organizer, game.id)).matches.map(({ id }) => id === firstMatch.id))
    .toEqual([false]);
  const [match] = (await fetchGame(organizer, game.id)).matches;
  expect(match.teams.flatMap((team) => team.participantIds)).toContain(game.participants[4].id);
});

test('parallel matches are one tap from the game', async ({ page, t, openApp }) => {
  const { game } = await openTeams(openApp, GUESTS.slice(0, 3));
  await page.getByRole('radio', { name: 'Singles' }).click();
  await getButton(page, 'Draw teams').click();
  await getButton(page, 'Start 2 matches').click();
  await page.getByRole('tab', { name: /^Match 2/ }).click();
  await page.getByRole('button', { name: /^Team B: 0/ }).click();
  await getButton(page, '4 points for Team B').click();
  await expect(page.getByLabel('Not sent yet')).toBeHidden();

  await page.goto(`/games/${game.id}`);
  await page.getByRole('button', { name: /^Match 2\. In play.*Team B: 4/ }).click();

  await expect(page.getByRole('tab', { name: /^Match 2/ })).toHaveAttribute('aria-selected', 'true');
  await expectScore(page, t, 0, 4);
});

test('an absent player stays unticked after a restart', async ({ page, openApp }) => {
  await openTeams(openApp, GUESTS.slice(0, 2));
  await page.getByRole('checkbox', { name: /^Karim/ }).click();
  await page.waitForFunction(() => /"data":\["[^"]+"\]/.test(localStorage.getItem('pitchoun.queryCache')));

  await page.reload();

  await expect(page.getByRole('checkbox', { name: /^Karim/ })).not.toBeChecked();
});
