import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Mascot } from '@/components/illustrations/Mascot';
import { Text } from '@/components/Text';

import { useOpenOrganize } from '../useOpenOrganize';

export function OrganizePrompt(): ReactElement {
  const { t } = useTranslation();
  const openOrganize = useOpenOrganize();
  return (
    <Pressable
      role="button"
      aria-label={`${t('games.list.promptTitle')} ${t('games.list.promptMessage')}`}
      onPress={() => openOrganize()}
      className="active:opacity-60"
    >
      <Card variant="muted" className="flex-row items-center gap-3 p-3">
        <Mascot mood="happy" size={52} />
        <View className="flex-1">
          <Text variant="subtitle">{t('games.list.promptTitle')}</Text>
          <Text color="textMuted">{t('games.list.promptMessage')}</Text>
        </View>
        <Icon name="chevron-right" />
      </Card>
    </Pressable>
  );
}
