import createIconSet from '@expo/vector-icons/createIconSet';
import glyphMap from 'lucide-static/font/codepoints.json';
import type { ReactElement } from 'react';

import { colors, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof glyphMap;

const LucideIcon = createIconSet<IconName, 'lucide'>(
  glyphMap,
  'lucide',
  require('lucide-static/font/lucide.ttf'),
);

export const ICON_FONT = LucideIcon.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <LucideIcon name={name} size={size} color={colors[color]} aria-hidden />;
}
