export const BOULE_DIAMETER_MM = 73;
export const JACK_DIAMETER_MM = 30;
/** How much higher a boule's centre is than the jack's. */
export const CENTER_HEIGHT_GAP_MM = (BOULE_DIAMETER_MM - JACK_DIAMETER_MM) / 2;
export const MAX_BOULE_COUNT = 12;

/** A boule nearer to the jack than this reads "touching". */
export const TOUCHING_DISTANCE_MM = 1;
/** Two distances that differ by less than this are too close to call. */
export const TIE_MARGIN_MM = 5;
export const TAPE_MARGIN_MM = 10;
/** Without a pose, a tape is also suggested for a margin under this fraction of the distance. */
export const APPROXIMATE_TAPE_MARGIN_RATIO = 0.1;

export const DEFAULT_FOCAL_LENGTH_35MM = 26;
export const FULL_FRAME_DIAGONAL_MM = 43.27;
