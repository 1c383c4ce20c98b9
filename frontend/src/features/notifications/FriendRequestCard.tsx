import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnswerFriendRequest } from '@/api/inbox';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useToast } from '@/context/ToastContext';

import { AnswerButtons } from './AnswerButtons';

export function FriendRequestCard({ player }: { player: Schemas['Player'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const mutation = useAnswerFriendRequest(player.id);
  const name = player.displayName;
  return (
    <Card className="gap-1 px-3.5 pb-3.5 pt-1.5">
      <ListRow
        leading={<Avatar name={name} size={44} />}
        title={name}
        subtitle={`${t(`common.levels.${player.level}`)} · ${t(`common.roles.${player.role}`)}`}
        onPress={() => navigation.navigate('Player', { playerId: player.id })}
      />
      <AnswerButtons
        subject={name}
        mutation={mutation}
        onAccepted={() => showToast({ message: t('notifications.titles.friend_accepted', { name }) })}
      />
    </Card>
  );
}
