import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';
import { MINUTE_MS } from '@/constants/time';
import { createStartDescriber } from '@/features/schedule/describeStart';
import { formatLocalDate } from '@/features/schedule/formatWallClock';
import { getLocalDate } from '@/features/schedule/wallClock';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

export interface TextContext {
  t: TFunction;
  locale: string;
  /** When the text is read, which decides "Today" and "Tomorrow". */
  nowMs: number;
}

export function describeGame(game: Schemas['GameCore'], context: TextContext): string {
  return `${createStartDescriber(context)(game).full} · ${game.field.name}`;
}

function describeRecap({ playerCount, results }: Schemas['Recap'], t: TFunction): string[] {
  const joinNames = ({ playerNames }: Schemas['RecapTeam']): string =>
    playerNames.map((name) => name ?? t('common.formerPlayer')).join(', ');
  return [
    t('games.playerCount', { count: playerCount }),
    ...results.map(({ winner, loser }) =>
      t('notifications.recapResult', {
        count: winner.playerNames.length,
        winners: joinNames(winner),
        losers: joinNames(loser),
        score: `${winner.score}–${loser.score}`,
      }),
    ),
  ];
}

export function describeNotification(
  { kind, actorName, game, recap }: Schemas['Notification'],
  context: TextContext,
): { title: string; details: string[] } {
  const { t } = context;
  return {
    title: t(`notifications.titles.${kind}`, { name: actorName ?? t('notifications.someone') }),
    details: [...(game ? [describeGame(game, context)] : []), ...(recap ? describeRecap(recap, t) : [])],
  };
}

export function describeDuration(minuteCount: number, t: TFunction): string {
  return minuteCount % MINUTES_PER_HOUR === 0
    ? t('notifications.hours', { count: minuteCount / MINUTES_PER_HOUR })
    : t('notifications.minutes', { count: minuteCount });
}

export function describeAge(createdAt: string, { t, locale, nowMs }: TextContext): string {
  const minuteCount = Math.floor((nowMs - Date.parse(createdAt)) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (minuteCount < 1) return t('notifications.now');
  if (hourCount < 1) return t('notifications.minutes', { count: minuteCount });
  if (hourCount < HOURS_PER_DAY) return t('notifications.hours', { count: hourCount });
  return formatLocalDate(getLocalDate(new Date(createdAt)), 'dayAndMonth', locale);
}
