import { focusManager, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import isMatch from 'lodash/isMatch';
import memoize from 'lodash/memoize';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { gameKeys } from '@/api/gameCache';
import { createMatchesApi } from '@/api/matches';
import { useApi } from '@/api/useApi';
import { useConnectionStatus } from '@/api/useIsOffline';
import { useAccountData } from '@/context/accountData';
import { navigationRef } from '@/context/navigationRef';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';
import { Store } from '@/utils/Store';

import { describeRefusal } from './describeRefusal';
import { MatchQueue, type QueueState } from './MatchQueue';
import type { Operation } from './operations';
import { EMPTY_QUEUE } from './queueStorage';

const SIGNED_OUT_STATE = new Store<QueueState>({ ...EMPTY_QUEUE, isLoaded: true, failureCount: 0 });

const MatchQueueContext = createContext<MatchQueue | null>(null);

/** The Match screen shows the refusals of its game in a banner, which a toast would repeat. */
function isMatchScreenOpen(gameId: string): boolean {
  return (
    navigationRef.isReady() &&
    isMatch(navigationRef.getCurrentRoute() ?? {}, { name: 'Match', params: { gameId } })
  );
}

/** Keeps the signed-in account's queue sending, whichever screen is open. */
export function MatchQueueProvider({ children }: PropsWithChildren): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const connectionStatus = useConnectionStatus();
  const { profile } = useSession();

  // One instance per account: a second one, after a 401 and a new sign-in, would overwrite the first one's storage.
  const [getQueue] = useState(() =>
    memoize(
      (accountId: string) =>
        new MatchQueue({
          accountId,
          api: createMatchesApi(api),
          onRefusal: (refusal) => {
            if (!isMatchScreenOpen(refusal.operation.gameId))
              showToast({ tone: 'error', message: describeRefusal(refusal, t) });
          },
          onStorageError: () => showToast({ tone: 'error', message: t('matches.pending.storageFailed') }),
          onGameSynced: (gameId) => {
            void queryClient.invalidateQueries({ queryKey: gameKeys.detail(gameId) });
            void queryClient.invalidateQueries({ queryKey: gameKeys.myLists });
          },
        }),
    ),
  );
  const queue = profile && getQueue(profile.id);

  useAccountData(
    useMemo(
      () => ({
        clear: (accountId) => getQueue(accountId).clear(),
        hasUnsentData: (accountId) => getQueue(accountId).hasOperations(),
      }),
      [getQueue],
    ),
  );

  // Each change of status also retries at once, without waiting for the backoff.
  useEffect(() => {
    if (!queue) return;
    queue.setIsSendingEnabled(connectionStatus !== 'offline');
    const unsubscribe = focusManager.subscribe(() => void queue.flush());
    return () => {
      unsubscribe();
      queue.setIsSendingEnabled(false);
    };
  }, [queue, connectionStatus]);

  return <MatchQueueContext value={queue}>{children}</MatchQueueContext>;
}

/** Null while signed out. */
export function useMatchQueue(): MatchQueue | null {
  return use(MatchQueueContext);
}

export function useQueueState(): QueueState {
  const state = useMatchQueue()?.state ?? SIGNED_OUT_STATE;
  return useSyncExternalStore(state.subscribe, state.get);
}

export function usePendingOperations(gameId: string): Operation[] {
  return useQueueState().operations.filter((operation) => operation.gameId === gameId);
}
