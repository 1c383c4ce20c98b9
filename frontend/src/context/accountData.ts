import { createContext, use, useEffect } from 'react';

/** Data that a feature keeps on the phone for an account. A 401 leaves it in place. */
export interface AccountData {
  /** Erases the data at sign-out and at deletion. */
  clear: (accountId: string) => void | Promise<void>;
  /** When true, signing out asks for confirmation. */
  hasUnsentData?: (accountId: string) => boolean | Promise<boolean>;
}

export const AccountDataContext = createContext<Set<AccountData> | null>(null);

/** Registers `accountData` while the caller is mounted, so the caller must live as long as the app. */
export function useAccountData(accountData: AccountData): void {
  const registry = use(AccountDataContext);
  if (!registry) throw new Error('useAccountData was called outside SessionProvider');
  useEffect(() => {
    registry.add(accountData);
    return () => void registry.delete(accountData);
  }, [registry, accountData]);
}
