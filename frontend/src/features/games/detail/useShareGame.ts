import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useDescribeStart } from '@/features/schedule/useDescribeStart';

/** Returns `shareGame`, which opens the share sheet, or undefined when the viewer has no invite link. */
export function useShareGame(game: Schemas['GameDetail']): (() => void) | undefined {
  const { t } = useTranslation();
  const { share } = useServices();
  const showToast = useToast();
  const describeStart = useDescribeStart();
  const { inviteUrl: url, field, state } = game;
  if (url === null || state === 'cancelled') return undefined;

  return () => {
    const message = t('games.detail.shareMessage', {
      field: field.name,
      start: describeStart(game).absolute,
      url,
    });
    share
      .shareLink({ message })
      .catch(() => showToast({ tone: 'error', message: t('games.detail.shareFailed') }));
  };
}
