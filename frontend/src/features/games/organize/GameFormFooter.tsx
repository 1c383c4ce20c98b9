import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/api/useIsOffline';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { OfflineBanner } from '@/components/OfflineBanner';

import type { DraftErrors } from './gameDraft';

interface GameFormFooterProps {
  label: string;
  errors: DraftErrors;
  isSubmitting: boolean;
  onSubmit: () => void;
}

export function GameFormFooter({ label, errors, isSubmitting, onSubmit }: GameFormFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      <OfflineBanner message={t('organize.offline')} />
      {errors.request && !isOffline ? <Banner tone="danger" message={errors.request} /> : null}
      <Button label={label} isDisabled={isOffline} isLoading={isSubmitting} onPress={onSubmit} />
    </>
  );
}
