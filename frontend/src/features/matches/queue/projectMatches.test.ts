import { createMatch } from '@test/matchFactories';

import { getScores } from '../rules/scoring';
import {
  createDrawOperations,
  createEndOperation,
  createReplayOperation,
  getMatchTarget,
} from './createOperations';
import { operationSchema } from './operations';
import { projectMatches } from './projectMatches';

describe('projectMatches', () => {
  it('returns to 11–9, playing and without a winner, after adding 2 and undoing it', () => {
    const match = createMatch([
      ['A', 6],
      ['A', 5],
      ['B', 6],
      ['B', 3],
    ]);
    const addition = createEndOperation(match, { side: 'A', points: 2 });

    const [projected] = projectMatches(
      [match],
      [addition, { type: 'undoEnd', ...getMatchTarget(match), endId: addition.end.id }],
    );

    expect([getScores(projected), projected.state, projected.winnerTeamId]).toEqual([
      { A: 11, B: 9 },
      'playing',
      null,
    ]);
  });

  it('counts once an end that the server already holds', () => {
    const match = createMatch();
    const addition = createEndOperation(match, { side: 'A', points: 2 });
    const serverMatches = projectMatches([match], [addition]);

    expect(projectMatches(serverMatches, [addition])).toEqual(serverMatches);
  });

  it('removes one end for a repeated undo', () => {
    const match = createMatch([
      ['A', 1],
      ['B', 2],
    ]);
    const undo = { type: 'undoEnd', ...getMatchTarget(match), endId: match.ends[1].id };

    expect(projectMatches([match], [undo, undo])[0].ends).toEqual([match.ends[0]]);
  });

  it('keeps the highest version of a match', () => {
    const staleMatch = createMatch();
    const latestMatch = { ...staleMatch, version: 2 };

    expect(projectMatches([latestMatch, staleMatch], [])).toEqual([latestMatch]);
  });

  it('shows matches that exist only in the queue', () => {
    const operations = createDrawOperations('game-id', 'singles', [
      [['lea'], ['karim']],
      [['tom'], ['odile']],
    ]);

    expect(projectMatches([], operations).map(getScores)).toEqual([
      { A: 0, B: 0 },
      { A: 0, B: 0 },
    ]);
  });

  it('leaves out an abandoned match', () => {
    const match = createMatch();

    expect(projectMatches([match], [{ type: 'abandonMatch', ...getMatchTarget(match) }])).toEqual([]);
  });

  it('ignores a target that a team has already reached', () => {
    const match = createMatch([['A', 5]], { kind: 'tiebreaker', targetScore: 7 });

    expect(
      projectMatches([match], [{ type: 'setTargetScore', ...getMatchTarget(match), targetScore: 5 }]),
    ).toEqual([match]);
  });

  it.each([
    ['rematch', 13],
    ['tiebreaker', 7],
  ])('plays a %s to %i with the same players', (kind, targetScore) => {
    const match = createMatch([['A', 3]], { targetScore: 3 });

    const [, replay] = projectMatches([match], [createReplayOperation(match, kind)]);

    expect(replay).toMatchObject({
      kind,
      targetScore,
      seriesId: match.seriesId,
      teams: [
        { participantIds: ['lea'], score: 0 },
        { participantIds: ['karim'], score: 0 },
      ],
    });
  });
});

describe('operationSchema', () => {
  it.each([0, 7, 2.5, true])('rejects points of %s and names the field', (points) => {
    const { error } = operationSchema.safeParse(createEndOperation(createMatch(), { side: 'A', points }));

    expect(error.issues.map(({ path }) => path)).toEqual([['end', 'points']]);
  });
});
