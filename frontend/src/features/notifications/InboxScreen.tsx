import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInbox } from '@/api/inbox';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryErrorState } from '@/components/QueryErrorState';
import { Screen } from '@/components/Screen';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { SignedOutScreen } from '@/components/SignedOutScreen';
import { SkeletonList } from '@/components/SkeletonList';
import { useSession } from '@/context/SessionContext';

import { FriendRequestCard } from './FriendRequestCard';
import { InvitationCard } from './InvitationCard';
import { NotificationList } from './NotificationList';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const inbox = useInbox();

  if (!isSignedIn) {
    return (
      <SignedOutScreen
        title={t('notifications.signedOutTitle')}
        message={t('notifications.signedOutMessage')}
        leading={<BackButton />}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('notifications.inbox')} />}>
      {inbox.data && <InboxContent inbox={inbox.data} />}
      {!inbox.data && (inbox.isError ? <QueryErrorState query={inbox} /> : <SkeletonList />)}
    </Screen>
  );
}

function InboxContent({ inbox }: { inbox: Schemas['Inbox'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invitations, friendRequests, notifications } = inbox;
  return (
    <>
      <OfflineBanner />
      {invitations.length > 0 && (
        <Section title={t('notifications.invitations')}>
          {invitations.map((invitation) => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))}
        </Section>
      )}
      {friendRequests.length > 0 && (
        <Section title={t('notifications.friendRequests')}>
          {friendRequests.map((player) => (
            <FriendRequestCard key={player.id} player={player} />
          ))}
        </Section>
      )}
      {notifications.length > 0 && (
        <Section title={t('notifications.news')}>
          <NotificationList notifications={notifications} />
        </Section>
      )}
      {invitations.length + friendRequests.length + notifications.length === 0 && (
        <EmptyState title={t('notifications.emptyTitle')} message={t('notifications.emptyMessage')}>
          <Button
            label={t('notifications.findGame')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Games' }, { pop: true })}
          />
        </EmptyState>
      )}
    </>
  );
}
