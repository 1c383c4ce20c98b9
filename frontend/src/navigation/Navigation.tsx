import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { navigationRef } from '@/context/navigationRef';

import { RootStack } from './RootStack';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, text: colors.text },
};

const StaticNavigation = createStaticNavigation(RootStack);

export function Navigation({ onReady }: { onReady: () => void }): ReactElement {
  return (
    <StaticNavigation
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={{ enabled: true, prefixes: ['pitchoun://'], config: { initialRouteName: 'Tabs' } }}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    />
  );
}
