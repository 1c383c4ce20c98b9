import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

interface CameraControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** When defined, the control is a switch. */
  isOn?: boolean;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

/** A round control on the dark camera background, with its label below it. */
export function CameraControl({
  icon,
  label,
  onPress,
  isOn,
  isLabelHidden = false,
  isDisabled = false,
}: CameraControlProps): ReactElement {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'items-center gap-1',
        !isLabelHidden && 'flex-1',
        isDisabled ? 'opacity-40' : 'active:opacity-60',
      )}
    >
      <View
        className={clsx(
          'size-11 items-center justify-center rounded-full',
          isOn ? 'bg-surface' : 'bg-camera-control',
        )}
      >
        <Icon name={icon} size={22} color={isOn ? 'text' : 'surface'} />
        {isOn && (
          <View className="absolute -right-1 -top-1 size-5 items-center justify-center rounded-full border-2 border-camera-background bg-spirit-level-green">
            <Icon name="check" size={12} />
          </View>
        )}
      </View>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="surface" className="text-center">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
