import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateNotificationPreferences } from '@/api/profile';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { describeDuration } from '@/features/notifications/describeNotification';
import { usePushPermission } from '@/features/notifications/usePushPermission';

import { SwitchRow } from './SwitchRow';
import { useSetting } from './useSetting';

const LEAD_OPTIONS_MIN = [30, 60, 120, 1440];

interface PreferenceProps {
  preferences: Schemas['NotificationPreferences'];
}

export function NotificationSection({ preferences }: PreferenceProps): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const isBlocked = permission === 'blocked';
  return (
    <Section title={t('profile.notifications')}>
      {permission && permission !== 'granted' && (
        <Banner
          icon="bell-off"
          tone={isBlocked ? 'warning' : 'neutral'}
          message={t('profile.alertsOff')}
          action={{
            label: t(isBlocked ? 'profile.settings' : 'profile.allow'),
            onPress: () => void requestPermission(),
          }}
        />
      )}
      <ListCard>
        <View>
          <PreferenceSwitch name="reminders" preferences={preferences} />
          {preferences.reminders && <LeadTimePicker preferences={preferences} />}
        </View>
        <PreferenceSwitch name="invitations" preferences={preferences} />
        <PreferenceSwitch name="feedback" preferences={preferences} />
      </ListCard>
    </Section>
  );
}

function PreferenceSwitch({
  name,
  preferences,
}: PreferenceProps & { name: 'reminders' | 'invitations' | 'feedback' }): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useSetting(useUpdateNotificationPreferences(), name, preferences[name]);
  return (
    <SwitchRow
      title={t(`profile.toggles.${name}`)}
      subtitle={t(`profile.toggleHints.${name}`)}
      value={value}
      onChange={setValue}
    />
  );
}

function LeadTimePicker({ preferences }: PreferenceProps): ReactElement {
  const { t } = useTranslation();
  const [leadMin, setLeadMin] = useSetting(
    useUpdateNotificationPreferences(),
    'reminderLeadMin',
    preferences.reminderLeadMin,
  );
  return (
    <View className="gap-1.5 pb-3">
      <Text variant="captionStrong" color="textMuted">
        {t('profile.leadTime')}
      </Text>
      <SegmentedControl
        accessibilityLabel={t('profile.leadTime')}
        options={LEAD_OPTIONS_MIN.map((value) => ({ value, label: describeDuration(value, t) }))}
        value={leadMin}
        onChange={setLeadMin}
      />
    </View>
  );
}
