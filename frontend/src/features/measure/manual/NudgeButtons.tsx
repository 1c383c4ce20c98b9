import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';

import type { Circle } from '../geometry/types';

const NUDGES = [
  { name: 'left', icon: 'arrow-left', offsetMm: { x: -1, y: 0, r: 0 } },
  { name: 'up', icon: 'arrow-up', offsetMm: { x: 0, y: -1, r: 0 } },
  { name: 'down', icon: 'arrow-down', offsetMm: { x: 0, y: 1, r: 0 } },
  { name: 'right', icon: 'arrow-right', offsetMm: { x: 1, y: 0, r: 0 } },
  { name: 'shrink', icon: 'minimize-2', offsetMm: { x: 0, y: 0, r: -0.5 } },
  { name: 'enlarge', icon: 'maximize-2', offsetMm: { x: 0, y: 0, r: 0.5 } },
] as const;

interface NudgeButtonsProps {
  isDisabled: boolean;
  onNudge: (offsetMm: Circle) => void;
}

/** The tap alternative to dragging a circle or its handle. */
export function NudgeButtons({ isDisabled, onNudge }: NudgeButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row justify-between">
      {NUDGES.map(({ name, icon, offsetMm }) => (
        <IconButton
          key={name}
          icon={icon}
          accessibilityLabel={t(`measure.manual.nudges.${name}`)}
          isDisabled={isDisabled}
          onPress={() => onNudge(offsetMm)}
        />
      ))}
    </View>
  );
}
