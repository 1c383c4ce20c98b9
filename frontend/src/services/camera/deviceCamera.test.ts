import { Camera as NativeCamera } from 'expo-camera';
import { openSettings } from 'expo-linking';

import { deviceCamera } from './deviceCamera';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

describe.each([
  { situation: 'never asked', status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { situation: 'allowed', status: 'granted', canAskAgain: true, expected: 'granted' },
  { situation: 'refused once on Android', status: 'denied', canAskAgain: true, expected: 'denied' },
  {
    situation: 'refused on iOS, or twice on Android',
    status: 'denied',
    canAskAgain: false,
    expected: 'blocked',
  },
])('$situation', ({ status, canAskAgain, expected }) => {
  it(`reads as ${expected}`, async () => {
    jest.mocked(NativeCamera.getCameraPermissionsAsync).mockResolvedValue({ status, canAskAgain });

    expect(await deviceCamera.getPermission()).toBe(expected);
  });

  it(`answers a request with ${expected}`, async () => {
    jest.mocked(NativeCamera.requestCameraPermissionsAsync).mockResolvedValue({ status, canAskAgain });

    expect(await deviceCamera.requestPermission()).toBe(expected);
  });
});

it('opens the system settings', async () => {
  await deviceCamera.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
