/** Skill levels in ascending order. */
export const LEVELS = ['beginner', 'intermediate', 'confirmed', 'expert'] as const;
export type Level = (typeof LEVELS)[number];

export const ROLES = ['pointer', 'shooter', 'both'] as const;
export type Role = (typeof ROLES)[number];

export const LEVEL_SCORES: Record<Level, number> = { beginner: 1, intermediate: 2, confirmed: 3, expert: 4 };

export const MAX_PLAYER_NAME_LENGTH = 40;
