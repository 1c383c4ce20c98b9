import { AppState } from 'react-native';

import { createFakeLocation, MARSEILLE } from '@test/fakeLocation';

import { createPositionStore, FIRST_FIX_TIMEOUT_MS } from './positionStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startStore(options = {}) {
  const location = createFakeLocation(options);
  const store = createPositionStore(location);
  const unsubscribe = store.subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  return { location, store, unsubscribe };
}

it('does not prompt on subscription', async () => {
  const { location, store } = await startStore({ permission: 'undetermined' });

  expect(location.requestPermission).not.toHaveBeenCalled();
  expect(store.getState()).toEqual({ status: 'undetermined', position: null });
});

it('starts the watch once the prompt is accepted', async () => {
  const { store } = await startStore({ permission: 'undetermined' });

  await store.requestPermission();

  expect(store.getState()).toEqual({ status: 'available', position: MARSEILLE });
});

it('opens the settings when the permission is blocked', async () => {
  const { location, store } = await startStore({ permission: 'blocked' });

  await store.requestPermission();

  expect(location.openSettings).toHaveBeenCalled();
});

it('follows the position', async () => {
  const { location, store } = await startStore();

  location.moveTo({ lat: 44, lng: 5 });

  expect(store.getState().position).toEqual({ lat: 44, lng: 5 });
});

it('shares one watch between subscribers', async () => {
  const { location, store } = await startStore();

  store.subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  expect(location.watchPosition).toHaveBeenCalledTimes(1);
});

it('stops the watch after the last subscriber leaves', async () => {
  const { location, unsubscribe } = await startStore();

  unsubscribe();

  expect(location.getWatcherCount()).toBe(0);
});

it('becomes unavailable when no fix arrives before the timeout', async () => {
  const { store } = await startStore({ position: null });

  await jest.advanceTimersByTimeAsync(FIRST_FIX_TIMEOUT_MS);

  expect(store.getState().status).toBe('unavailable');
});

it('discards the position when the permission was revoked in the background', async () => {
  const { location, store } = await startStore();
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  location.getPermission.mockResolvedValue('blocked');

  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState()).toEqual({ status: 'blocked', position: null });
});
