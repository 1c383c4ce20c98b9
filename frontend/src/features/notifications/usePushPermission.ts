import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { PushPermission } from '@/services/push/PushService';

const QUERY_KEY = ['pushPermission'] as const;

interface PushPermissionState {
  /** Undefined while it loads, and when notifications are unavailable. */
  permission: PushPermission | undefined;
  /** Shows the system prompt, or the system settings once the prompt can no longer be shown. */
  requestPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useServices();
  const queryClient = useQueryClient();
  // Always stale, so that it is read again when the user returns from the system settings.
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    staleTime: 0,
  });

  const requestPermission = useCallback(async () => {
    await (permission === 'blocked' ? push.openSettings() : push.requestPermission());
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }, [permission, push, queryClient]);

  return { permission, requestPermission };
}
