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

import { useConnection } from '@/api/ConnectionContext';
import type { Schemas } from '@/api/types';
import { useAccountQueryCache } from '@/api/useAccountQueryCache';

import { AccountDataContext } from './accountData';
import { SessionManager } from './SessionManager';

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
  /** True when a 401 has ended the last session. */
  isExpired: boolean;
}

const SessionContext = createContext<SessionValue | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const connection = useConnection();
  const [manager] = useState(() => new SessionManager(connection));
  const session = useSyncExternalStore(connection.session.subscribe, connection.session.get);
  const isExpired = useSyncExternalStore(manager.isExpired.subscribe, manager.isExpired.get);
  const token = session?.token ?? null;

  useAccountQueryCache(session?.profile.id ?? null);

  // Declared after the cache reset, which would cancel a fetch of the resumed action.
  useEffect(() => {
    connection.realtime.setToken(token);
    if (token) manager.resumePendingAction();
  }, [connection, manager, token]);

  useEffect(() => connection.rejectedToken.subscribe(manager.expireRejectedSession), [connection, manager]);

  const value = useMemo(
    () => ({ ...manager, profile: session?.profile ?? null, token, isSignedIn: token !== null, isExpired }),
    [manager, session, token, isExpired],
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
