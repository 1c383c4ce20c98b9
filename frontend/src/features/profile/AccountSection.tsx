import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api/useErrorMessage';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';

export function AccountSection({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { signOut, deleteAccount, hasUnsentData } = useSession();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'signOutUnsent' | 'delete' | null>(null);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast({ message: t('profile.delete.done') }),
  });
  const signOutKey = openSheet === 'signOutUnsent' ? 'signOutUnsent' : 'signOut';

  async function confirmSignOut(): Promise<void> {
    setOpenSheet((await hasUnsentData()) ? 'signOutUnsent' : 'signOut');
  }

  function closeSheet(): void {
    setOpenSheet(null);
    deletion.reset();
  }

  return (
    <Section title={t('profile.account')}>
      <ListCard>
        <ListRow
          icon="log-out"
          title={t('profile.signOut.action')}
          subtitle={email}
          onPress={() => void confirmSignOut()}
        />
        <ListRow
          icon="trash"
          title={t('profile.delete.action')}
          titleColor="danger"
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      <ConfirmSheet
        isOpen={openSheet === signOutKey}
        isDestructive={openSheet === 'signOutUnsent'}
        title={t(`profile.${signOutKey}.title`)}
        message={t(`profile.${signOutKey}.message`)}
        confirmLabel={t(`profile.${signOutKey}.action`)}
        cancelLabel={t('profile.staySignedIn')}
        onConfirm={() => void signOut()}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        isDestructive
        title={t('profile.delete.title')}
        message={t('profile.delete.message')}
        confirmLabel={t('profile.delete.confirm')}
        cancelLabel={t('profile.delete.cancel')}
        error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={closeSheet}
      />
    </Section>
  );
}
