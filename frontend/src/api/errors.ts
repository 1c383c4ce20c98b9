import { isAxiosError } from 'axios';
import { z } from 'zod';

import type { Schemas } from './types';

export type FailureCode = Schemas['ErrorCode'] | 'network' | 'timeout' | 'unknown';

export interface Failure {
  code: FailureCode;
  /** Technical messages by the dotted path of each invalid input. */
  fields: Record<string, string>;
  /** True when the same request may succeed later; false when the server's refusal is final. */
  isRetryable: boolean;
  /** True when no working server answered. */
  isUnreachable: boolean;
}

const GATEWAY_STATUSES = [502, 503, 504];

// A newer server may send a code that this release does not know; its message falls back to `unknown`.
const apiErrorSchema = z.object({
  code: z.custom<Schemas['ErrorCode']>((code) => typeof code === 'string'),
  fields: z.record(z.string(), z.string()),
});

export function classifyError(error: unknown): Failure {
  if (!isAxiosError(error)) return { code: 'unknown', fields: {}, isRetryable: false, isUnreachable: false };
  if (!error.response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'network';
    return { code, fields: {}, isRetryable: true, isUnreachable: true };
  }
  const { status, data } = error.response;
  const isUnreachable = GATEWAY_STATUSES.includes(status);
  const { code, fields } = apiErrorSchema.safeParse(data).data ?? {
    code: isUnreachable ? 'service_unavailable' : 'unknown',
    fields: {},
  };
  // A 401 refuses the session, not the request, which may succeed after the next sign-in.
  return { code, fields, isRetryable: status >= 500 || status === 429 || status === 401, isUnreachable };
}
