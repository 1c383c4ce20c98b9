import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNearbyFields } from '@/api/fields';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { Position } from '@/services/location/LocationService';
import { computeDistanceKm } from '@/utils/distance';
import { formatDistanceKm } from '@/utils/formatDistanceKm';

import { useOpenOrganize } from '../useOpenOrganize';
import { DEFAULT_FILTERS, getWiderRadiusKm, hasActiveFilters, type GameFilters } from './filters';

const MAX_PITCH_COUNT = 3;

export interface FilterControls {
  filters: GameFilters;
  onChangeFilters: (filters: GameFilters) => void;
}

export function useEmptyResultsText(filters: GameFilters): { title: string; message: string } {
  const { t } = useTranslation();
  const { radiusKm } = filters;
  return hasActiveFilters(filters)
    ? { title: t('games.list.noMatchTitle'), message: t('games.list.noMatchMessage', { radiusKm }) }
    : { title: t('games.list.emptyTitle'), message: t('games.list.emptyMessage', { radiusKm }) };
}

export function EmptyResultsActions({
  filters,
  onChangeFilters,
  size,
}: FilterControls & { size?: 'small' }): ReactElement {
  const { t } = useTranslation();
  const openOrganize = useOpenOrganize();
  const widerRadiusKm = getWiderRadiusKm(filters.radiusKm);
  return (
    <>
      {hasActiveFilters(filters) ? (
        <Button
          size={size}
          label={t('games.filters.clear')}
          onPress={() => onChangeFilters({ ...DEFAULT_FILTERS, radiusKm: filters.radiusKm })}
        />
      ) : (
        <Button size={size} label={t('courts.organizeHere')} onPress={() => openOrganize()} />
      )}
      {widerRadiusKm !== undefined && (
        <Button
          size={size}
          variant="secondary"
          label={t('games.list.widen', { radiusKm: widerRadiusKm })}
          onPress={() => onChangeFilters({ ...filters, radiusKm: widerRadiusKm })}
        />
      )}
    </>
  );
}

export function EmptyResults({ origin, ...controls }: FilterControls & { origin: Position }): ReactElement {
  const { t, i18n } = useTranslation();
  const openOrganize = useOpenOrganize();
  const text = useEmptyResultsText(controls.filters);
  const pitches = useNearbyFields(origin).data?.slice(0, MAX_PITCH_COUNT) ?? [];
  return (
    <View className="grow gap-2">
      <EmptyState {...text}>
        <EmptyResultsActions {...controls} />
      </EmptyState>
      {pitches.length > 0 && (
        <Section title={t('courts.nearby')}>
          <ListCard>
            {pitches.map((field) => (
              <ListRow
                key={field.id}
                icon="calendar-plus"
                title={field.name}
                subtitle={`${formatDistanceKm(computeDistanceKm(origin, field), i18n.language)} · ${t('courts.organizeHere')}`}
                onPress={() => openOrganize(field.id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </View>
  );
}
