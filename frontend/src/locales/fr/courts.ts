import type { courts as english } from '../en/courts';

export const courts: typeof english = {};
