import type { Connection } from '@/api/connection';
import type { Schemas } from '@/api/types';
import { Store } from '@/utils/Store';

import type { AccountData } from './accountData';
import { navigationRef } from './navigationRef';
import { saveSession } from './sessionStorage';

/** The session's transitions. Every public method is bound, so that callers can destructure them. */
export class SessionManager {
  readonly accountData = new Set<AccountData>();
  /** True from a 401 until the next sign-in. */
  readonly isExpired = new Store(false);
  private pendingAction: (() => void) | undefined;
  private isDeletingAccount = false;

  constructor(private readonly connection: Connection) {}

  /** Runs `action` now, or after the sign-in screen has succeeded. Leaving that screen discards it. */
  readonly requireSignIn = (action?: () => void): void => {
    if (this.connection.session.get()) return action?.();
    this.pendingAction = action;
    // Sessions persist, so a signed-out user who starts an action usually has no account.
    const isNewUser = action !== undefined && !this.isExpired.get();
    navigationRef.navigate('SignIn', { mode: isNewUser ? 'signUp' : 'signIn' });
  };

  readonly cancelSignIn = (): void => {
    if (!this.connection.session.get()) this.pendingAction = undefined;
  };

  readonly resumePendingAction = (): void => {
    const action = this.pendingAction;
    this.pendingAction = undefined;
    action?.();
  };

  readonly startSession = (session: Schemas['Session']): Promise<void> => {
    this.isExpired.set(false);
    return this.setSession(session);
  };

  /** Ignores a profile that arrives after its account has signed out. */
  readonly setProfile = async (profile: Schemas['Profile']): Promise<void> => {
    const session = this.connection.session.get();
    if (session?.profile.id === profile.id) await this.setSession({ ...session, profile });
  };

  readonly hasUnsentData = async (): Promise<boolean> => {
    const accountId = this.connection.session.get()?.profile.id;
    if (!accountId) return false;
    const answers = await Promise.all([...this.accountData].map((data) => data.hasUnsentData?.(accountId)));
    return answers.includes(true);
  };

  /** Works offline: the phone forgets the token whether or not the server could revoke it. */
  readonly signOut = async (): Promise<void> => {
    this.connection.api
      .post('/auth/logout')
      .catch((error: unknown) => console.warn(`POST /auth/logout failed: ${String(error)}`));
    await this.endSession();
  };

  readonly deleteAccount = async (): Promise<void> => {
    this.isDeletingAccount = true;
    try {
      await this.connection.api.delete('/me');
      await this.endSession();
    } finally {
      this.isDeletingAccount = false;
      this.expireRejectedSession();
    }
  };

  /** Discards the session if the server has rejected its token. */
  readonly expireRejectedSession = (): void => {
    const { session, rejectedToken } = this.connection;
    if (session.get()?.token !== rejectedToken.get()) return;
    // During a deletion, a concurrent request can get its 401 before DELETE /me has answered, which decides.
    if (this.isDeletingAccount) return;
    void this.setSession(null);
    this.isExpired.set(true);
  };

  private async endSession(): Promise<void> {
    const accountId = this.connection.session.get()?.profile.id;
    if (!accountId) return;
    await Promise.all([this.setSession(null), ...[...this.accountData].map(({ clear }) => clear(accountId))]);
  }

  private setSession(session: Schemas['Session'] | null): Promise<void> {
    this.connection.session.set(session);
    return saveSession(session);
  }
}
