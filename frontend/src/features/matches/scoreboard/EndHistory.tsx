import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/api/matches';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { useSavedMeasurementIds } from '@/features/measure/storage/useSavedMeasurementIds';

import { usePendingOperations } from '../queue/MatchQueueContext';
import { listEndHistory, type EndHistoryEntry } from '../rules/scoring';
import { SIDE_STYLES } from '../sideStyles';

export function EndHistory({ match }: { match: Match }): ReactElement {
  const savedMeasurementIds = useSavedMeasurementIds();
  const pendingEndIds = usePendingOperations(match.gameId).flatMap((operation) =>
    operation.type === 'addEnd' ? operation.end.id : [],
  );
  return (
    <ListCard>
      {listEndHistory(match).map((entry) => {
        const { id, measurementId } = entry.end;
        const hasPhoto = measurementId !== null && savedMeasurementIds.has(measurementId);
        return (
          <EndRow
            key={id}
            {...entry}
            isPending={pendingEndIds.includes(id)}
            measurementId={hasPhoto ? measurementId : null}
          />
        );
      })}
    </ListCard>
  );
}

interface EndRowProps extends EndHistoryEntry {
  isPending: boolean;
  /** Null unless the end's photo is on this phone. */
  measurementId: string | null;
}

function EndRow({ end, side, scores, isPending, measurementId }: EndRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { number, points } = end;
  return (
    <View className="min-h-12 flex-row items-center gap-1">
      <View
        accessible
        role="group"
        aria-label={t('matches.ends.label', { number, side, points, ...scores })}
        className="flex-row items-center gap-2"
      >
        <Text color="textMuted" maxFontSizeMultiplier={1.2} className="min-w-[62px]">
          {t('matches.ends.number', { number })}
        </Text>
        <Badge tone={SIDE_STYLES[side].color} label={t('matches.ends.points', { side, points })} />
      </View>
      {measurementId && (
        <IconButton
          variant="plain"
          icon="image"
          accessibilityLabel={t('matches.ends.photo', { number })}
          onPress={() => navigation.navigate('MeasureResult', { measurementId })}
        />
      )}
      <View className="flex-1 flex-row items-center justify-end gap-2">
        {isPending && (
          <View accessible role="img" aria-label={t('matches.pending.end')}>
            <Icon name="cloud-upload" size={18} color="warning" />
          </View>
        )}
        <Text variant="subtitle" maxFontSizeMultiplier={1} aria-hidden>
          {t('matches.score', scores)}
        </Text>
      </View>
    </View>
  );
}
