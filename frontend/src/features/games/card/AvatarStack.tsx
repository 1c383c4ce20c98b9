import clsx from 'clsx';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const AVATAR_SIZE_PT = 28;
const MAX_DISC_COUNT = 4;

interface AvatarStackProps {
  playerCount: number;
  /** May be shorter than `playerCount`: a player without a name gets a silhouette. */
  names: readonly string[];
}

export function AvatarStack({ playerCount, names }: AvatarStackProps): ReactElement {
  const hasOverflow = playerCount > MAX_DISC_COUNT;
  const avatarCount = hasOverflow ? MAX_DISC_COUNT - 1 : playerCount;
  const discClass =
    'size-8 items-center justify-center rounded-full border-2 border-surface bg-surface-muted';
  return (
    <View aria-hidden className="flex-row">
      {range(avatarCount).map((index) => {
        const name = names[index];
        return (
          <View key={index} className={clsx(discClass, index > 0 && '-ml-2')}>
            {name ? (
              <Avatar name={name} size={AVATAR_SIZE_PT} />
            ) : (
              <Icon name="user-round" size={16} color="textMuted" />
            )}
          </View>
        );
      })}
      {hasOverflow && (
        <View className={clsx(discClass, '-ml-2')}>
          <Text variant="tab" maxFontSizeMultiplier={1}>
            +{playerCount - avatarCount}
          </Text>
        </View>
      )}
    </View>
  );
}
