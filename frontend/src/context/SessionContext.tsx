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
import { useTranslation } from 'react-i18next';

import { useConnection } from '@/api/ConnectionContext';
import type { Schemas } from '@/api/types';
import { useAccountQueryCache } from '@/api/useAccountQueryCache';

import { AccountDataContext } from './accountData';
import { SessionManager } from './SessionManager';
import { useToast } from './ToastContext';

type SessionActions = Pick<
  SessionManager,
  | 'requireSignIn'
  | 'cancelSignIn'
  | 'startSession'
  | 'setProfile'
  | 'hasUnsentData'
  | 'signOut'
  | 'deleteAccount'
>;

interface SessionValue extends SessionActions {
  /** Null when signed out. It is stored with the token, so it is available offline. */
  profile: Schemas['Profile'] | null;
  token: string | null;
  isSignedIn: boolean;
}

const SessionContext = createContext<SessionValue | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const connection = useConnection();
  const [manager] = useState(() => new SessionManager(connection));
  const session = useSyncExternalStore(connection.session.subscribe, connection.session.get);
  const token = session?.token ?? null;

  useAccountQueryCache(session?.profile.id ?? null);

  // Declared after the cache reset, which would cancel a fetch of the resumed action.
  useEffect(() => {
    connection.realtime.setToken(token);
    if (token) manager.resumePendingAction();
  }, [connection, manager, token]);

  useEffect(
    () =>
      connection.rejectedToken.subscribe(() => {
        if (manager.expireRejectedSession())
          showToast({ tone: 'error', message: t('errors.codes.unauthorized') });
      }),
    [connection, manager, showToast, t],
  );

  const value = useMemo(
    () => ({ ...manager, profile: session?.profile ?? null, token, isSignedIn: token !== null }),
    [manager, session, token],
  );

  return (
    <SessionContext value={value}>
      <AccountDataContext value={manager.accountData}>{children}</AccountDataContext>
    </SessionContext>
  );
}

export function useSession(): SessionValue {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionProvider');
  return session;
}
