import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/context/navigationRef';
import { FakeFiles } from '@test/FakeFiles';
import recordV1 from '@test/fixtures/measurement-v1.json';
import { pressButton, pressControl } from '@test/interactions';
import { createScene, GEOMETRY } from '@test/measurementFactories';
import { renderWithProviders } from '@test/renderWithProviders';

import { listMeasurementIds } from '../storage/measurementStore';
import { ResultScreen } from './ResultScreen';

const mockDetector = { detectCircles: jest.fn(), readPhoto: async () => new Uint8Array() };
jest.mock('../useDetector', () => ({ useDetector: () => mockDetector }));

const Stack = createNativeStackNavigator();
const CAPTURE = { photoUri: 'file:///cache/capture.jpg', pose: GEOMETRY.pose };
const MATCH_CONTEXT = {
  gameId: 'game-1',
  matchId: 'match-1',
  teamNames: { A: 'Léa, Tom', B: 'Karim, Inès' },
};
let files;

function EmptyScreen() {
  return null;
}

async function openResult(params) {
  const imageRenderer = { renderJpeg: async () => Uint8Array.of(1) };
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Match" component={EmptyScreen} />
      <Stack.Screen name="MeasureResult" component={ResultScreen} />
    </Stack.Navigator>,
    { files, imageRenderer },
  );
  await act(async () => navigationRef.navigate('MeasureResult', params));
  fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
}

function openCapture(scene = createScene([100, 120, 200]), params = {}) {
  mockDetector.detectCircles.mockResolvedValue({ ...scene, photoSize: GEOMETRY.photoSize });
  return openResult({ capture: CAPTURE, ...params });
}

async function assignTeams(teams) {
  for (const [index, team] of [...teams].entries())
    await pressControl('radio', `Boule ${index + 1}: team ${team}`);
}

function selectCircle(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction');
}

beforeEach(async () => {
  files = new FakeFiles();
  await AsyncStorage.clear();
  jest.spyOn(console, 'warn').mockImplementation();
});

it('shows the photo while it is analysed', async () => {
  mockDetector.detectCircles.mockReturnValue(new Promise(() => undefined));

  await openResult({ capture: CAPTURE });

  expect(screen.getByRole('heading', { name: 'Measuring…' })).toBeOnTheScreen();
  expect(screen.getByTestId('photo').props.source).toMatchObject([{ uri: CAPTURE.photoUri }]);
});

it('opens a record of format version 1', async () => {
  await AsyncStorage.setItem(`measurement:${recordV1.id}`, JSON.stringify(recordV1));
  files.paths.add(recordV1.photoPath);

  await openResult({ measurementId: recordV1.id });

  expect(screen.getByRole('heading', { name: 'Team A scores 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Boule 1 · 21.1 cm, +1' })).toBeOnTheScreen();
});

it('shows the distances of a record whose photo is lost', async () => {
  await AsyncStorage.setItem(`measurement:${recordV1.id}`, JSON.stringify(recordV1));

  await openResult({ measurementId: recordV1.id });

  expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Team A scores 2' })).toBeOnTheScreen();
});

describe('with an uncertain jack', () => {
  beforeEach(() => {
    const scene = createScene([100, 120]);
    return openCapture({ ...scene, jack: { ...scene.jack, isUncertain: true } });
  });

  it('gives no verdict and offers no share', () => {
    expect(screen.getByRole('heading', { name: 'Check the jack' })).toBeOnTheScreen();
    expect(screen.queryByText('Closest')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Share as an image' })).toBeNull();
  });

  it('gives the verdict once the jack is confirmed', async () => {
    await pressButton('It’s right');

    expect(screen.getByRole('heading', { name: 'Boule 1 has the point' })).toBeOnTheScreen();
  });

  it('gives the verdict once the jack is fixed', async () => {
    await pressButton('Fix it');
    await pressButton('Move right');
    await pressButton('Done');

    expect(screen.getByText('Closest by 22 mm')).toBeOnTheScreen();
  });
});

describe('in Manual mode', () => {
  it('moves the selected boule by 1 mm per press', async () => {
    await openCapture();
    await pressButton('Adjust');
    selectCircle('Boule 1 · 10.0 cm');

    await pressButton('Move left');
    await pressButton('Move left');

    expect(screen.getByRole('button', { name: 'Boule 1 · 9.8 cm' })).toBeOnTheScreen();
  });

  it('restores a removed boule on undo', async () => {
    await openCapture();
    await pressButton('Adjust');
    selectCircle('Boule 1 · 10.0 cm');
    await pressButton('Remove');
    expect(screen.getByRole('button', { name: 'Boule 1 · 12.0 cm' })).toBeOnTheScreen();

    await pressButton('Undo the last change');

    expect(screen.getByRole('button', { name: 'Boule 1 · 10.0 cm' })).toBeOnTheScreen();
  });

  it('refuses a thirteenth boule', async () => {
    await openCapture(createScene(Array(12).fill(300)));
    await pressButton('Adjust');

    await pressButton('Add boule');

    expect(screen.getByText(/12 boules at most/)).toBeOnTheScreen();
  });

  it('goes back to the result, not to the camera', async () => {
    await openCapture();
    await pressButton('Adjust');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Result' })).toBeOnTheScreen();
  });
});

describe('on leaving', () => {
  it('deletes the unsaved photo, without confirmation when nothing was edited', async () => {
    await openCapture();

    await pressButton('Back');

    await waitFor(() => expect(files.deletedTemporaryUris).toEqual([CAPTURE.photoUri]));
  });

  it.each([
    { choice: 'Stay here', expected: { routeName: 'MeasureResult', savedCount: 0 } },
    { choice: 'Leave without saving', expected: { routeName: 'Match', savedCount: 0 } },
    { choice: 'Save and leave', expected: { routeName: 'Match', savedCount: 1 } },
  ])('asks about an edit and follows "$choice"', async ({ choice, expected }) => {
    await openCapture();
    await assignTeams('A');
    await pressButton('Back');

    await pressButton(choice);

    expect({
      routeName: navigationRef.getCurrentRoute().name,
      savedCount: (await listMeasurementIds()).length,
    }).toEqual(expected);
  });

  it('stays when the save fails', async () => {
    files.remainingWriteCount = 0;
    await openCapture();
    await assignTeams('A');
    await pressButton('Back');

    await pressButton('Save and leave');

    expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe('MeasureResult');
  });
});

describe('for a match', () => {
  beforeEach(async () => {
    await openCapture(undefined, { matchContext: MATCH_CONTEXT });
    await assignTeams('BBA');
    await pressButton('Add this end');
  });

  it('saves, then returns the measured end', async () => {
    await pressButton('Add 2 points to team B');

    const [measurementId] = await listMeasurementIds();
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Match',
      params: { gameId: 'game-1', matchId: 'match-1', measuredEnd: { team: 'B', points: 2, measurementId } },
    });
  });

  it('returns the team and points that the user chose instead', async () => {
    await pressControl('radio', 'Team A: Léa, Tom');
    await pressControl('radio', '3');
    await pressButton('Add 3 points to team A');

    expect(navigationRef.getCurrentRoute().params.measuredEnd).toMatchObject({ team: 'A', points: 3 });
  });

  it('adds the end without its photo on a second press when the disk is full', async () => {
    files.remainingWriteCount = 0;
    await pressButton('Add 2 points to team B');
    expect(screen.getByText(/The photo couldn’t be saved/)).toBeOnTheScreen();

    await pressButton('Add 2 points to team B');

    expect(navigationRef.getCurrentRoute().params.measuredEnd).toMatchObject({ team: 'B', points: 2 });
  });
});
