import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import '@/locales/i18n';
import { AppProviders } from '@/AppProviders';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ICON_FONT } from '@/components/Icon';
import { fonts } from '@/constants/theme';
import { useStoredState } from '@/context/useStoredState';
import { Navigation } from '@/navigation/Navigation';
import type { Services } from '@/services/Services';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    [fonts.display]: Fredoka_600SemiBold,
    [fonts.regular]: Nunito_600SemiBold,
    [fonts.strong]: Nunito_800ExtraBold,
    ...ICON_FONT,
  });
  const storedState = useStoredState();
  if (!storedState || (!areFontsLoaded && !fontError)) return null;

  return (
    <AppProviders services={services} storedState={storedState}>
      <StatusBar style="dark" />
      <ErrorBoundary>
        <Navigation onReady={hideSplashScreen} />
      </ErrorBoundary>
    </AppProviders>
  );
}
