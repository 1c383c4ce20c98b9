import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';

interface SubmitFooterProps {
  label: string;
  /** A failure that concerns no input. The button then offers the retry. */
  error: string | undefined;
  isLoading: boolean;
  onSubmit: () => void;
}

export function SubmitFooter({ label, error, isLoading, onSubmit }: SubmitFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button label={error ? t('common.retry') : label} isLoading={isLoading} onPress={onSubmit} />
    </>
  );
}
