import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import {
  CALIBRATION_STORAGE_KEY,
  saveCalibration,
} from '@/features/spirit-level/calibration/calibrationStorage';
import { createFakeCamera, FAKE_PHOTO } from '@test/fakeCamera';
import { pressButton, pressControl } from '@test/interactions';
import { renderCamera } from '@test/renderCamera';

import { CAPTURE_TIMEOUT_MS } from './usePhotoCapture';

const TOP_EDGE_RAISED = { gravity: [0, 0.28, 0.96], durationMs: 300 };

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  await AsyncStorage.clear();
});

function matchVector(components: number[]) {
  return components.map((component) => expect.closeTo(component, 5));
}

describe('permission', () => {
  it('does not prompt before the player asks', async () => {
    const { camera } = await renderCamera(createFakeCamera({ permission: 'undetermined' }));

    expect(camera.requestPermission).not.toHaveBeenCalled();
  });

  it.each(['undetermined', 'denied'])('starts the camera once granted from %s', async (permission) => {
    await renderCamera(createFakeCamera({ permission }));

    await pressButton('Turn on the camera');

    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });

  it.each(['denied', 'blocked'])('opens the settings when %s', async (permission) => {
    const { camera } = await renderCamera(createFakeCamera({ permission }));

    await pressButton('Open settings');

    expect(camera.openSettings).toHaveBeenCalledTimes(1);
  });

  it('gives directions when the settings cannot open', async () => {
    const { camera } = await renderCamera(createFakeCamera({ permission: 'blocked' }));
    camera.openSettings.mockRejectedValue(new Error('No activity found'));

    await pressButton('Open settings');

    expect(screen.getByText(/Open your phone’s settings/)).toBeOnTheScreen();
  });

  it('starts the camera on return from the settings', async () => {
    const { camera, setAppState } = await renderCamera(createFakeCamera({ permission: 'blocked' }));
    await setAppState('background');

    camera.permission = 'granted';
    await setAppState('active');

    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });
});

describe('lifecycle', () => {
  it('stops the camera and the sensor behind another screen', async () => {
    const { accelerometer } = await renderCamera();

    await pressButton('Saved');

    expect(screen.queryByTestId('viewfinder', { includeHiddenElements: true })).toBeNull();
    expect(accelerometer.isRunning()).toBe(false);
  });

  it('stops the camera and the sensor in the background', async () => {
    const { accelerometer, setAppState } = await renderCamera();

    await setAppState('background');

    expect(screen.queryByTestId('viewfinder')).toBeNull();
    expect(accelerometer.isRunning()).toBe(false);
  });

  it('can capture again after the background', async () => {
    const { getRoute, setAppState } = await renderCamera();
    await setAppState('background');
    await setAppState('active');

    await pressButton('Take the photo');

    expect(getRoute().name).toBe('MeasureResult');
  });

  it('starts an unavailable camera on retry', async () => {
    const { camera } = await renderCamera(createFakeCamera({ isMissing: true }));

    camera.isMissing = false;
    await pressButton('Try again');

    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });

  it('loads the models before the first photo', async () => {
    const { modelRuntime } = await renderCamera();

    expect(modelRuntime.loadModel).toHaveBeenCalled();
  });

  it('turns the torch on', async () => {
    await renderCamera();

    await pressControl('switch', 'Torch');

    expect(screen.getByTestId('viewfinder-with-torch')).toBeOnTheScreen();
  });
});

describe('capture', () => {
  it.each([
    { rotationDegrees: 0, gravity: matchVector([0, 0.28, 0.96]) },
    { rotationDegrees: 90, gravity: matchVector([-0.28, 0, 0.96]) },
    { rotationDegrees: 180, gravity: matchVector([0, -0.28, 0.96]) },
    { rotationDegrees: 270, gravity: matchVector([0.28, 0, 0.96]) },
    { rotationDegrees: null, gravity: null },
  ])('passes the pose of a photo rotated by $rotationDegrees', async ({ rotationDegrees, gravity }) => {
    const { accelerometer, camera, getRoute } = await renderCamera();
    camera.takePhoto.mockResolvedValue({ ...FAKE_PHOTO, rotationDegrees });
    await accelerometer.play(TOP_EDGE_RAISED);

    await pressButton('Take the photo');

    expect(getRoute().params.capture).toEqual({
      photoUri: FAKE_PHOTO.uri,
      pose: { gravity, focalLength35mm: 24 },
    });
  });

  it('removes the calibrated offset from the pose', async () => {
    await saveCalibration({ offsetXG: 0.03, offsetYG: -0.02 });
    const { accelerometer, getRoute } = await renderCamera();
    await accelerometer.play({ ...TOP_EDGE_RAISED, offsetG: [0.03, -0.02] });

    await pressButton('Take the photo');

    expect(getRoute().params.capture.pose.gravity).toEqual(matchVector(TOP_EDGE_RAISED.gravity));
  });

  it('uses the sensor as it is when the stored calibration is corrupt', async () => {
    await AsyncStorage.setItem(CALIBRATION_STORAGE_KEY, '{corrupt');
    const { accelerometer, getRoute } = await renderCamera();
    await accelerometer.play(TOP_EDGE_RAISED);

    await pressButton('Take the photo');

    expect(getRoute().params.capture.pose.gravity).toEqual(matchVector(TOP_EDGE_RAISED.gravity));
  });

  it.each([
    { situation: 'there is no sensor', segments: [] },
    { situation: 'the sensor has stopped', segments: [TOP_EDGE_RAISED] },
  ])('captures without gravity when $situation', async ({ segments }) => {
    const { accelerometer, getRoute } = await renderCamera();
    await accelerometer.play(...segments);
    await act(() => jest.advanceTimersByTimeAsync(2000));

    await pressButton('Take the photo');

    expect(getRoute().params.capture.pose.gravity).toBeNull();
  });

  it('passes the match context to the result', async () => {
    const matchContext = { gameId: 'game', matchId: 'match', teamNames: { A: 'Léa', B: 'Tom' } };
    const { getRoute, navigate } = await renderCamera();
    await navigate('MatchCamera', { matchContext });

    await pressButton('Take the photo');

    expect(getRoute()).toMatchObject({ name: 'MeasureResult', params: { matchContext } });
  });

  it('takes one photo on a double tap', async () => {
    const { camera } = await renderCamera();
    camera.takePhoto.mockReturnValue(new Promise(() => undefined));

    await pressButton('Take the photo');
    await pressButton('Take the photo');

    expect(camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  it('reports a failure, then captures on the next tap', async () => {
    const { camera, getRoute } = await renderCamera();
    camera.takePhoto.mockRejectedValueOnce(new Error('ERR_IMAGE_CAPTURE_FAILED'));
    await pressButton('Take the photo');
    expect(screen.getByText('The photo didn’t work. Try again.')).toBeOnTheScreen();

    await pressButton('Take the photo');

    expect(getRoute().name).toBe('MeasureResult');
  });

  it('reports a capture that never settles as a failure', async () => {
    const { camera } = await renderCamera();
    camera.takePhoto.mockReturnValue(new Promise(() => undefined));

    await pressButton('Take the photo');
    await act(() => jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS));

    expect(screen.getByText('The photo didn’t work. Try again.')).toBeOnTheScreen();
  });

  it('drops a photo that arrives after the player has left', async () => {
    const { camera, getRoute } = await renderCamera();
    let deliverPhoto;
    camera.takePhoto.mockReturnValue(new Promise((resolve) => (deliverPhoto = resolve)));
    await pressButton('Take the photo');
    await pressButton('Saved');

    await act(async () => deliverPhoto(FAKE_PHOTO));

    expect(getRoute().name).toBe('SavedMeasurements');
  });
});
