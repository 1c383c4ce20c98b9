import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { OptionList } from '@/components/OptionList';
import { SkeletonList } from '@/components/SkeletonList';
import type { Position } from '@/services/location/LocationService';
import { computeDistanceKm } from '@/utils/distance';
import { formatDistanceKm } from '@/utils/formatDistanceKm';

import { createSearch, type GameFilters } from './filters';
import { useGameResults } from './useGameResults';

interface FieldOptionsProps {
  center: Position;
  filters: GameFilters;
  onSelect: (field: Schemas['Field'] | null) => void;
}

/** The fields that have a game matching the other filters, nearest first. */
export function FieldOptions({ center, filters, onSelect }: FieldOptionsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const search = useMemo(() => createSearch(center, { ...filters, field: null }), [center, filters]);
  const { games, query } = useGameResults(search);
  if (!games && query.isPending) return <SkeletonList rowCount={2} />;

  const gamesByField = groupBy(games, ({ field }) => field.id);
  const fields = uniqBy(
    [...(games ?? []).map(({ field }) => field), ...(filters.field ? [filters.field] : [])],
    'id',
  );
  const fieldOptions = sortBy(fields, (field) => computeDistanceKm(center, field)).map((field) => ({
    key: field.id,
    label: field.name,
    detail: [
      t('games.filters.gameCount', { count: gamesByField[field.id]?.length ?? 0 }),
      formatDistanceKm(computeDistanceKm(center, field), i18n.language),
    ].join(' · '),
    isSelected: field.id === filters.field?.id,
    onSelect: () => onSelect(field),
  }));
  const anyFieldOption = {
    key: 'any',
    label: t('games.filters.anyField'),
    isSelected: filters.field === null,
    onSelect: () => onSelect(null),
  };

  return (
    <>
      <OptionList label={t('games.filters.field')} options={[anyFieldOption, ...fieldOptions]} />
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('games.filters.moreFields')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
