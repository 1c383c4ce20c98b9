import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { navigationRef } from '@/context/navigationRef';
import { useServices } from '@/context/ServicesContext';

import { RootStack } from './RootStack';
import { SessionEffects } from './SessionEffects';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, text: colors.text },
};

const StaticNavigation = createStaticNavigation(RootStack);

export function Navigation({ onReady }: { onReady: () => void }): ReactElement {
  const { apiUrl } = useServices();
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(
    () => ({ enabled: true, prefixes: ['pitchoun://', apiUrl], config: { initialRouteName: 'Tabs' } }),
    [apiUrl],
  );
  return (
    <>
      <StaticNavigation
        ref={navigationRef}
        theme={NAVIGATION_THEME}
        linking={linking}
        documentTitle={{ enabled: false }}
        onReady={() => {
          setIsReady(true);
          onReady();
        }}
      />
      {isReady && <SessionEffects />}
    </>
  );
}
