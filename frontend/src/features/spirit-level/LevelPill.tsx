import clsx from 'clsx';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/theme';

import { formatDegrees } from './levelText';
import type { Side } from './reading/highSide';
import { LEVEL_LIMIT_DEGREES } from './reading/levelState';
import type { LevelIndication, SpiritLevel } from './useSpiritLevel';

/** Digits that change faster than this are unreadable. */
const ANGLE_REFRESH_INTERVAL_MS = 200;
/** The pill shares a 320 pt row with two buttons. */
const MAX_FONT_SCALE = 1.3;

const GREEN = { className: 'bg-spirit-level-green', color: 'text' } as const;
const AMBER = { className: 'bg-spirit-level-amber', color: 'text' } as const;
const NEUTRAL = { className: 'bg-camera-control', color: 'surface' } as const;

const VARIANTS: Record<LevelIndication['status'], { className: string; color: ColorName; icon: IconName }> = {
  level: { ...GREEN, icon: 'check' },
  tilted: { ...AMBER, icon: 'move' },
  distorted: { ...AMBER, icon: 'triangle-alert' },
  upright: { ...AMBER, icon: 'smartphone' },
  screenDown: { ...AMBER, icon: 'refresh-cw' },
  moving: { ...AMBER, icon: 'vibrate' },
  starting: { ...NEUTRAL, icon: 'circle-dashed' },
  unavailable: { ...NEUTRAL, icon: 'circle-off' },
};

const SIDE_ICONS: Record<Side, IconName> = {
  top: 'arrow-up',
  topRight: 'arrow-up-right',
  right: 'arrow-right',
  bottomRight: 'arrow-down-right',
  bottom: 'arrow-down',
  bottomLeft: 'arrow-down-left',
  left: 'arrow-left',
  topLeft: 'arrow-up-left',
};

/** The level's status in words, with the angle where it is meaningful. */
export function LevelPill({ level: { indication, getTiltDegrees } }: { level: SpiritLevel }): ReactElement {
  const { t } = useTranslation();
  const { status } = indication;
  const { className, color, icon } = VARIANTS[status];
  const hasAngle = status === 'level' || status === 'tilted' || status === 'distorted';
  return (
    <View
      accessible
      testID="level-pill"
      className={clsx('min-h-10 shrink flex-row items-center gap-1.5 rounded-full pl-3 pr-3.5', className)}
    >
      <Icon name={status === 'tilted' ? SIDE_ICONS[indication.highSide] : icon} color={color} />
      <Text
        variant="bodyStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink"
      >
        {t(`spiritLevel.status.${status}`)}
        {hasAngle && <Angle key={status} isLevel={status === 'level'} getTiltDegrees={getTiltDegrees} />}
      </Text>
    </View>
  );
}

function Angle({ isLevel, getTiltDegrees }: { isLevel: boolean; getTiltDegrees: () => number }): string {
  const { i18n } = useTranslation();
  const [tenthsOfDegree, setTenthsOfDegree] = useState(() => Math.round(getTiltDegrees() * 10));

  useEffect(() => {
    const timer = setInterval(
      () => setTenthsOfDegree(Math.round(getTiltDegrees() * 10)),
      ANGLE_REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [getTiltDegrees]);

  // A refresh can read a sample whose status has not rendered yet.
  const degrees = Math.min(tenthsOfDegree / 10, isLevel ? LEVEL_LIMIT_DEGREES : Infinity);
  return ` · ${formatDegrees(degrees, i18n.language)}`;
}
