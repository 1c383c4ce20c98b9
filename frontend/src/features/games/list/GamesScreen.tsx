import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useIsOffline } from '@/api/useIsOffline';
import type { ViewMode } from '@/components/ListMapToggle';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/SkeletonList';
import { NoAreaState } from '@/features/location/NoAreaState';
import { useSearchArea } from '@/features/location/useSearchArea';
import { computeDistanceKm } from '@/utils/distance';

import { GameCard } from '../card/GameCard';
import { PagedList } from '../PagedList';
import { useReserve } from '../useReserve';
import { EmptyResults } from './EmptyResults';
import { FilterBar } from './FilterBar';
import { createSearch, DEFAULT_FILTERS } from './filters';
import { GameMap } from './GameMap';
import { GamesHeader } from './GamesHeader';
import { OrganizePrompt } from './OrganizePrompt';
import { useGameResults } from './useGameResults';
import { useLiveSearchUpdates } from './useLiveSearchUpdates';

export function GamesScreen(): ReactElement {
  const { center, origin, position, isLoading } = useSearchArea();
  const isOffline = useIsOffline();
  const { reserve, pendingGameIds } = useReserve();
  const [view, setView] = useState<ViewMode>('list');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [selectedGameId, setSelectedGameId] = useState<string | null>(null);

  const search = useMemo(() => center && createSearch(center, filters), [center, filters]);
  const results = useGameResults(search);
  useLiveSearchUpdates(search);

  function changeView(nextView: ViewMode): void {
    setSelectedGameId(results.games?.[0]?.id ?? null);
    setView(nextView);
  }

  const header = <GamesHeader view={view} onChangeView={changeView} />;
  if (!center || !origin) {
    return <Screen header={header}>{isLoading ? <SkeletonList rowCount={4} /> : <NoAreaState />}</Screen>;
  }

  const renderGame = (game: Schemas['GameSummary']): ReactElement => (
    <GameCard
      game={game}
      distanceKm={computeDistanceKm(origin, game.field)}
      isOffline={isOffline}
      isReserving={pendingGameIds.includes(game.id)}
      onReserve={reserve}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <FilterBar center={center} filters={filters} onChange={setFilters} />
      {isOffline && results.games && (
        <View className="px-4 pb-3">
          <OfflineBanner />
        </View>
      )}
      {view === 'list' ? (
        <PagedList
          // A change of filter returns to the top.
          key={JSON.stringify(filters)}
          query={results.query}
          items={results.games}
          renderItem={renderGame}
          emptyState={<EmptyResults origin={origin} filters={filters} onChangeFilters={setFilters} />}
          footer={<OrganizePrompt />}
        />
      ) : (
        <GameMap
          center={center}
          userPosition={position}
          results={results}
          selectedGameId={selectedGameId}
          onSelectGame={setSelectedGameId}
          renderGame={renderGame}
          filters={filters}
          onChangeFilters={setFilters}
        />
      )}
    </Screen>
  );
}
