import AsyncStorage from '@react-native-async-storage/async-storage';

import { createProfile } from '@test/factories';

import { loadSession, saveSession, SESSION_KEY } from './sessionStorage';

it('loads the saved session', async () => {
  const session = { token: 'token-1', profile: createProfile() };

  await saveSession(session);

  expect(await loadSession()).toEqual(session);
});

it.each(['{"version":', '{"version":1,"session":{"token":"token-1"}}'])(
  'starts signed out from %s',
  async (text) => {
    jest.spyOn(console, 'warn').mockImplementation();
    await AsyncStorage.setItem(SESSION_KEY, text);

    expect(await loadSession()).toBeNull();
  },
);
