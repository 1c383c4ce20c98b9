import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { navigationRef } from '@/context/navigationRef';
import { createPermissions } from '@test/factories';
import { pressButton } from '@test/interactions';
import { createMatch, createOrganizedGame } from '@test/matchFactories';
import { renderMatchStack } from '@test/renderMatchStack';

import { getQueueKey } from './queue/queueStorage';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const FANNY_ENDS = [
  ['A', 6],
  ['A', 6],
  ['A', 1],
];

async function renderMatch(matches, gameOverrides = {}) {
  const game = { ...createOrganizedGame(2, matches), ...gameOverrides };
  const view = await renderMatchStack(game, { name: 'Match', params: { matchId: matches.at(-1).id } });
  await screen.findByLabelText(/^Team A: /);
  return view;
}

async function addEnd(buttonName) {
  await pressButton('Add end');
  await pressButton(buttonName);
}

describe('MatchScreen', () => {
  it('changes the score before the server has answered', async () => {
    await renderMatch([createMatch()]);

    await pressButton('Team B: 0, Karim');
    await pressButton('3 points for Team B');

    expect(screen.getByLabelText('Team B: 3, Karim')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not sent yet')).toBeOnTheScreen();
  });

  it('counts a double tap on the points once', async () => {
    await renderMatch([createMatch()]);
    await pressButton('Add end');
    const button = screen.getByRole('button', { name: '2 points for Team A' });

    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

    expect(screen.getByLabelText('Team A: 2, Lea')).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    useKeepAwake.mockClear();

    await renderMatch([createMatch()]);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('announces a Fanny at 13–0', async () => {
    await renderMatch([createMatch(FANNY_ENDS.slice(0, -1))]);

    await addEnd('1 point for Team A');

    expect(screen.getByText('Fanny!')).toBeOnTheScreen();
  });

  it('offers the tiebreaker first at one win each', async () => {
    const first = createMatch(FANNY_ENDS);
    await renderMatch([
      first,
      createMatch(
        [
          ['B', 6],
          ['B', 6],
          ['B', 6],
        ],
        { kind: 'rematch', seriesId: first.id },
      ),
    ]);

    const buttons = screen.getAllByRole('button', { name: /^(Rematch|Tiebreaker to 7)$/ });

    expect(buttons[0]).toHaveAccessibleName('Tiebreaker to 7');
  });

  it('returns to the previous result when a rematch is abandoned', async () => {
    await renderMatch([createMatch(FANNY_ENDS)]);
    await pressButton('Rematch');

    await pressButton('Match options');
    await pressButton('Abandon the match');
    await pressButton('Abandon');

    expect(screen.getByText('Team A wins!')).toBeOnTheScreen();
  });

  it('adds a measured end once, even if it is delivered twice', async () => {
    await renderMatch([createMatch()]);
    const deliverEnd = () =>
      act(async () =>
        navigationRef.setParams({ measuredEnd: { team: 'B', points: 2, measurementId: 'measurement-id' } }),
      );

    await deliverEnd();
    await deliverEnd();

    expect(screen.getByLabelText('Team B: 2, Karim')).toBeOnTheScreen();
  });

  it('offers no scoring control to a participant', async () => {
    await renderMatch([createMatch([['A', 2]])], { permissions: createPermissions() });

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
  });

  it('reports a refused end until it is dismissed', async () => {
    const match = createMatch();
    const { server } = await renderMatch([match]);
    server.refuse('post', '/matches/{matchId}/ends', 409, 'game_cancelled');
    server.handle('get', '/matches/{matchId}', () => match);

    await addEnd('2 points for Team A');

    expect(await screen.findByText(/^An end was not counted\. This game was cancelled\./)).toBeOnTheScreen();
    expect(screen.getByLabelText('Team A: 0, Lea')).toBeOnTheScreen();
    await pressButton('Got it');
    expect(screen.queryByText(/^An end was not counted/)).toBeNull();
  });

  it('lists a match that is only in the queue on the game', async () => {
    await renderMatch([createMatch(FANNY_ENDS)]);
    await pressButton('Rematch');

    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: 'Rematch · Singles. In play. Team A: 0, Lea. Team B: 0, Karim' }),
    ).toBeOnTheScreen();
  });
});

describe('the queue and the session', () => {
  it('sends an end that received a 401 after the next sign-in', async () => {
    const match = createMatch();
    const { server, profile, getSession } = await renderMatch([match]);
    server.refuse('post', '/matches/{matchId}/ends', 401, 'unauthorized');
    await addEnd('2 points for Team A');
    await waitFor(() => expect(getSession().isSignedIn).toBe(false));
    server.handle('post', '/matches/{matchId}/ends', () => match);

    await act(() => getSession().startSession({ token: 'new-token', profile }));

    await waitFor(() =>
      expect(server.findRequests('post', `/matches/${match.id}/ends`).at(-1)).toMatchObject({
        token: 'new-token',
        body: { points: 2 },
      }),
    );
  });

  it('reports unsent ends to the sign-out guard', async () => {
    const { getSession } = await renderMatch([createMatch()]);

    await addEnd('2 points for Team A');

    expect(await getSession().hasUnsentData()).toBe(true);
  });

  it('erases the queue at sign-out', async () => {
    const { profile, getSession } = await renderMatch([createMatch()]);
    await addEnd('2 points for Team A');

    await act(() => getSession().signOut());
    await screen.findByLabelText('Team A: 0, Lea');

    expect(await AsyncStorage.getItem(getQueueKey(profile.id))).toBeNull();
  });
});
