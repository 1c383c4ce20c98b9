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
  pose: { gravity: readonly [number, number, number] | null; focalLength35mm: number | null };
}

export type MeasureResultParams =
  { capture: Capture; matchContext?: MatchContext } | { measurementId: string };
