import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { SignedOutScreen } from '@/components/SignedOutScreen';
import { useSession } from '@/context/SessionContext';
import { InboxButton } from '@/features/notifications/InboxButton';

import { AccountSection } from './AccountSection';
import { DiscoverableCard } from './DiscoverableCard';
import { IdentityCard } from './IdentityCard';
import { NotificationSection } from './NotificationSection';
import { ReferralCard } from './ReferralCard';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useSession();
  const openPrivacy = (): void => navigation.navigate('Privacy');
  const openCredits = (): void => navigation.navigate('Credits');

  if (!profile) {
    return (
      <SignedOutScreen title={t('profile.signedOutTitle')} message={t('profile.signedOutMessage')}>
        <View className="flex-row flex-wrap justify-center">
          <Button variant="quiet" size="small" label={t('profile.privacy.title')} onPress={openPrivacy} />
          <Button variant="quiet" size="small" label={t('profile.credits.title')} onPress={openCredits} />
        </View>
      </SignedOutScreen>
    );
  }
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Profile')}>
          <InboxButton />
        </TabHeader>
      }
    >
      <OfflineBanner />
      <IdentityCard profile={profile} />
      <ListCard>
        <ListRow
          icon="calendar-check"
          title={t('profile.myGames')}
          onPress={() => navigation.navigate('MyGames')}
        />
        <ListRow
          icon="users-round"
          title={t('profile.friends')}
          onPress={() => navigation.navigate('Friends')}
        />
        <ListRow
          icon="user-round-search"
          title={t('profile.findPlayers')}
          onPress={() => navigation.navigate('FindPlayers')}
        />
        <ListRow icon="mail" title={t('profile.inbox')} onPress={() => navigation.navigate('Inbox')} />
      </ListCard>
      <DiscoverableCard profile={profile} />
      <NotificationSection preferences={profile.notificationPreferences} />
      <ReferralCard profile={profile} />
      <Section title={t('profile.about')}>
        <ListCard>
          <ListRow icon="shield-check" title={t('profile.privacy.title')} onPress={openPrivacy} />
          <ListRow icon="heart" title={t('profile.credits.title')} onPress={openCredits} />
        </ListCard>
      </Section>
      <AccountSection email={profile.email} />
    </Screen>
  );
}
