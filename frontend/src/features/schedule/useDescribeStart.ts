import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNowMs } from '@/hooks/useNowMs';

import { createStartDescriber, type DescribeStart } from './describeStart';

/** Returns `describeStart`, which labels a game's start for the current time and language. */
export function useDescribeStart(): DescribeStart {
  const { t, i18n } = useTranslation();
  const nowMs = useNowMs();
  const locale = i18n.language;
  return useMemo(() => createStartDescriber({ nowMs, locale, t }), [nowMs, locale, t]);
}
