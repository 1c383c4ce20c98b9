import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CourtsScreen } from '@/features/courts/CourtsScreen';
import { GamesScreen } from '@/features/games/list/GamesScreen';
import { OrganizeScreen } from '@/features/games/organize/OrganizeScreen';
import { CameraScreen } from '@/features/measure/camera/CameraScreen';
import { ProfileScreen } from '@/features/profile/ProfileScreen';

import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Measure: { screen: CameraScreen, linking: { path: '' } },
    Games: { screen: GamesScreen, linking: { path: 'games' } },
    Organize: { screen: OrganizeScreen, linking: { path: 'organize' } },
    Courts: { screen: CourtsScreen, linking: { path: 'courts' } },
    Profile: { screen: ProfileScreen, linking: { path: 'profile' } },
  },
});
