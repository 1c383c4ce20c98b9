import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateProfile } from '@/api/profile';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { usePosition } from '@/features/location/usePosition';

import { SwitchRow } from './SwitchRow';
import { useSetting } from './useSetting';

/** The toggle only: ProfileSync sends the position while it is on. */
export function DiscoverableCard({ profile }: { profile: Schemas['Profile'] }): ReactElement {
  const { t } = useTranslation();
  const [isDiscoverable, setIsDiscoverable] = useSetting(
    useUpdateProfile(),
    'discoverable',
    profile.discoverable,
  );
  const [wasToggled, setWasToggled] = useState(false);
  return (
    <Card className="px-3.5 py-0.5">
      <SwitchRow
        title={t('profile.discoverable')}
        subtitle={t('profile.discoverableHint')}
        value={isDiscoverable}
        onChange={(value) => {
          setWasToggled(true);
          setIsDiscoverable(value);
        }}
      />
      {isDiscoverable && profile.approxLat === null && <MissingPositionBanner shouldPrompt={wasToggled} />}
    </Card>
  );
}

function MissingPositionBanner({ shouldPrompt }: { shouldPrompt: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestPermission } = usePosition();
  const isPromptDue = shouldPrompt && status === 'undetermined';

  const showPrompt = useEffectEvent(() => void requestPermission());
  useEffect(() => {
    if (isPromptDue) showPrompt();
  }, [isPromptDue]);

  if (status === 'loading' || status === 'available') return null;
  const label = t(status === 'blocked' ? 'profile.settings' : 'profile.allow');
  return (
    <View className="pb-3">
      <Banner
        icon="map-pin-off"
        message={t(status === 'unavailable' ? 'profile.positionUnavailable' : 'profile.positionNeeded')}
        action={status === 'unavailable' ? undefined : { label, onPress: () => void requestPermission() }}
      />
    </View>
  );
}
