export const spiritLevel = {};
