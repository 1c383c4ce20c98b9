import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Field } from '@/api/types';
import { ListMapToggle, type ViewMode } from '@/components/ListMapToggle';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryErrorState } from '@/components/QueryErrorState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { AreaButton } from '@/features/location/AreaButton';
import { NoAreaState } from '@/features/location/NoAreaState';
import { useSearchArea } from '@/features/location/useSearchArea';

import { AddCourtButton } from './AddCourtButton';
import { CourtsMap } from './CourtsMap';
import { FavoriteCourts } from './FavoriteCourts';
import { NearbyPitches } from './NearbyPitches';
import { useCourts } from './useCourts';

export function CourtsScreen(): ReactElement {
  const { t } = useTranslation();
  const { center, origin, position, isLoading } = useSearchArea();
  const courts = useCourts(origin);
  const [view, setView] = useState<ViewMode>('list');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const mapCenter = center ?? courts.favorites[0];

  function showOnMap(field: Field): void {
    setSelectedId(field.id);
    setView('map');
  }

  const header = (
    <>
      <TabHeader title={t('courts.title')}>
        {mapCenter && <ListMapToggle value={view} onChange={setView} />}
      </TabHeader>
      <View className="-mt-2 flex-row px-4">
        <AreaButton />
      </View>
    </>
  );

  if (view === 'map' && mapCenter) {
    return (
      <Screen header={header} isScrollable={false}>
        <CourtsMap
          courts={courts}
          center={mapCenter}
          origin={origin}
          userPosition={position}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
      </Screen>
    );
  }

  if (courts.favoritesQuery.isLoadingError) {
    const refetch = (): unknown =>
      Promise.all([courts.favoritesQuery.refetch(), center && courts.nearbyQuery.refetch()]);
    return (
      <Screen header={header}>
        <QueryErrorState query={{ ...courts.favoritesQuery, refetch }} />
      </Screen>
    );
  }

  const hasArea = center !== null || isLoading;
  return (
    <Screen header={header}>
      <OfflineBanner />
      {(hasArea || courts.favorites.length > 0) && (
        <Section title={t('courts.favorites')}>
          <FavoriteCourts courts={courts} origin={origin} />
        </Section>
      )}
      {!hasArea && <NoAreaState title={t('courts.noAreaTitle')} />}
      <AddCourtButton origin={origin} isMainAction={hasArea} />
      {hasArea && (
        <Section title={t('courts.nearby')}>
          <NearbyPitches courts={courts} origin={origin} onSelect={showOnMap} />
        </Section>
      )}
    </Screen>
  );
}
