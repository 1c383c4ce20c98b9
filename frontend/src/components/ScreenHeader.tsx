import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackButton({ icon = 'chevron-left' }: { icon?: 'chevron-left' | 'x' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={t(icon === 'x' ? 'common.close' : 'common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** The header of a stack screen. `children` are its trailing actions. */
export function ScreenHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const isNarrow = useIsNarrowFrame();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <BackButton />
      <Text variant={isNarrow ? 'subtitle' : 'title'} role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The header of a tab screen. `children` are its trailing actions. */
export function TabHeader({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle?: ReactNode }>): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <View className="flex-1">
        <Text variant="display" role="heading">
          {title}
        </Text>
        {subtitle}
      </View>
      {children}
    </View>
  );
}
