import { renderHook } from '@testing-library/react-native';

import { ServicesProvider } from '@/context/ServicesContext';
import { createFakeAccelerometer } from '@test/fakeAccelerometer';

import { useSpiritLevel } from './useSpiritLevel';

beforeEach(() => jest.useFakeTimers());

async function renderSettledLevel() {
  const services = { accelerometer: createFakeAccelerometer() };
  const useTrackedLevel = jest.fn(useSpiritLevel);
  const { result } = renderHook(() => useTrackedLevel(true), {
    wrapper: ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>,
  });
  await services.accelerometer.play({ degrees: 4 });
  useTrackedLevel.mockClear();
  return { ...services, result, useTrackedLevel };
}

it('moves the bubble without rendering', async () => {
  const { accelerometer, result, useTrackedLevel } = await renderSettledLevel();

  await accelerometer.play({ degrees: 4, endDegrees: 9, tremor: 'hand', durationMs: 2000 });

  expect(result.current.bubbleOffset.get().y).toBeLessThan(-50);
  expect(useTrackedLevel).not.toHaveBeenCalled();
});

it('includes the samples that follow the tap in the gravity at capture', async () => {
  const { accelerometer, result } = await renderSettledLevel();

  const getGravity = result.current.startGravityCapture();
  await accelerometer.play({ degrees: 6 });

  expect(getGravity()[1]).toBeCloseTo(Math.sin((5.2 * Math.PI) / 180), 2);
});
