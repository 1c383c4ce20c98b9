import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const VARIANT_CLASSES = { surface: 'bg-surface', muted: 'bg-surface-muted' } as const;

interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

/** An outlined container without padding. */
export function Card({ variant = 'surface', className, ...props }: CardProps): ReactElement {
  return (
    <View
      className={clsx('rounded-card border-2 border-border', VARIANT_CLASSES[variant], className)}
      {...props}
    />
  );
}
