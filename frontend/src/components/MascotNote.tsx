import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Mascot, type Mood } from './illustrations/Mascot';
import { Text } from './Text';

/** The mascot beside a speech bubble. */
export function MascotNote({ message, mood }: { message: string; mood?: Mood }): ReactElement {
  return (
    <View className="flex-row items-end gap-2">
      <Mascot mood={mood} size={64} />
      <View className="mb-2 flex-1 rounded-card rounded-bl-[4px] bg-sky px-3.5 py-2.5">
        <Text>{message}</Text>
      </View>
    </View>
  );
}
