import { screen, within } from '@testing-library/react-native';

import { createPermissions } from '@test/factories';
import { pressButton, pressControl } from '@test/interactions';
import { createOrganizedGame } from '@test/matchFactories';
import { renderMatchStack } from '@test/renderMatchStack';

function renderTeams(playerCount, gameOverrides = {}) {
  return renderMatchStack({ ...createOrganizedGame(playerCount), ...gameOverrides }, { name: 'Teams' });
}

function listNames(title) {
  return within(screen.getByLabelText(title))
    .getAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

describe('TeamsScreen', () => {
  it('names the substitute in a warning for seven players in doubles', async () => {
    await renderTeams(7);

    await pressControl('radio', 'Doubles');
    await pressButton('Draw teams');

    expect(['Team A', 'Team B', 'Waiting team'].map((title) => listNames(title).length)).toEqual([2, 2, 2]);
    expect(screen.getByText(new RegExp(`${listNames('Substitute')[0]} is the substitute`))).toBeOnTheScreen();
  });

  it('explains why a format cannot fill two teams', async () => {
    await renderTeams(5);

    await pressControl('radio', 'Triples');

    expect(screen.getByText(/^Triples need 6 players, and you have 5\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Draw teams' })).toBeDisabled();
  });

  it('leaves an absent player out of the draw', async () => {
    await renderTeams(3);

    await pressControl('checkbox', /^Karim/);
    await pressButton('Draw teams');

    expect([...listNames('Team A'), ...listNames('Team B')].sort()).toEqual(['Lea', 'Tom']);
  });

  it('remembers an absent player for the next draw', async () => {
    await renderTeams(3);
    await pressControl('checkbox', /^Karim/);

    await pressButton('Back');
    await pressButton('Draw teams');

    expect(await screen.findByRole('checkbox', { name: /^Karim/ })).not.toBeChecked();
  });

  it('swaps two players with a tap on each', async () => {
    await renderTeams(4);
    await pressButton('Draw teams');
    const [movedName, keptName] = listNames('Team A');
    const [incomingName] = listNames('Team B');

    await pressControl('checkbox', new RegExp(`^${movedName}`));
    await pressControl('checkbox', new RegExp(`^${incomingName}`));

    expect(listNames('Team A')).toEqual([incomingName, keptName]);
  });

  it('starts the match without a network', async () => {
    const { network } = await renderTeams(2);
    await pressButton('Draw teams');
    await network.setIsOnline(false);

    await pressButton('Start match');

    expect(await screen.findByText('Match to 13')).toBeOnTheScreen();
  });

  it('offers no draw to a participant', async () => {
    await renderTeams(4, { permissions: createPermissions() });

    expect(await screen.findByText('The organizer draws the teams')).toBeOnTheScreen();
  });
});
