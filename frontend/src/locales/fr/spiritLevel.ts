import type { spiritLevel as english } from '../en/spiritLevel';

export const spiritLevel: typeof english = {};
