import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { avatarColors, colors, fonts } from '@/constants/theme';

interface AvatarProps {
  name: string;
  size?: number;
}

/** The initial of `name` on a disc whose colour is derived from `name`. */
export function Avatar({ name, size = 36 }: AvatarProps): ReactElement {
  const characters = Array.from(name.trim());
  const colorIndex = sumBy(characters, (character) => character.charCodeAt(0)) % avatarColors.length;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: avatarColors[colorIndex] }}
    >
      <Text
        allowFontScaling={false}
        style={{ fontFamily: fonts.display, fontSize: size * 0.45, color: colors.text }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
