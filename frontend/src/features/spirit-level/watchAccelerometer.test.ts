import { createFakeAccelerometer } from '@test/fakeAccelerometer';

import { watchAccelerometer } from './watchAccelerometer';

beforeEach(() => jest.useFakeTimers());

function startWatching(accelerometer = createFakeAccelerometer()) {
  const handlers = { onSample: jest.fn(), onTimeout: jest.fn() };
  return { accelerometer, ...handlers, unsubscribe: watchAccelerometer(accelerometer, handlers) };
}

it('times out once when there is no sensor', () => {
  const { onTimeout } = startWatching();

  jest.advanceTimersByTime(10_000);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

it('does not time out at 5 Hz', async () => {
  const { accelerometer, onTimeout } = startWatching();

  await accelerometer.play({ rateHz: 5, durationMs: 5000 });

  expect(onTimeout).not.toHaveBeenCalled();
});

it('does not time out after unsubscribing', () => {
  const { onTimeout, unsubscribe } = startWatching();

  unsubscribe();
  jest.advanceTimersByTime(10_000);

  expect(onTimeout).not.toHaveBeenCalled();
});

it.each([NaN, Infinity])('drops samples that contain %d', async (value) => {
  const { accelerometer, onSample } = startWatching();

  await accelerometer.play({ gravity: [value, 0, 1] });

  expect(onSample).not.toHaveBeenCalled();
});

it('drops a sample that is not newer than the previous one', () => {
  const subscribe = (listener) =>
    [20, 20, 10, 30].forEach((timestampMs) => listener({ gravity: [0, 0, 1], timestampMs }));

  const { onSample } = startWatching({ subscribe });

  expect(onSample.mock.calls.map(([sample]) => sample.timestampMs)).toEqual([20, 30]);
});
