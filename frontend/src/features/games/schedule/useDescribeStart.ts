import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { describeStart, type StartLabels } from './describeStart';
import { useNowMs } from './useNowMs';

/** Returns `describeStart`, bound to the current time and language. */
export function useDescribeStart(): (game: Parameters<typeof describeStart>[0]) => StartLabels {
  const { t, i18n } = useTranslation();
  const nowMs = useNowMs();
  const locale = i18n.language;
  return useCallback((game) => describeStart(game, { nowMs, locale, t }), [nowMs, locale, t]);
}
