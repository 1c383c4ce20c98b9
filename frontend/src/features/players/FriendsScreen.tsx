import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSession } from '@/context/SessionContext';

import { FriendList } from './FriendList';
import { SignedOutPlayersScreen } from './SignedOutPlayersScreen';

export function FriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useSession().isSignedIn) return <SignedOutPlayersScreen />;

  const openPlayerSearch = (): void => navigation.navigate('FindPlayers');
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('players.friends')}>
          <IconButton
            icon="user-plus"
            accessibilityLabel={t('players.addFriends')}
            onPress={openPlayerSearch}
          />
        </ScreenHeader>
      }
    >
      <FriendList onFindPlayers={openPlayerSearch} />
    </Screen>
  );
}
