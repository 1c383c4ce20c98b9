import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { INBOX_QUERY_KEY, useInbox } from '@/api/inbox';
import { useSocketEvent } from '@/api/socket';
import type { Schemas } from '@/api/types';
import { navigationRef } from '@/context/navigationRef';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';

import { buildAlert } from './alerts';
import { useReminders } from './useReminders';

/** Connects the session to the phone's notifications. Mount it once the navigator is ready. */
export function NotificationSync(): ReactElement | null {
  const { push } = useServices();
  const { token, profile } = useSession();

  // A layout effect runs before the child's effects, which schedule reminders.
  useLayoutEffect(() => void (token ? push.register(token) : push.unregister()), [push, token]);

  return profile && <SessionNotifications preferences={profile.notificationPreferences} />;
}

function SessionNotifications({ preferences }: { preferences: Schemas['NotificationPreferences'] }): null {
  const { t, i18n } = useTranslation();
  const { push } = useServices();
  const queryClient = useQueryClient();
  const invitations = useInbox().data?.invitations;
  const refetchInbox = (): void => void queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });

  function handleGameEvent({ game }: Schemas['GameEvent']): void {
    if (invitations?.some((invitation) => invitation.game.id === game.id)) refetchInbox();
  }

  useReminders(preferences);
  useSocketEvent('invitation.new', refetchInbox);
  useSocketEvent('friendship.changed', refetchInbox);
  useSocketEvent('game.updated', handleGameEvent);
  useSocketEvent('spots.changed', handleGameEvent);
  // The server sends this event only when the notification's toggle is on.
  useSocketEvent('notification.new', ({ notification }) => {
    refetchInbox();
    const alert = buildAlert(notification, { t, locale: i18n.language, nowMs: Date.now() });
    if (alert) void push.show(alert);
  });

  useEffect(
    () =>
      push.onReceive(({ type, gameId }) => {
        if (type !== 'opened') return;
        if (gameId) navigationRef.navigate('GameDetail', { gameId });
        else navigationRef.navigate('Inbox');
      }),
    [push],
  );

  return null;
}
