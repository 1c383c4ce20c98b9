import clsx from 'clsx';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MAX_END_POINTS } from '@/constants/rules';

import type { EndInput } from '../queue/createOperations';
import type { Side } from '../rules/scoring';
import { SIDE_STYLES } from '../sideStyles';

const POINT_VALUES = range(1, MAX_END_POINTS + 1);

interface AddEndSheetProps {
  /** The sides offered: one after a tap on a score card, both after Add end. Null closes the sheet. */
  sides: readonly Side[] | null;
  endNumber: number;
  playerNames: Record<Side, string[]>;
  onSelect: (end: EndInput) => void;
  onClose: () => void;
}

export function AddEndSheet({
  sides,
  endNumber,
  playerNames,
  onSelect,
  onClose,
}: AddEndSheetProps): ReactElement {
  const { t } = useTranslation();
  const isSingleSide = sides?.length === 1;
  return (
    <Sheet
      isOpen={sides !== null}
      title={
        isSingleSide
          ? t('matches.addEndSheet.teamTitle')
          : t('matches.addEndSheet.title', { number: endNumber })
      }
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        {sides?.map((side) => (
          <View key={side} className={clsx('flex-1 gap-2 rounded-card p-2.5', SIDE_STYLES[side].faceClass)}>
            <View className="grow px-1 pb-0.5">
              <Text variant="subtitle" color="surface" className="text-center">
                {t('matches.team', { side })}
              </Text>
              <Text variant="captionStrong" color="surface" numberOfLines={2} className="text-center">
                {playerNames[side].join(', ')}
              </Text>
            </View>
            {chunk(POINT_VALUES, isSingleSide ? 3 : 2).map((rowValues) => (
              <View key={rowValues[0]} className="flex-row gap-2">
                {rowValues.map((points) => (
                  <PointsButton
                    key={points}
                    side={side}
                    points={points}
                    onPress={() => onSelect({ side, points })}
                  />
                ))}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

function PointsButton({ side, points, onPress }: EndInput & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { color, edgeClass } = SIDE_STYLES[side];
  return (
    <Pressable
      role="button"
      aria-label={t('matches.addEndSheet.points', { count: points, side })}
      onPress={onPress}
      className="flex-1"
    >
      {({ pressed }) => (
        <View className={clsx('rounded-control', edgeClass, pressed ? 'mt-1' : 'pb-1')}>
          <View className="h-16 items-center justify-center rounded-control bg-surface">
            <Text variant="display" color={color} maxFontSizeMultiplier={1.3}>
              +{points}
            </Text>
          </View>
        </View>
      )}
    </Pressable>
  );
}
