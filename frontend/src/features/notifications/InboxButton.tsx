import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInbox } from '@/api/inbox';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

const MAX_BADGE_COUNT = 9;

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInbox().data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="mail"
        accessibilityLabel={
          count > 0 ? t('notifications.inboxWithUnread', { count }) : t('notifications.inbox')
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -right-1 -top-1 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-background bg-team-b px-1"
        >
          <Text variant="tab" color="surface" maxFontSizeMultiplier={1}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}
