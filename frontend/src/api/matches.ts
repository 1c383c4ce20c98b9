import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Match = Schemas['Match'];
export type Team = Schemas['Team'];
export type End = Schemas['End'];

/** Every write is idempotent and resolves to the match as the server now holds it. */
export interface MatchesApi {
  getMatch(matchId: string): Promise<Match>;
  createMatch(request: Schemas['CreateMatchRequest']): Promise<Match>;
  addEnd(matchId: string, request: Schemas['AddEndRequest']): Promise<Match>;
  undoEnd(matchId: string, endId: string): Promise<Match>;
  abandonMatch(matchId: string): Promise<Match>;
  setTargetScore(matchId: string, targetScore: number): Promise<Match>;
}

export function createMatchesApi(api: ApiClient): MatchesApi {
  return {
    getMatch: (matchId) => api.get('/matches/{matchId}', { path: { matchId } }),
    createMatch: (body) => api.post('/matches', { body }),
    addEnd: (matchId, body) => api.post('/matches/{matchId}/ends', { path: { matchId }, body }),
    undoEnd: (matchId, endId) => api.delete('/matches/{matchId}/ends/{endId}', { path: { matchId, endId } }),
    abandonMatch: (matchId) => api.post('/matches/{matchId}/abandon', { path: { matchId } }),
    setTargetScore: (matchId, targetScore) =>
      api.patch('/matches/{matchId}', { path: { matchId }, body: { targetScore } }),
  };
}
