import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useReservedGames } from '@/api/reservedGames';
import type { Schemas } from '@/api/types';
import { useServices } from '@/context/ServicesContext';

import { buildReminders } from './alerts';
import { usePushPermission } from './usePushPermission';

const PROMPT_SHOWN_KEY = 'pitchoun.pushPromptShown.v1';

// Android allows a second prompt after a refusal, so the system's state does not tell whether it was shown.
async function requestPermissionOnce(requestPermission: () => Promise<void>): Promise<void> {
  if (await AsyncStorage.getItem(PROMPT_SHOWN_KEY)) return;
  await AsyncStorage.setItem(PROMPT_SHOWN_KEY, 'true');
  await requestPermission();
}

/** Keeps one scheduled reminder per reserved game, and asks for the permission at the first such game. */
export function useReminders({ reminders, reminderLeadMin }: Schemas['NotificationPreferences']): void {
  const { t, i18n } = useTranslation();
  const { push } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const games = useReservedGames();
  const hasGames = Boolean(games?.length);
  const locale = i18n.language;

  useEffect(() => {
    if (hasGames && permission === 'requestable') void requestPermissionOnce(requestPermission);
  }, [hasGames, permission, requestPermission]);

  useEffect(() => {
    // Until the games have loaded, the reminders of the previous run stay in place.
    if (reminders && !games) return;
    const nowMs = Date.now();
    const expectedReminders = buildReminders(
      games ?? [],
      { reminders, reminderLeadMin },
      { t, locale, nowMs },
    );
    // A due reminder is neither cancelled nor scheduled again: Android may still be about to deliver it.
    void push.cancelAllExcept(expectedReminders.map(({ id }) => id));
    if (permission !== 'granted') return;
    for (const reminder of expectedReminders) if (reminder.fireAtMs > nowMs) void push.schedule(reminder);
  }, [games, reminders, reminderLeadMin, permission, push, t, locale]);
}
