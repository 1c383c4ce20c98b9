import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const CONTENT_CLASS = 'min-h-14 flex-1 flex-row items-center gap-3 py-2';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it may be a control. Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && (
        <View className="size-9 items-center justify-center rounded-small bg-surface-muted">
          <Icon name={icon} color={titleColor} />
        </View>
      )}
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={onPress}
          className={`${CONTENT_CLASS} active:opacity-60`}
        >
          {content}
          {!trailing && <Icon name="chevron-right" color="textMuted" />}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
