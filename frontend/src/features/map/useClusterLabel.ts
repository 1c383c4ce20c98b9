import { useTranslation } from 'react-i18next';

import type { Cluster } from './clustering';
import type { MapMarker } from './types';

export function useClusterLabel({ seed, items }: Cluster<MapMarker>): string {
  const { t } = useTranslation();
  if (items.length === 1) return seed.accessibilityLabel;
  return t('map.cluster', { label: seed.accessibilityLabel, count: items.length - 1 });
}
