import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTownSearch } from '@/api/fields';
import type { Schemas } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { SkeletonList } from '@/components/SkeletonList';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { computeDistanceKm } from '@/utils/distance';
import { formatDistanceKm } from '@/utils/formatDistanceKm';

import { useSearchArea } from './useSearchArea';

const MAX_QUERY_LENGTH = 200;

export function TownSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('games.area.title')} onClose={onClose}>
      <TownSearch onDone={onClose} />
    </Sheet>
  );
}

function TownSearch({ onDone }: { onDone: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { center, position, selectTown, selectDevicePosition } = useSearchArea();
  const [text, setText] = useState('');
  const towns = useTownSearch(useDebouncedValue(text), center);

  // Many towns share a name, and the server knows no region.
  function describeTown(town: Schemas['Town']): string {
    const population = t('games.area.population', {
      population: town.population.toLocaleString(i18n.language),
    });
    const distance = position && formatDistanceKm(computeDistanceKm(position, town), i18n.language);
    return [town.countryCode, population, distance].filter(Boolean).join(' · ');
  }

  function renderResults(): ReactElement {
    if (towns.isError) {
      const action = { label: t('common.retry'), onPress: () => void towns.refetch() };
      return <Banner tone="danger" message={getErrorMessage(towns.error)} action={action} />;
    }
    if (towns.isLoading) return <SkeletonList rowCount={2} />;
    if (towns.data?.length === 0) return <Text color="textMuted">{t('games.area.noTown')}</Text>;
    return (
      <ListCard>
        {towns.data?.map((town) => (
          <ListRow
            key={town.id}
            icon="map-pin"
            title={town.name}
            subtitle={describeTown(town)}
            onPress={() => {
              onDone();
              selectTown(town);
            }}
          />
        )) ?? (
          <ListRow
            icon="navigation"
            title={t('games.area.useLocation')}
            onPress={() => {
              onDone();
              selectDevicePosition();
            }}
          />
        )}
      </ListCard>
    );
  }

  return (
    <>
      <TextField
        label={t('games.area.searchLabel')}
        placeholder={t('games.area.searchPlaceholder')}
        icon="search"
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
        onChangeText={setText}
      />
      <View className="min-h-48">{renderResults()}</View>
    </>
  );
}
