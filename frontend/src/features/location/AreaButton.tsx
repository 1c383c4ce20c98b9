import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useNearestTown } from '@/api/fields';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { TownSheet } from './TownSheet';
import { useSearchArea } from './useSearchArea';

/** Names the search area, and opens the town search. */
export function AreaButton(): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowFrame();
  const { center, town, isLoading } = useSearchArea();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nearestTown = useNearestTown(town ? null : center);

  function getLabel(): string {
    if (!center && !isLoading) return t('games.area.chooseTown');
    const townName = (town ?? nearestTown.data)?.name;
    return townName ? t('games.area.near', { town: townName }) : t('games.area.nearMe');
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('games.area.change', { area: getLabel() })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60"
      >
        <Icon name={town ? 'map-pin' : 'navigation'} size={16} color="textMuted" />
        <Text variant={isNarrow ? 'caption' : 'body'} color="textMuted" numberOfLines={2} className="shrink">
          {getLabel()}
        </Text>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Pressable>
      <TownSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
