import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { LevelDots } from '@/components/LevelDots';
import { Text } from '@/components/Text';

interface ParticipantRowProps extends PropsWithChildren {
  participant: Schemas['Participant'];
  isViewer: boolean;
  /** Moves the level under the name, to leave room for the trailing control. */
  isEditable: boolean;
}

/** `children` is the row's trailing control. */
export function ParticipantRow({
  participant,
  isViewer,
  isEditable,
  children,
}: ParticipantRowProps): ReactElement {
  const { t } = useTranslation();
  const name = participant.name ?? t('common.formerPlayer');
  return (
    <View testID="participant" className="min-h-14 flex-row items-center gap-1">
      <View accessible className="flex-1 flex-row items-center gap-3 py-2">
        <Avatar name={name} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="bodyStrong" className="shrink">
              {name}
            </Text>
            {isViewer && <Badge tone="success" label={t('games.detail.you')} />}
            {participant.isOrganizer && <Badge label={t('games.detail.organizer')} />}
            {participant.isGuest && <Badge label={t('games.detail.guest')} />}
            {participant.status === 'invited' && <Badge tone="warning" label={t('games.detail.invited')} />}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            {isEditable && <LevelDots level={participant.level} />}
            <Text variant="caption" color="textMuted">
              {t(`common.roles.${participant.role}`)}
            </Text>
          </View>
        </View>
        {!isEditable && <LevelDots level={participant.level} />}
      </View>
      {children}
    </View>
  );
}
