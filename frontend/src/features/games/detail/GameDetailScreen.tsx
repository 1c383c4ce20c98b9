import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGame } from '@/api/games';
import type { Schemas } from '@/api/types';
import { useIsOffline } from '@/api/useIsOffline';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { OfflineBanner } from '@/components/OfflineBanner';
import { GameMatchesSection } from '@/features/matches/game/GameMatchesSection';
import { OpenMatchButton } from '@/features/matches/game/OpenMatchButton';
import { GamePhotosSection } from '@/features/photos/GamePhotosSection';
import { useDescribeStart } from '@/features/schedule/useDescribeStart';
import { useNowMs } from '@/hooks/useNowMs';

import { getGameStatus, getReservedCount } from '../gameStatus';
import { useReserve } from '../useReserve';
import { CancelReservationSheet } from './confirmSheets';
import { FieldCard } from './FieldCard';
import { InviteActions, OrganizerActions, TopBarActions } from './GameActions';
import { GameFallback, isGameMissing } from './GameFallback';
import { GameTitle } from './GameTitle';
import { HeroLayout } from './HeroLayout';
import { PlayersSection } from './PlayersSection';
import { useShareGame } from './useShareGame';

export function GameDetailScreen({
  route,
}: StaticScreenProps<{ gameId: string; inviteToken?: string }>): ReactElement {
  const { gameId, inviteToken } = route.params;
  const query = useGame(gameId, inviteToken);
  const { reserve, pendingGameIds } = useReserve();

  if (!query.data || isGameMissing(query)) return <GameFallback query={query} />;
  return (
    <GameDetail
      key={gameId}
      game={query.data}
      inviteToken={inviteToken}
      isReserving={pendingGameIds.includes(gameId)}
      onReserve={() => reserve({ gameId, inviteToken })}
    />
  );
}

interface GameDetailProps {
  game: Schemas['GameDetail'];
  inviteToken: string | undefined;
  isReserving: boolean;
  onReserve: () => void;
}

function GameDetail({ game, inviteToken, isReserving, onReserve }: GameDetailProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const title = useDescribeStart()(game).full;
  const status = getGameStatus(game, useNowMs());
  const shareGame = useShareGame(game);
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const { permissions, viewerRelation } = game;
  const isUpcoming = status === 'open' || status === 'full';

  function renderFooter(): ReactElement | null {
    // An organizer who is still alone has no teams to draw.
    if (permissions.canScore && shareGame && status === 'open' && getReservedCount(game) === 1) {
      return <Button icon="send" label={t('games.detail.sendInvite')} onPress={shareGame} />;
    }
    if (permissions.canScore) return <OpenMatchButton game={game} />;
    if (permissions.canCancelReservation && status !== 'expired') {
      return (
        <Button
          variant="secondary"
          label={t('games.reserve.cancel')}
          isDisabled={isOffline}
          onPress={() => setIsLeaveSheetOpen(true)}
        />
      );
    }
    if (!isUpcoming) return null;
    return (
      <Button
        label={t(status === 'full' ? 'games.statuses.full' : 'games.reserve.longAction')}
        isDisabled={!permissions.canReserve || isOffline}
        isLoading={isReserving}
        onPress={onReserve}
      />
    );
  }

  return (
    <HeroLayout
      title={title}
      actions={<TopBarActions game={game} onShare={shareGame} />}
      footer={renderFooter()}
    >
      <GameTitle game={game} title={title} status={status} />
      <OfflineBanner />
      {status === 'cancelled' && (
        <Banner tone="danger" icon="calendar-x" message={t('games.detail.cancelledNotice')} />
      )}
      {viewerRelation === 'invited' && status === 'open' && (
        <Banner tone="success" icon="mail" message={t('games.detail.invitedNotice')} />
      )}
      <GameMatchesSection game={game} inviteToken={inviteToken} />
      <FieldCard field={game.field} />
      <PlayersSection game={game} isUpcoming={isUpcoming} />
      {isUpcoming && <InviteActions game={game} onShare={shareGame} />}
      <GamePhotosSection game={game} />
      {viewerRelation === 'organizer' && <OrganizerActions game={game} />}
      {isLeaveSheetOpen && (
        <CancelReservationSheet
          gameId={game.id}
          inviteToken={inviteToken}
          onClose={() => setIsLeaveSheetOpen(false)}
        />
      )}
    </HeroLayout>
  );
}
