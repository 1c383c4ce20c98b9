import clsx from 'clsx';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import type { Match } from '@/api/matches';
import { getSelectionClass } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { GUTTER_PT } from '@/constants/theme';

import { getScores } from '../rules/scoring';

/** Keeps part of the previous tab in view, to show that the row scrolls. */
const SCROLL_MARGIN_PT = 3 * GUTTER_PT;

interface ParallelMatchTabsProps {
  parallelMatches: Match[];
  selectedSeriesId: string;
  onSelect: (matchId: string) => void;
}

export function ParallelMatchTabs({
  parallelMatches,
  selectedSeriesId,
  onSelect,
}: ParallelMatchTabsProps): ReactElement | null {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  if (parallelMatches.length < 2) return null;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
    >
      <View role="tablist" aria-label={t('matches.parallel')} className="flex-row gap-2 px-4">
        {parallelMatches.map((match, index) => {
          const isSelected = match.seriesId === selectedSeriesId;
          const scores = getScores(match);
          return (
            <Pressable
              key={match.seriesId}
              role="tab"
              aria-label={t('matches.parallelLabel', { number: index + 1, ...scores })}
              aria-selected={isSelected}
              onPress={() => onSelect(match.id)}
              onLayout={({ nativeEvent: { layout } }) => {
                if (!isSelected) return;
                scrollViewRef.current?.scrollTo({
                  x: Math.max(layout.x - SCROLL_MARGIN_PT, 0),
                  animated: false,
                });
              }}
              className={clsx(
                'min-h-11 items-center rounded-control border-2 px-3.5 py-1 active:opacity-60',
                getSelectionClass(isSelected),
              )}
            >
              <Text variant="captionStrong">{t('matches.numbered', { number: index + 1 })}</Text>
              <View className="flex-row items-center gap-1">
                {match.state === 'done' && <Icon name="trophy" size={14} />}
                <Text variant="label">{t('matches.score', scores)}</Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
