import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { FailureCode } from '@/api/errors';
import { loadStoredValue } from '@/utils/loadStoredValue';

import { matchSettingsSchema, operationSchema, teamInputSchema } from './operations';

const FORMAT_VERSION = 1;

const matchSchema = matchSettingsSchema.extend({
  id: z.string(),
  gameId: z.string(),
  state: z.enum(['playing', 'done', 'abandoned']),
  winnerTeamId: z.string().nullable(),
  teams: z.array(teamInputSchema.extend({ score: z.int() })),
  ends: z.array(
    z.object({
      id: z.string(),
      number: z.int(),
      teamId: z.string(),
      points: z.int(),
      measurementId: z.string().nullable(),
    }),
  ),
  version: z.int(),
  createdAt: z.string(),
});

const refusalSchema = z.object({
  operation: operationSchema,
  code: z.custom<FailureCode>((code) => typeof code === 'string'),
});

const queueDataSchema = z.object({
  /** Not yet acknowledged by the server, oldest first. */
  operations: z.array(operationSchema),
  /**
   * The server's latest answers, oldest match first. They are written together with `operations`,
   * so an acknowledged end stays on the scoreboard even if the cached game is older.
   */
  confirmedMatches: z.array(matchSchema),
  /** Not yet dismissed by the user. */
  refusals: z.array(refusalSchema),
});

const storedQueueSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: queueDataSchema });

export type Refusal = z.infer<typeof refusalSchema>;
export type QueueData = z.infer<typeof queueDataSchema>;

export const EMPTY_QUEUE: QueueData = { operations: [], confirmedMatches: [], refusals: [] };

export function getQueueKey(accountId: string): string {
  return `pitchoun.matchQueue.${accountId}`;
}

export async function readQueue(accountId: string): Promise<QueueData> {
  return (await loadStoredValue(getQueueKey(accountId), storedQueueSchema))?.data ?? EMPTY_QUEUE;
}

export function writeQueue(accountId: string, data: QueueData): Promise<void> {
  return AsyncStorage.setItem(
    getQueueKey(accountId),
    JSON.stringify({ formatVersion: FORMAT_VERSION, data }),
  );
}

export function removeQueue(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getQueueKey(accountId));
}
