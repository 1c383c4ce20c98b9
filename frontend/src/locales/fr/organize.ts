import type { organize as english } from '../en/organize';

export const organize: typeof english = {};
