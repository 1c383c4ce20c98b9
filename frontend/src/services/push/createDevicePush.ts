import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import {
  PUSH_CHANNELS,
  type PushAlert,
  type PushEvent,
  type PushPermission,
  type PushService,
} from './PushService';

const alertDataSchema = z.object({ gameId: z.string().nullable() }).catch({ gameId: null });

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android 13 reports `denied` before the first prompt, so only `canAskAgain` identifies a final refusal.
// Earlier versions have no prompt, and report canAskAgain=false while notifications are turned off.
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

function createEvent(type: PushEvent['type'], { request }: Notifications.Notification): PushEvent {
  return { type, ...alertDataSchema.parse(request.content.data) };
}

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channel of PUSH_CHANNELS) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: t(`notifications.channels.${channel}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export function createDevicePush(): PushService {
  let sessionToken: string | null = null;
  let lastTask = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask
      .then(task)
      .catch((error: unknown) => console.warn('Skipped a notification task', error));
    return lastTask;
  }

  function enqueueAlert(
    { id, title, body, gameId }: PushAlert,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    return enqueueTask(async () => {
      if (sessionToken === null) return;
      const content = { title, body, sound: true, data: { gameId } };
      await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
    });
  }

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only after `register` has created a channel.
      await lastTask;
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    openSettings: () => Linking.openSettings(),

    register: (token) =>
      enqueueTask(async () => {
        sessionToken = token;
        Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
        await createChannels();
      }),

    unregister: () =>
      enqueueTask(async () => {
        sessionToken = null;
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
        Notifications.clearLastNotificationResponse();
      }),

    // On iOS, a trigger with only a channel becomes null, which also means "now".
    show: (alert) => enqueueAlert(alert, { channelId: alert.channel }),

    schedule: (reminder) =>
      enqueueAlert(reminder, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.fireAtMs,
        channelId: reminder.channel,
      }),

    cancelAllExcept: (reminderIds) =>
      enqueueTask(async () => {
        for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
          if (!reminderIds.includes(identifier))
            await Notifications.cancelScheduledNotificationAsync(identifier);
        }
      }),

    onReceive(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // The native module keeps the last tap, which a later subscriber would take for a new one.
        Notifications.clearLastNotificationResponse();
        handler(createEvent('opened', notification));
      }
      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          handler(createEvent('delivered', notification)),
        ),
        Notifications.addNotificationResponseReceivedListener(handleResponse),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
