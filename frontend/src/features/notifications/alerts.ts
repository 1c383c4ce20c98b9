import type { Schemas } from '@/api/types';
import { MINUTE_MS } from '@/constants/time';
import type { PushAlert, Reminder } from '@/services/push/PushService';

import { describeGame, describeNotification, type TextContext } from './describeNotification';

const WAITING_STATES: Schemas['GameState'][] = ['open', 'full'];

/** One reminder for each game that has yet to start. Its `fireAtMs` may be in the past. */
export function buildReminders(
  games: Schemas['GameCore'][],
  { reminders, reminderLeadMin }: Pick<Schemas['NotificationPreferences'], 'reminders' | 'reminderLeadMin'>,
  context: TextContext,
): Reminder[] {
  if (!reminders) return [];
  return games
    .filter(({ state, startsAt }) => WAITING_STATES.includes(state) && Date.parse(startsAt) > context.nowMs)
    .map((game) => {
      const fireAtMs = Date.parse(game.startsAt) - reminderLeadMin * MINUTE_MS;
      return {
        id: `${game.id}@${fireAtMs}`,
        channel: 'reminders',
        title: context.t('notifications.reminderAlert'),
        body: describeGame(game, { ...context, nowMs: fireAtMs }),
        gameId: game.id,
        fireAtMs,
      };
    });
}

/** Returns null for a reminder, whose only alert is the scheduled one. */
export function buildAlert(notification: Schemas['Notification'], context: TextContext): PushAlert | null {
  const { id, kind, game } = notification;
  if (kind === 'reminder') return null;
  const { title, details } = describeNotification(notification, context);
  const isAnsweredInInbox = kind === 'invitation' || kind === 'friend_request';
  return {
    id,
    channel: isAnsweredInInbox ? 'invitations' : 'updates',
    title,
    body: details.join('\n'),
    gameId: game?.id ?? null,
  };
}
