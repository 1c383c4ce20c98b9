import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { VillageSquare } from '@/components/illustrations/VillageSquare';
import { LevelDots } from '@/components/LevelDots';
import { Text } from '@/components/Text';

/** Relative to the screen's width, so that every phone shows the same part of the scene. */
const ILLUSTRATION_HEIGHT_RATIO = 0.5;

export function IdentityCard({ profile }: { profile: Schemas['Profile'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const frame = useSafeAreaFrame();
  return (
    <Card className="overflow-hidden">
      <VillageSquare height={frame.width * ILLUSTRATION_HEIGHT_RATIO} />
      <View className="gap-1 px-3.5 pb-3.5">
        <View className="-mt-9 flex-row items-end justify-between">
          <View className="rounded-full bg-surface p-1">
            <Avatar name={profile.displayName} size={76} />
          </View>
          <Button
            variant="secondary"
            size="small"
            icon="pencil"
            className="translate-y-2"
            label={t('profile.edit')}
            accessibilityLabel={t('profile.editTitle')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
        <Text variant="title" className="mt-1.5">
          {profile.displayName}
        </Text>
        <View className="flex-row items-center gap-2">
          <LevelDots level={profile.level} />
          <Text color="textMuted" className="flex-1">
            {t(`common.levels.${profile.level}`)} · {t(`common.roles.${profile.role}`)}
          </Text>
        </View>
        {profile.style ? (
          <Text className="mt-1">{t('common.quotedStyle', { style: profile.style })}</Text>
        ) : null}
      </View>
    </Card>
  );
}
