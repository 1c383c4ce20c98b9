import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';

import { AvatarStack } from '../card/AvatarStack';
import { getReservedCount, getSpotsColor } from '../gameStatus';
import { RemoveParticipantSheet } from './confirmSheets';
import { GuestSheet } from './GuestSheet';
import { ParticipantRow } from './ParticipantRow';

type Participant = Schemas['Participant'];

type OpenSheet = { name: 'guest'; guest?: Participant } | { name: 'remove'; participant: Participant };

interface PlayersSectionProps {
  game: Schemas['GameDetail'];
  isUpcoming: boolean;
}

export function PlayersSection({ game, isUpcoming }: PlayersSectionProps): ReactElement {
  const { t } = useTranslation();
  const { profile, requireSignIn } = useSession();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { permissions, spotsLeft, maxPlayers } = game;
  const playerCount = getReservedCount(game);

  function renderControl(participant: Participant): ReactElement | null {
    const name = participant.name ?? t('common.formerPlayer');
    if (participant.isOrganizer) return null;
    return participant.isGuest ? (
      <IconButton
        variant="plain"
        icon="pencil"
        accessibilityLabel={t('games.guest.editAction', { name })}
        onPress={() => setSheet({ name: 'guest', guest: participant })}
      />
    ) : (
      <IconButton
        variant="plain"
        icon="user-round-minus"
        accessibilityLabel={t('games.detail.removeAction', { name })}
        onPress={() => setSheet({ name: 'remove', participant })}
      />
    );
  }

  return (
    <Section
      title={t('games.detail.players')}
      trailing={
        <Text
          variant="bodyStrong"
          color={isUpcoming ? getSpotsColor(spotsLeft) : 'textMuted'}
          aria-live="polite"
        >
          {isUpcoming
            ? t('games.detail.spotsLeftOf', { count: spotsLeft, maxPlayers })
            : t('games.playerCount', { count: playerCount })}
        </Text>
      }
    >
      <ListCard>
        {!profile && game.organizer && (
          <ListRow
            leading={<Avatar name={game.organizer.displayName} />}
            title={t('games.detail.organizedBy', { name: game.organizer.displayName })}
          />
        )}
        {!profile && (
          <ListRow
            leading={<AvatarStack playerCount={playerCount} names={[]} />}
            title={t('games.playerCount', { count: playerCount })}
            subtitle={t('games.detail.signInToSee')}
            onPress={() => requireSignIn()}
          />
        )}
        {[...game.participants, ...game.invitees].map((participant) => (
          <ParticipantRow
            key={participant.id}
            participant={participant}
            isEditable={permissions.canEdit}
            isViewer={participant.profileId === profile?.id}
          >
            {permissions.canEdit && renderControl(participant)}
          </ParticipantRow>
        ))}
        {permissions.canAddGuest && (
          <ListRow
            leading={<FreeSpot />}
            title={t('games.guest.add')}
            subtitle={t('games.guest.addHint')}
            onPress={() => setSheet({ name: 'guest' })}
          />
        )}
        {permissions.canReserve && isUpcoming && (
          <ListRow leading={<FreeSpot />} title={t('games.detail.freeSpot')} titleColor="textMuted" />
        )}
      </ListCard>
      {sheet?.name === 'guest' && (
        <GuestSheet
          game={game}
          guest={sheet.guest}
          onRemove={(participant) => setSheet({ name: 'remove', participant })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.name === 'remove' && (
        <RemoveParticipantSheet
          gameId={game.id}
          participant={sheet.participant}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}

function FreeSpot(): ReactElement {
  return (
    <View className="size-9 items-center justify-center rounded-full border-2 border-dashed border-primary-border">
      <Icon name="plus" size={18} color="textMuted" />
    </View>
  );
}
