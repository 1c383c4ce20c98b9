import type { TFunction } from 'i18next';

import type { Refusal } from './queueStorage';

export function describeRefusal({ operation, code }: Refusal, t: TFunction): string {
  return t('matches.refusal.message', {
    operation: t(`matches.refusal.${operation.type}`),
    reason: t([`errors.codes.${code}`, 'errors.codes.unknown']),
  });
}
