import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { LevelDots } from '@/components/LevelDots';
import { OptionList, type Option } from '@/components/OptionList';
import { Sheet } from '@/components/Sheet';
import { LEVELS } from '@/constants/players';
import type { Position } from '@/services/location/LocationService';

import { FieldOptions } from './FieldOptions';
import { MIN_FREE_OPTIONS, RADIUS_OPTIONS_KM, type GameFilters } from './filters';

const FILTER_NAMES = ['radius', 'level', 'spots', 'field'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

interface FilterBarProps {
  center: Position;
  filters: GameFilters;
  onChange: (filters: GameFilters) => void;
}

export function FilterBar({ center, filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);

  function applyChange(change: Partial<GameFilters>): void {
    setOpenFilter(null);
    onChange({ ...filters, ...change });
  }

  const values: Record<FilterName, string | undefined> = {
    radius: t('games.filters.radiusValue', { radiusKm: filters.radiusKm }),
    level: filters.level ? t(`common.levels.${filters.level}`) : undefined,
    spots: filters.minFree ? t('games.filters.spotsValue', { count: filters.minFree }) : undefined,
    field: filters.field?.name,
  };

  const options: Record<Exclude<FilterName, 'field'>, Option[]> = {
    radius: RADIUS_OPTIONS_KM.map((radiusKm) => ({
      key: radiusKm,
      label: t('games.filters.radiusOption', { radiusKm }),
      isSelected: radiusKm === filters.radiusKm,
      onSelect: () => applyChange({ radiusKm }),
    })),
    level: [null, ...LEVELS].map((level) => ({
      key: level ?? 'any',
      label: level ? t(`common.levels.${level}`) : t('games.filters.anyLevel'),
      trailing: level && <LevelDots level={level} />,
      isSelected: level === filters.level,
      onSelect: () => applyChange({ level }),
    })),
    spots: [null, ...MIN_FREE_OPTIONS].map((minFree) => ({
      key: minFree ?? 'any',
      label: minFree ? t('games.filters.spotsOption', { count: minFree }) : t('games.filters.anySpots'),
      isSelected: minFree === filters.minFree,
      onSelect: () => applyChange({ minFree }),
    })),
  };

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-4 pb-3"
      >
        {FILTER_NAMES.map((name) => {
          const filter = t(`games.filters.${name}`);
          const value = values[name];
          return (
            <View key={name} className="max-w-52">
              <Chip
                label={value ?? filter}
                accessibilityLabel={value ? t('games.filters.withValue', { filter, value }) : filter}
                isSelected={value !== undefined}
                trailingIcon="chevron-down"
                onPress={() => setOpenFilter(name)}
              />
            </View>
          );
        })}
      </ScrollView>
      {openFilter && (
        <Sheet isOpen title={t(`games.filters.titles.${openFilter}`)} onClose={() => setOpenFilter(null)}>
          {openFilter === 'field' ? (
            <FieldOptions center={center} filters={filters} onSelect={(field) => applyChange({ field })} />
          ) : (
            <OptionList label={t(`games.filters.${openFilter}`)} options={options[openFilter]} />
          )}
        </Sheet>
      )}
    </View>
  );
}
