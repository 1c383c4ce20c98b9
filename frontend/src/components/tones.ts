import type { ColorName } from '@/constants/theme';

/** Background and foreground pairs with a contrast of 4.5:1 or more. */
export const TONES = {
  neutral: { className: 'bg-surface-muted', color: 'text' },
  primary: { className: 'bg-primary', color: 'text' },
  success: { className: 'bg-success-muted', color: 'success' },
  warning: { className: 'bg-warning-muted', color: 'warning' },
  danger: { className: 'bg-danger-muted', color: 'danger' },
  teamA: { className: 'bg-team-a', color: 'surface' },
  teamB: { className: 'bg-team-b', color: 'surface' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

export type Tone = keyof typeof TONES;
