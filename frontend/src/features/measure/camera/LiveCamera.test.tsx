import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { COUNTDOWN_STEP_COUNT, COUNTDOWN_STEP_MS } from '@/features/spirit-level/useHandsFree';
import { renderCamera } from '@test/renderCamera';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

const COUNTDOWN_MS = COUNTDOWN_STEP_COUNT * COUNTDOWN_STEP_MS;
const LEVEL = { degrees: 0.8, durationMs: 600 };
const TILTED = { degrees: 6, highSideDegrees: 90, durationMs: 600 };
const LEVEL_FOR_COUNTDOWN = { ...LEVEL, tremor: 'hand', durationMs: COUNTDOWN_MS + 800 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('indication', () => {
  it.each([
    { segment: LEVEL, pill: 'Level · 0.8°', hint: 'Jack in the middle, hold still' },
    { segment: TILTED, pill: 'Tilted · 6.0°', hint: 'Lower the right edge' },
    { segment: { degrees: 10.2 }, pill: 'Tilted · 10.2°', hint: 'This much tilt distorts distances.' },
    { segment: { degrees: 12.3 }, pill: 'Tilted · 12°', hint: 'Lower the top edge' },
    { segment: { degrees: 90 }, pill: 'Upright', hint: 'Hold the phone flat, above the jack' },
    { segment: { degrees: 180 }, pill: 'Screen down', hint: 'Turn the phone over, screen up' },
    { segment: { tremor: 'shaking' }, pill: 'Moving', hint: 'Hold the phone still' },
    {
      segment: { gravity: [NaN, 0, 1], durationMs: 2000 },
      pill: 'No level',
      hint: 'Hold the phone flat by eye',
    },
  ])('shows "$pill" with its hint, and allows capture', async ({ segment, pill, hint }) => {
    const { accelerometer } = await renderCamera();

    await accelerometer.play(segment);

    expect(screen.getByText(pill)).toBeOnTheScreen();
    expect(screen.getByText(hint)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
  });
});

describe('feedback', () => {
  it('ticks and announces once on reaching level', async () => {
    const { accelerometer } = await renderCamera();

    await accelerometer.play(TILTED, LEVEL_FOR_COUNTDOWN);

    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['The phone is level'],
    ]);
  });

  it('does not tick again after a brief loss of level', async () => {
    const { accelerometer } = await renderCamera();

    await accelerometer.play(LEVEL, { degrees: 4, durationMs: 200 }, LEVEL);

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('ticks again when level is reached later', async () => {
    const { accelerometer } = await renderCamera();

    await accelerometer.play(LEVEL, TILTED, TILTED, LEVEL, LEVEL);

    expect(impactAsync).toHaveBeenCalledTimes(2);
  });

  it('announces a hint that lasts', async () => {
    const { accelerometer } = await renderCamera();

    await accelerometer.play({ ...TILTED, durationMs: 1500 });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Lower the right edge');
  });
});

describe('hands-free capture', () => {
  function toggleHandsFree() {
    return act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Hands-free' })));
  }

  async function renderHandsFreeCamera() {
    const view = await renderCamera();
    await toggleHandsFree();
    return view;
  }

  it('is off by default', async () => {
    const { accelerometer, camera } = await renderCamera();

    await accelerometer.play(LEVEL_FOR_COUNTDOWN);

    expect(camera.takePhoto).not.toHaveBeenCalled();
  });

  it('shows a countdown while level', async () => {
    const { accelerometer } = await renderHandsFreeCamera();

    await accelerometer.play(LEVEL, LEVEL);

    expect(screen.getByRole('timer', { name: 'Photo in 2' })).toBeOnTheScreen();
  });

  it('captures at the end of the countdown', async () => {
    const { accelerometer, getRoute } = await renderHandsFreeCamera();

    await accelerometer.play(LEVEL_FOR_COUNTDOWN);

    expect(getRoute().name).toBe('MeasureResult');
  });

  it.each([TILTED, { tremor: 'shaking', durationMs: 200 }])(
    'restarts the countdown after %j',
    async (segment) => {
      const { accelerometer } = await renderHandsFreeCamera();

      await accelerometer.play(LEVEL, LEVEL, LEVEL, segment, { ...LEVEL, durationMs: 900 });

      expect(screen.getByRole('timer', { name: 'Photo in 3' })).toBeOnTheScreen();
    },
  );

  it('cancels the countdown when it is turned off', async () => {
    const { accelerometer, camera } = await renderHandsFreeCamera();
    await accelerometer.play(LEVEL);

    await toggleHandsFree();
    await accelerometer.play(LEVEL_FOR_COUNTDOWN);

    expect(camera.takePhoto).not.toHaveBeenCalled();
  });

  it('takes no second photo when the phone is still level after the result', async () => {
    const { accelerometer, camera, goBack } = await renderHandsFreeCamera();
    await accelerometer.play(LEVEL_FOR_COUNTDOWN);

    await goBack();
    await accelerometer.play(LEVEL_FOR_COUNTDOWN);

    expect(camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  it('takes a second photo once the phone is tilted and level again', async () => {
    const { accelerometer, camera, goBack } = await renderHandsFreeCamera();
    await accelerometer.play(LEVEL_FOR_COUNTDOWN);

    await goBack();
    await accelerometer.play(TILTED, LEVEL_FOR_COUNTDOWN);

    expect(camera.takePhoto).toHaveBeenCalledTimes(2);
  });
});
