import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyError } from '@/api/errors';
import { useErrorMessage } from '@/api/useErrorMessage';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryErrorStateProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** Replaces the content of a query that failed and has no cached data. */
export function QueryErrorState({ query }: QueryErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const title = t(
    classifyError(query.error).isUnreachable ? 'errors.unreachableTitle' : 'errors.failedTitle',
  );
  return (
    <EmptyState mood="sad" title={title} message={getErrorMessage(query.error)}>
      <Button label={t('common.retry')} isLoading={query.isFetching} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
