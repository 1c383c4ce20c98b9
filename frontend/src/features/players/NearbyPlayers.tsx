import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PLAYER_SEARCH_RADIUS_KM, usePlayerSearch, type PlayerFilters } from '@/api/players';
import type { Player } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useSession } from '@/context/SessionContext';
import { AreaButton } from '@/features/location/AreaButton';
import { NoAreaState } from '@/features/location/NoAreaState';
import { useSearchArea } from '@/features/location/useSearchArea';
import { ReferralCard } from '@/features/profile/ReferralCard';

import { PlayerFilterBar } from './PlayerFilterBar';
import { PlayerList } from './PlayerList';

export function NearbyPlayers({
  renderAction,
}: {
  renderAction?: (player: Player) => ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  const { center, isLoading } = useSearchArea();
  const [filters, setFilters] = useState<PlayerFilters>({});
  const query = usePlayerSearch(center, filters);

  if (!center && !isLoading) {
    return (
      <ScrollView contentContainerClassName="grow px-4 pb-8">
        <NoAreaState title={t('players.signedOutTitle')} />
      </ScrollView>
    );
  }

  const emptyState =
    filters.level || filters.role ? (
      <EmptyState title={t('players.noPlayersTitle')} message={t('players.noMatchMessage')}>
        <Button label={t('players.clearFilters')} onPress={() => setFilters({})} />
      </EmptyState>
    ) : (
      <EmptyState
        title={t('players.noPlayersTitle')}
        message={t('players.noPlayersMessage', { radiusKm: PLAYER_SEARCH_RADIUS_KM })}
      >
        {profile && <ReferralCard profile={profile} />}
      </EmptyState>
    );

  return (
    <>
      <View className="flex-row px-4">
        <AreaButton />
      </View>
      <PlayerFilterBar filters={filters} onChange={setFilters} />
      <PlayerList query={query} emptyState={emptyState} renderAction={renderAction} />
    </>
  );
}
