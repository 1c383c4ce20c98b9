import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const TABS = [
  { name: 'Measure', icon: 'ruler' },
  { name: 'Games', icon: 'map' },
  { name: 'Organize', icon: 'calendar-plus' },
  { name: 'Courts', icon: 'map-pin' },
  { name: 'Profile', icon: 'circle-user-round' },
] as const;

/** The top of iOS's bottom inset is empty. Android's navigation buttons fill theirs. */
const INSET_OVERLAP_PT = Platform.OS === 'android' ? 0 : 8;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t-2 border-border bg-surface px-1"
      style={{ paddingBottom: Math.max(insets.bottom - INSET_OVERLAP_PT, 4) }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 pb-1 pt-2 active:opacity-60"
          >
            <View
              // Android loses the corner radius of a flattened view that gains a background.
              collapsable={false}
              className={clsx(
                'h-8 w-14 items-center justify-center rounded-control',
                isSelected && 'bg-primary',
              )}
            >
              <Icon name={icon} size={22} color={color} />
            </View>
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
