import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { Tone } from '@/components/tones';

import type { GameStatus } from '../gameStatus';

const STATUS_TONES: Record<GameStatus, Tone> = {
  open: 'success',
  full: 'warning',
  started: 'primary',
  in_progress: 'primary',
  finished: 'neutral',
  expired: 'neutral',
  cancelled: 'danger',
};

export function StatusBadge({ status }: { status: GameStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`games.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
