import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen } from '@/features/auth/SignInScreen';
import { MatchScreen } from '@/features/matches/MatchScreen';
import { MatchCameraScreen } from '@/features/measure/camera/CameraScreen';
import { ResultScreen } from '@/features/measure/result/ResultScreen';
import { SavedScreen } from '@/features/measure/saved/SavedScreen';
import { CalibrationScreen } from '@/features/spirit-level/calibration/CalibrationScreen';
import { TeamsScreen } from '@/features/teams/TeamsScreen';

import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  // Sheets render here, inside the navigator, so that their content can call useNavigation.
  layout: ({ children }) => <BottomSheetModalProvider>{children}</BottomSheetModalProvider>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs: { screen: Tabs, linking: { path: '' } },
    SignIn: { screen: SignInScreen, linking: { path: 'sign-in' } },
    MeasureResult: ResultScreen,
    MatchCamera: MatchCameraScreen,
    Calibration: { screen: CalibrationScreen, linking: { path: 'calibration' } },
    SavedMeasurements: { screen: SavedScreen, linking: { path: 'measurements' } },
    Teams: { screen: TeamsScreen, linking: { path: 'games/:gameId/teams' } },
    Match: { screen: MatchScreen, linking: { path: 'games/:gameId/matches/:matchId' } },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
