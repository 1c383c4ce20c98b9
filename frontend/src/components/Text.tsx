import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';

const VARIANT_CLASSES = {
  score: 'font-display text-score',
  display: 'font-display text-display',
  title: 'font-display text-title',
  subtitle: 'font-display text-subtitle',
  label: 'font-display text-large',
  large: 'font-regular text-large',
  largeStrong: 'font-strong text-large',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
  tab: 'font-strong text-[12px] leading-[16px]',
} as const;

export const MAX_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
