import { Accelerometer as NativeAccelerometer, type AccelerometerMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Accelerometer, AccelerometerSample } from './Accelerometer';

const UPDATE_INTERVAL_MS = 16;

/**
 * Both platforms use x right, y toward the top edge and z out of the screen, in g, with timestamps in
 * seconds. iOS reports gravity; Android reports the opposite vector, the force that supports the phone.
 */
function normalizeMeasurement({ x, y, z, timestamp }: AccelerometerMeasurement): AccelerometerSample {
  return { gravity: Platform.OS === 'ios' ? [x, -y, -z] : [-x, y, z], timestampMs: timestamp * 1000 };
}

export const deviceAccelerometer: Accelerometer = {
  subscribe(listener) {
    NativeAccelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = NativeAccelerometer.addListener((measurement) =>
      listener(normalizeMeasurement(measurement)),
    );
    return () => subscription.remove();
  },
};
