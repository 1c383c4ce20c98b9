import type { CameraPose } from './geometry/types';

/** The match for which a photo is taken. The result then offers to add the end to it. */
export interface MatchContext {
  gameId: string;
  matchId: string;
  /** The players' names of each team, ready to display. */
  teamNames: { A: string; B: string };
}

export interface Capture {
  /** A temporary file. The result screen deletes it when it closes. */
  photoUri: string;
  pose: CameraPose;
}

export type MeasureResultParams =
  { capture: Capture; matchContext?: MatchContext } | { measurementId: string };
