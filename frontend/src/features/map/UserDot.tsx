import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Point } from '@/utils/geometry';

import { MapAnchor } from './MapAnchor';

export const USER_DOT_SIZE_PT = 30;

export function UserDot({ position }: { position: Point }): ReactElement {
  const { t } = useTranslation();
  return (
    <MapAnchor position={position} width={USER_DOT_SIZE_PT} height={USER_DOT_SIZE_PT}>
      <View
        accessible
        role="img"
        aria-label={t('map.userPosition')}
        className="flex-1 items-center justify-center"
      >
        <View className="absolute inset-0 rounded-full bg-team-a opacity-20" />
        <View className="size-[18px] rounded-full border-[3px] border-surface bg-team-a" />
      </View>
    </MapAnchor>
  );
}
