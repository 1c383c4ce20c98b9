import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListMapToggle, type ViewMode } from '@/components/ListMapToggle';
import { TabHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { AreaButton } from '@/features/location/AreaButton';
import { InboxButton } from '@/features/notifications/InboxButton';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

interface GamesHeaderProps {
  view: ViewMode;
  onChangeView: (view: ViewMode) => void;
}

export function GamesHeader({ view, onChangeView }: GamesHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowFrame();
  return (
    <View>
      <TabHeader title={t('games.title')}>
        <ListMapToggle value={view} onChange={onChangeView} />
        <InboxButton />
      </TabHeader>
      <View className="-mt-2 flex-row items-center justify-between gap-3 px-4">
        <AreaButton />
        <Pressable
          role="button"
          aria-label={t('games.mine.title')}
          onPress={() => navigation.navigate('MyGames')}
          className="min-h-11 flex-row items-center active:opacity-60"
        >
          <Text variant={isNarrow ? 'captionStrong' : 'bodyStrong'}>{t('games.mine.title')}</Text>
          <Icon name="chevron-right" size={18} />
        </Pressable>
      </View>
    </View>
  );
}
