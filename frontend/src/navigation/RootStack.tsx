import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetProvider } from '@/components/SheetProvider';
import { ResetPasswordScreen } from '@/features/auth/ResetPasswordScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { GameDetailScreen } from '@/features/games/detail/GameDetailScreen';
import { InviteScreen } from '@/features/games/detail/InviteScreen';
import { MyGamesScreen } from '@/features/games/mine/MyGamesScreen';
import { EditGameScreen } from '@/features/games/organize/EditGameScreen';
import { RepeatGameScreen } from '@/features/games/organize/RepeatGameScreen';
import { MatchScreen } from '@/features/matches/MatchScreen';
import { MatchCameraScreen } from '@/features/measure/camera/CameraScreen';
import { ResultScreen } from '@/features/measure/result/ResultScreen';
import { SavedScreen } from '@/features/measure/saved/SavedScreen';
import { InboxScreen } from '@/features/notifications/InboxScreen';
import { FindPlayersScreen } from '@/features/players/FindPlayersScreen';
import { FriendsScreen } from '@/features/players/FriendsScreen';
import { PlayerScreen } from '@/features/players/PlayerScreen';
import { CreditsScreen } from '@/features/profile/CreditsScreen';
import { EditProfileScreen } from '@/features/profile/EditProfileScreen';
import { PrivacyScreen } from '@/features/profile/PrivacyScreen';
import { CalibrationScreen } from '@/features/spirit-level/calibration/CalibrationScreen';
import { TeamsScreen } from '@/features/teams/TeamsScreen';

import { Tabs } from './Tabs';

// Inferred as a readonly tuple, an inline `alias` would not match React Navigation's config type.
const REFERRAL_PATHS: string[] = ['referral/:referralCode'];

export const RootStack = createNativeStackNavigator({
  // Sheets render here, inside the navigator, so that their content can call useNavigation.
  layout: ({ children }) => <SheetProvider>{children}</SheetProvider>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs: { screen: Tabs, linking: { path: '' } },
    SignIn: { screen: SignInScreen, linking: { path: 'sign-in', alias: REFERRAL_PATHS } },
    ResetPassword: ResetPasswordScreen,
    EditProfile: EditProfileScreen,
    Privacy: { screen: PrivacyScreen, linking: { path: 'privacy' } },
    Credits: { screen: CreditsScreen, linking: { path: 'credits' } },
    Inbox: { screen: InboxScreen, linking: { path: 'inbox' } },
    // From iOS 26 a swipe anywhere goes back, which would take over a pan of the photo.
    MeasureResult: { screen: ResultScreen, options: { fullScreenGestureEnabled: false } },
    MatchCamera: MatchCameraScreen,
    Calibration: { screen: CalibrationScreen, linking: { path: 'calibration' } },
    SavedMeasurements: { screen: SavedScreen, linking: { path: 'measurements' } },
    MyGames: { screen: MyGamesScreen, linking: { path: 'my-games' } },
    GameDetail: { screen: GameDetailScreen, linking: { path: 'games/:gameId' } },
    Invite: { screen: InviteScreen, linking: { path: 'invite/:inviteToken' } },
    EditGame: EditGameScreen,
    RepeatGame: RepeatGameScreen,
    FindPlayers: { screen: FindPlayersScreen, linking: { path: 'players' } },
    Player: { screen: PlayerScreen, linking: { path: 'players/:playerId' } },
    Friends: { screen: FriendsScreen, linking: { path: 'friends' } },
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
