import { z } from 'zod';

import type { Match, MatchesApi } from '@/api/matches';
import { MAX_END_POINTS } from '@/constants/rules';

import { DEFAULT_TARGET_SCORE } from '../rules/scoring';

export const endPointsSchema = z.int().min(1).max(MAX_END_POINTS);
const targetScoreSchema = z.int().min(1).max(DEFAULT_TARGET_SCORE);

export const teamInputSchema = z.object({
  id: z.string(),
  label: z.string(),
  participantIds: z.array(z.string()),
});

export const matchSettingsSchema = z.object({
  drawId: z.string(),
  seriesId: z.string(),
  format: z.enum(['singles', 'doubles', 'triples']),
  kind: z.enum(['normal', 'rematch', 'tiebreaker']),
  targetScore: targetScoreSchema,
  teams: z.array(teamInputSchema).length(2),
});

const baseSchema = z.object({ gameId: z.string(), matchId: z.string() });

/** One write to a match. The server and `applyOperation` both ignore a repeat. */
export const operationSchema = z.discriminatedUnion('type', [
  baseSchema.extend({
    type: z.literal('createMatch'),
    settings: matchSettingsSchema,
    createdAt: z.string(),
  }),
  baseSchema.extend({
    type: z.literal('addEnd'),
    end: z.object({
      id: z.string(),
      teamId: z.string(),
      points: endPointsSchema,
      measurementId: z.string().optional(),
    }),
  }),
  baseSchema.extend({ type: z.literal('undoEnd'), endId: z.string() }),
  baseSchema.extend({ type: z.literal('abandonMatch') }),
  baseSchema.extend({ type: z.literal('setTargetScore'), targetScore: targetScoreSchema }),
]);

export type Operation = z.infer<typeof operationSchema>;
export type OperationOf<Type extends Operation['type']> = Extract<Operation, { type: Type }>;

export function sendOperation(api: MatchesApi, operation: Operation): Promise<Match> {
  const { gameId, matchId } = operation;
  switch (operation.type) {
    case 'createMatch':
      return api.createMatch({ id: matchId, gameId, ...operation.settings });
    case 'addEnd':
      return api.addEnd(matchId, operation.end);
    case 'undoEnd':
      return api.undoEnd(matchId, operation.endId);
    case 'abandonMatch':
      return api.abandonMatch(matchId);
    case 'setTargetScore':
      return api.setTargetScore(matchId, operation.targetScore);
  }
}
