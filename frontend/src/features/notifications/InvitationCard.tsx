import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAnswerInvitation } from '@/api/inbox';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LevelDots } from '@/components/LevelDots';
import { Text } from '@/components/Text';
import { useToast } from '@/context/ToastContext';
import { DateTile } from '@/features/schedule/DateTile';
import { useDescribeStart } from '@/features/schedule/useDescribeStart';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { AnswerButtons } from './AnswerButtons';

export function InvitationCard({ invitation }: { invitation: Schemas['Invitation'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isNarrow = useIsNarrowFrame();
  const mutation = useAnswerInvitation(invitation.id);
  const { game } = invitation;
  const start = useDescribeStart()(game);
  const name = invitation.senderName ?? t('notifications.someone');
  const title = t('notifications.titles.invitation', { name });
  const isFull = game.spotsLeft === 0;
  const spotsLabel = t('games.spotsLeft', { count: game.spotsLeft });
  const openGame = (): void => navigation.navigate('GameDetail', { gameId: game.id });

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-2">
        <Avatar name={name} size={28} />
        <Text variant="bodyStrong" className="flex-1">
          {title}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label={`${game.field.name}, ${start.full}, ${spotsLabel}`}
        onPress={openGame}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <DateTile start={start} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" numberOfLines={3}>
            {game.field.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <LevelDots level={game.level} />
            <Text variant="captionStrong" color={isFull ? 'textMuted' : 'success'}>
              {spotsLabel}
            </Text>
          </View>
        </View>
        {!isNarrow && <Icon name="chevron-right" color="textMuted" />}
      </Pressable>
      <AnswerButtons
        subject={game.field.name}
        mutation={mutation}
        refusalLabel={isFull ? t('notifications.full') : undefined}
        onAccepted={() =>
          showToast({
            message: t('notifications.invitationAccepted'),
            action: { label: t('notifications.seeGame'), onPress: openGame },
          })
        }
      />
    </Card>
  );
}
