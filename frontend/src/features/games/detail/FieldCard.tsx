import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { FavoriteButton } from '@/features/courts/FavoriteButton';
import { formatDistanceKm } from '@/utils/formatDistanceKm';
import { usePosition } from '@/features/location/usePosition';
import { computeDistanceKm } from '@/utils/distance';
import { MiniMap } from '@/features/map/MiniMap';

import { useOpenDirections } from '@/features/courts/useOpenDirections';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

export function FieldCard({ field }: { field: Schemas['Field'] }): ReactElement {
  const { t, i18n } = useTranslation();
  const openDirections = useOpenDirections();
  const isNarrow = useIsNarrowFrame();
  const { position } = usePosition();
  const distance = position && formatDistanceKm(computeDistanceKm(position, field), i18n.language);
  const positionNote = [distance, field.isApproximate && t('games.detail.approximate')]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card className="px-3 pt-3">
      <View className="flex-row items-center gap-3 pb-3">
        <MiniMap position={field} className={clsx('rounded-small', isNarrow ? 'size-14' : 'size-[72px]')} />
        <View className="flex-1">
          <Text variant={isNarrow ? 'label' : 'subtitle'}>{field.name}</Text>
          <Text variant="caption" color="textMuted" selectable>
            {field.address}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-2 border-t border-border py-1">
        <Pressable
          role="link"
          aria-label={[t('games.detail.directions'), positionNote].filter(Boolean).join(', ')}
          onPress={() => openDirections(field)}
          className="min-h-11 flex-1 flex-row items-center gap-2 py-1 active:opacity-60"
        >
          <Icon name="signpost" />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text variant="label">{t('games.detail.directions')}</Text>
            <Text variant="caption" color="textMuted" className="shrink">
              {positionNote}
            </Text>
          </View>
        </Pressable>
        <FavoriteButton field={field} />
      </View>
    </Card>
  );
}
