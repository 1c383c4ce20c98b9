import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType } from 'react';

import { navigationRef } from '@/context/navigationRef';
import { ResetPasswordScreen } from '@/features/auth/ResetPasswordScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { InboxScreen } from '@/features/notifications/InboxScreen';
import { EditProfileScreen } from '@/features/profile/EditProfileScreen';
import { SessionEffects } from '@/navigation/SessionEffects';
import type { Services } from '@/services/Services';

import { FakePush, renderWithProviders, type RenderOptions } from './renderWithProviders';

const Stack = createNativeStackNavigator();

function BlankScreen() {
  return null;
}

function AccountScreens({ Home, homeName }: { Home: ComponentType; homeName: string }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => navigationRef.addListener('ready', () => setIsReady(true)), []);
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={homeName} component={Home} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="GameDetail" component={BlankScreen} />
      </Stack.Navigator>
      {isReady && <SessionEffects />}
    </>
  );
}

interface AccountOptions extends RenderOptions {
  homeName?: string;
  push?: FakePush;
  services?: Partial<Services>;
}

/** Renders `Home` as the first screen of a stack that has the account screens and the session's effects. */
export function renderAccountScreens(
  Home: ComponentType = BlankScreen,
  {
    homeName = 'Home',
    push = new FakePush({ permission: 'granted' }),
    services,
    ...options
  }: AccountOptions = {},
) {
  const view = renderWithProviders(
    <AccountScreens Home={Home} homeName={homeName} />,
    { push, ...services },
    options,
  );
  return { ...view, push };
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
