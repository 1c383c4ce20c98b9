import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/api/useIsOffline';
import { Banner } from '@/components/Banner';

import { describeRefusal } from './describeRefusal';
import { useMatchQueue, usePendingOperations, useQueueState } from './MatchQueueContext';

/** What the server refused for a game, until it is dismissed, and what is still waiting to be sent. */
export function QueueStatus({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation();
  const queue = useMatchQueue();
  const { refusals, failureCount } = useQueueState();
  const pendingCount = usePendingOperations(gameId).length;
  // With a good connection an operation is pending for an instant, and a banner would only flicker.
  const isDelayed = useIsOffline() || failureCount > 0;
  const refusalMessages = uniq(
    refusals
      .filter(({ operation }) => operation.gameId === gameId)
      .map((refusal) => describeRefusal(refusal, t)),
  );
  return (
    <>
      {refusalMessages.length > 0 && (
        <Banner
          tone="danger"
          message={refusalMessages.join('\n')}
          action={{ label: t('matches.refusal.dismiss'), onPress: () => queue?.dismissRefusals(gameId) }}
        />
      )}
      {pendingCount > 0 && isDelayed && (
        <Banner icon="cloud-upload" message={t('matches.pending.count', { count: pendingCount })} />
      )}
    </>
  );
}
