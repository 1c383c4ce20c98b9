import { Accelerometer as NativeAccelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { deviceAccelerometer } from './deviceAccelerometer';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

function deliverMeasurement(platform, [x, y, z], timestamp = 0) {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  deviceAccelerometer.subscribe(listener);
  jest.mocked(NativeAccelerometer.addListener).mock.lastCall[0]({ x, y, z, timestamp });
  return listener.mock.lastCall[0];
}

describe.each([
  { pose: 'flat, screen up', ios: [0, 0, -1], android: [0, 0, 1], expected: [0, 0, 1] },
  { pose: 'flat, screen down', ios: [0, 0, 1], android: [0, 0, -1], expected: [0, 0, -1] },
  { pose: 'upright', ios: [0, -1, 0], android: [0, 1, 0], expected: [0, 1, 0] },
  { pose: 'top edge raised', ios: [0, -0.6, -0.8], android: [0, 0.6, 0.8], expected: [0, 0.6, 0.8] },
  { pose: 'right edge raised', ios: [-0.6, 0, -0.8], android: [0.6, 0, 0.8], expected: [-0.6, 0, 0.8] },
])('$pose', ({ expected, ...measurements }) => {
  it.each(['ios', 'android'])('gives gravity in the screen frame on %s', (platform) => {
    const { gravity } = deliverMeasurement(platform, measurements[platform]);

    expect(gravity).toEqual(expected.map((component) => expect.closeTo(component)));
  });
});

it('converts the timestamp from seconds to milliseconds', () => {
  expect(deliverMeasurement('ios', [0, 0, -1], 81_234.5).timestampMs).toBe(81_234_500);
});

it('requests one sample per frame, as an integer because Android takes an Int', () => {
  deliverMeasurement('android', [0, 0, 1]);

  expect(NativeAccelerometer.setUpdateInterval).toHaveBeenLastCalledWith(16);
});

it('removes the native listener on unsubscribe, which stops the sensor', () => {
  const remove = jest.fn();
  jest.mocked(NativeAccelerometer.addListener).mockReturnValue({ remove });

  deviceAccelerometer.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
