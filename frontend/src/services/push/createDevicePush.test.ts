import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDevicePush } from './createDevicePush';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const native = jest.mocked(Notifications);
const REMINDER = {
  id: 'reminder-1',
  channel: 'reminders',
  title: 'Title',
  body: 'Body',
  gameId: 'game-1',
  fireAtMs: 5000,
};

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

async function createRegisteredPush() {
  const push = createDevicePush();
  await push.register('token-1');
  return push;
}

afterEach(() => jest.clearAllMocks());

it.each([
  ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  ['iOS after a refusal', { status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  ['Android 13 with notifications off', { status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  ['Android 12 with notifications off', { status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  ['any system once allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('reads the permission of %s', async (_, response, expected) => {
  native.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDevicePush().getPermission()).toBe(expected);
});

it.each([
  { os: 'android', expected: ['Game reminders', 'Invitations', 'News about your games'] },
  { os: 'ios', expected: [] },
])('creates $expected.length channels on $os', async ({ os, expected }) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createRegisteredPush();

  expect(native.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name)).toEqual(expected);
});

it('displays notifications while the app is in the foreground', async () => {
  await createRegisteredPush();

  const [{ handleNotification }] = native.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

it('schedules a reminder under its id, date and channel', async () => {
  const push = await createRegisteredPush();

  await push.schedule(REMINDER);

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { gameId: 'game-1' } },
    trigger: { type: 'date', date: 5000, channelId: 'reminders' },
  });
});

it('shows an alert at once on its channel', async () => {
  const push = await createRegisteredPush();

  await push.show({ ...REMINDER, channel: 'updates' });

  expect(native.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({ channelId: 'updates' });
});

it('cancels only the reminders that are not listed', async () => {
  native.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'kept' },
    { identifier: 'outdated' },
  ]);

  await createDevicePush().cancelAllExcept(['kept']);

  expect(native.cancelScheduledNotificationAsync.mock.calls).toEqual([['outdated']]);
});

it('removes scheduled and displayed notifications at unregister', async () => {
  await createDevicePush().unregister();

  expect(native.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('schedules nothing after unregister', async () => {
  const push = await createRegisteredPush();

  void push.unregister();
  await push.schedule(REMINDER);

  expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('continues after a native failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const push = await createRegisteredPush();
  native.scheduleNotificationAsync.mockRejectedValueOnce(new Error('time interval must be greater than 0'));

  await Promise.all([push.schedule(REMINDER), push.schedule({ ...REMINDER, id: 'reminder-2' })]);

  expect(native.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it.each([
  { data: { gameId: 'game-1' }, gameId: 'game-1' },
  { data: undefined, gameId: null },
])('reports a tap with data=$data', ({ data, gameId }) => {
  const handler = jest.fn();
  createDevicePush().onReceive(handler);

  native.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse(data));

  expect(handler.mock.calls).toEqual([[{ type: 'opened', gameId }]]);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  native.getLastNotificationResponse.mockReturnValue(createResponse({ gameId: 'game-1' }));
  native.clearLastNotificationResponse.mockImplementation(() =>
    native.getLastNotificationResponse.mockReturnValue(null),
  );
  const handler = jest.fn();
  const push = createDevicePush();

  push.onReceive(handler);
  push.onReceive(handler);

  expect(handler.mock.calls).toEqual([[{ type: 'opened', gameId: 'game-1' }]]);
});
