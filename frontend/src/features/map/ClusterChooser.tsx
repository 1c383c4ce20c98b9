import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';

import type { MapMarker, MapPin } from './types';

interface ClusterChooserProps {
  items: readonly (MapPin | MapMarker)[];
  selectedId?: string | null;
  onSelect?: (id: string) => void;
  onClose: () => void;
}

/** Lists the members of a cluster that no zoom level separates. */
export function ClusterChooser({ items, selectedId, onSelect, onClose }: ClusterChooserProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center max-w-full self-start overflow-hidden rounded-sheet border-2 border-border bg-background">
      <ScrollView horizontal role="radiogroup" className="grow-0" contentContainerClassName="gap-1.5 p-1">
        {items.map((item) => (
          <Chip
            key={item.id}
            role="radio"
            label={'label' in item ? item.label : item.accessibilityLabel}
            accessibilityLabel={item.accessibilityLabel}
            isSelected={item.id === selectedId}
            onPress={() => onSelect?.(item.id)}
          />
        ))}
      </ScrollView>
      <IconButton icon="x" variant="plain" accessibilityLabel={t('map.closeChooser')} onPress={onClose} />
    </View>
  );
}
