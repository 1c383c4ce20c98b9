/** A team throws at most six boules in an end. */
export const MAX_END_POINTS = 6;
