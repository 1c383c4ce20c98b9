import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { MascotNote } from '@/components/MascotNote';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';

const TOPICS = [
  { key: 'measuring', icon: 'camera' },
  { key: 'account', icon: 'user-round' },
  { key: 'position', icon: 'map-pin' },
  { key: 'others', icon: 'eye' },
  { key: 'emails', icon: 'mail' },
  { key: 'deletion', icon: 'trash' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('profile.privacy.title')} />}>
      <MascotNote message={t('profile.privacy.intro')} />
      <ListCard>
        {TOPICS.map(({ key, icon }) => (
          <View key={key} className="gap-1.5 py-3.5">
            <View className="flex-row items-center gap-2.5">
              <View className="size-9 items-center justify-center rounded-small bg-primary-muted">
                <Icon name={icon} />
              </View>
              <Text variant="subtitle" role="heading" className="flex-1">
                {t(`profile.privacy.topics.${key}.title`)}
              </Text>
            </View>
            <Text color="textMuted">{t(`profile.privacy.topics.${key}.text`)}</Text>
          </View>
        ))}
      </ListCard>
    </Screen>
  );
}
