import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TONES, type Tone } from '@/components/tones';
import { useNowMs } from '@/hooks/useNowMs';

import { describeAge, describeNotification } from './describeNotification';

const APPEARANCES: Record<Schemas['NotificationKind'], { icon: IconName; tone: Tone }> = {
  reminder: { icon: 'alarm-clock', tone: 'neutral' },
  invitation: { icon: 'mail', tone: 'primary' },
  game_changed: { icon: 'calendar-clock', tone: 'warning' },
  game_cancelled: { icon: 'calendar-x', tone: 'danger' },
  removed_from_game: { icon: 'user-round-x', tone: 'danger' },
  player_joined: { icon: 'user-round-plus', tone: 'success' },
  player_left: { icon: 'user-round-minus', tone: 'warning' },
  recap: { icon: 'trophy', tone: 'primary' },
  friend_request: { icon: 'handshake', tone: 'neutral' },
  friend_accepted: { icon: 'handshake', tone: 'success' },
};

const ROW_CLASS = 'flex-row gap-3 py-3';

interface NotificationRowProps {
  notification: Schemas['Notification'];
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: NotificationRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const context = { t, locale: i18n.language, nowMs: useNowMs() };
  const { title, details } = describeNotification(notification, context);
  const age = describeAge(notification.createdAt, context);
  const { kind, game, actorId } = notification;
  const { icon, tone } = APPEARANCES[kind];

  const content = (
    <>
      <View className={clsx('size-10 items-center justify-center rounded-full', TONES[tone].className)}>
        <Icon name={icon} color={TONES[tone].color} />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        {details.map((detail, index) => (
          <Text key={index} variant="caption" color="textMuted">
            {detail}
          </Text>
        ))}
      </View>
      <View className="items-end gap-1.5 pt-0.5">
        <Text variant="caption" color="textMuted">
          {age}
        </Text>
        {isNew && <View className="size-2.5 rounded-full bg-team-b" />}
      </View>
    </>
  );

  const label = [...(isNew ? [t('notifications.new')] : []), title, ...details, age].join(', ');
  const playerId = kind === 'friend_accepted' ? actorId : null;
  const openGame = game && (() => navigation.navigate('GameDetail', { gameId: game.id }));
  const openTarget = playerId ? () => navigation.navigate('Player', { playerId }) : openGame;

  return openTarget ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={openTarget}
      className={`${ROW_CLASS} active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={label} className={ROW_CLASS}>
      {content}
    </View>
  );
}
