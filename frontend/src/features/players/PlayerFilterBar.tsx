import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlayerFilters } from '@/api/players';
import { Chip } from '@/components/Chip';
import { LevelDots } from '@/components/LevelDots';
import { OptionList, type Option } from '@/components/OptionList';
import { Sheet } from '@/components/Sheet';
import { LEVELS, ROLES } from '@/constants/players';

const FILTER_NAMES = ['level', 'role'] as const;

interface PlayerFilterBarProps {
  filters: PlayerFilters;
  onChange: (filters: PlayerFilters) => void;
}

export function PlayerFilterBar({ filters, onChange }: PlayerFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [openFilter, setOpenFilter] = useState<keyof PlayerFilters | null>(null);

  function applyChange(change: PlayerFilters): void {
    setOpenFilter(null);
    onChange({ ...filters, ...change });
  }

  const options: Record<keyof PlayerFilters, Option[]> = {
    level: [undefined, ...LEVELS].map((level) => ({
      key: level ?? 'any',
      label: level ? t(`common.levels.${level}`) : t('players.anyLevel'),
      trailing: level && <LevelDots level={level} />,
      isSelected: level === filters.level,
      onSelect: () => applyChange({ level }),
    })),
    role: [undefined, ...ROLES].map((role) => ({
      key: role ?? 'any',
      label: role ? t(`common.roles.${role}`) : t('players.anyRole'),
      isSelected: role === filters.role,
      onSelect: () => applyChange({ role }),
    })),
  };

  return (
    <View className="flex-row flex-wrap gap-1.5 px-4 pb-1">
      {FILTER_NAMES.map((name) => (
        <Chip
          key={name}
          label={options[name].find(({ isSelected }) => isSelected)?.label ?? t(`common.${name}`)}
          isSelected={filters[name] !== undefined}
          trailingIcon="chevron-down"
          onPress={() => setOpenFilter(name)}
        />
      ))}
      {openFilter && (
        <Sheet isOpen title={t(`common.${openFilter}`)} onClose={() => setOpenFilter(null)}>
          <OptionList label={t(`common.${openFilter}`)} options={options[openFilter]} />
        </Sheet>
      )}
    </View>
  );
}
