import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/useApi';
import { useConnectionStatus } from '@/api/useIsOffline';

import { Banner } from './Banner';

const PROBE_INTERVAL_MS = 10_000;

/** Renders nothing while the server answers. `message` replaces the default text. */
export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status === 'online') return null;
  if (status === 'offline') return <Banner icon="wifi-off" message={message ?? t('errors.offlineBanner')} />;
  return <UnreachableBanner message={message ?? t('errors.unreachableBanner')} />;
}

/** Probes the server, and refetches the screen's data when it answers again. */
function UnreachableBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const probe = useQuery({
    queryKey: ['health'],
    queryFn: async () => {
      const health = await api.get('/health');
      void queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.status === 'error' && state.fetchStatus === 'idle',
      });
      return health;
    },
    // The request that just failed counts as the first probe.
    initialData: { isRedisReachable: false },
    refetchOnMount: false,
    refetchInterval: PROBE_INTERVAL_MS,
  });
  return (
    <Banner
      icon="cloud-off"
      message={message}
      action={{ label: t('common.retry'), onPress: () => void probe.refetch() }}
    />
  );
}
