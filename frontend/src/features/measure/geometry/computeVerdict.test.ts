import fc from 'fast-check';

import { computeVerdict } from './computeVerdict';

/** Parses "A100 B120? 140": an optional team, the distance in mm, and "?" for an uncertain circle. */
function parseBoules(text) {
  return [...text.matchAll(/([AB]?)([\d.]+)(\??)/g)].map(([, team, distance, mark]) => ({
    distanceMm: Number(distance),
    team: team || null,
    isUncertain: mark === '?',
  }));
}

const computeTestVerdict = (text, options = {}) =>
  computeVerdict({ boules: parseBoules(text), isApproximate: false, ...options });

it('ranks the boules and states the margin', () => {
  expect(computeTestVerdict('300 100 140')).toMatchObject({
    ranking: [1, 2, 0],
    scoringIndex: 1,
    marginMm: 40,
  });
});

it('has no scorer without boules', () => {
  expect(computeTestVerdict('')).toMatchObject({ ranking: [], scoringIndex: null, tie: false, points: null });
});

it('has no margin with a single boule', () => {
  expect(computeTestVerdict('100')).toMatchObject({
    scoringIndex: 0,
    marginMm: null,
    isTapeSuggested: false,
  });
});

it.each([
  { boules: '100 104.9', expected: true },
  { boules: '100 105', expected: false },
  { boules: '0 0', expected: true },
])('gives tie=$expected for $boules', ({ boules, expected }) => {
  expect(computeTestVerdict(boules).tie).toBe(expected);
});

it.each([
  { boules: '100 109.9', isApproximate: false, expected: true },
  { boules: '100 110', isApproximate: false, expected: false },
  { boules: '400 439', isApproximate: false, expected: false },
  { boules: '400 439', isApproximate: true, expected: true },
  { boules: '400 441', isApproximate: true, expected: false },
])(
  'gives isTapeSuggested=$expected for $boules, isApproximate=$isApproximate',
  ({ boules, isApproximate, expected }) => {
    expect(computeTestVerdict(boules, { isApproximate }).isTapeSuggested).toBe(expected);
  },
);

describe('points', () => {
  it("counts each boule closer than the opponents' best", () => {
    const { points } = computeTestVerdict('B100 B150 A200 B250');

    expect(points).toEqual({ team: 'B', count: 2, doubtfulIndices: [], isAtLeast: false });
  });

  it('still scores a tie between team-mates', () => {
    expect(computeTestVerdict('A100 A102 B200')).toMatchObject({
      tie: true,
      points: { team: 'A', count: 2 },
    });
  });

  it("marks a later point within 5 mm of the opponents' best as doubtful", () => {
    expect(computeTestVerdict('A100 A197 B200').points).toMatchObject({ count: 2, doubtfulIndices: [1] });
  });

  it.each(['A100 A150', 'A100 A150 180 B200'])('gives at least 2 for %s', (boules) => {
    expect(computeTestVerdict(boules).points).toMatchObject({ count: 2, isAtLeast: true });
  });

  it.each(['100 A150 B200', 'A100 B103', 'A100 103', 'A100 A101 B103'])('gives none for %s', (boules) => {
    expect(computeTestVerdict(boules).points).toBeNull();
  });
});

describe('circles to check', () => {
  it('includes an uncertain jack', () => {
    expect(computeTestVerdict('100', { isJackUncertain: true }).circlesToCheck.jack).toBe(true);
  });

  it.each([
    { boules: '100? 150? 200?', expected: [0, 1] },
    { boules: '100 150 200?', expected: [] },
    { boules: 'A100 A150 B200? B250?', expected: [2] },
  ])('includes only the deciding boules of $boules', ({ boules, expected }) => {
    expect(computeTestVerdict(boules).circlesToCheck.bouleIndices).toEqual(expected);
  });
});

it('gives the same margin and points in any order of the boules', () => {
  const boule = fc.record({ distanceMm: fc.nat(300), team: fc.constantFrom('A', 'B', null) });
  const uniqueBoules = fc.uniqueArray(boule, { maxLength: 12, selector: ({ distanceMm }) => distanceMm });
  const summarizeVerdict = (boules) => {
    const { marginMm, points } = computeVerdict({ boules, isApproximate: false });
    return [marginMm, points?.team, points?.count, points?.isAtLeast, points?.doubtfulIndices.length];
  };

  const property = fc.property(uniqueBoules, (boules) => {
    expect(summarizeVerdict([...boules].reverse())).toEqual(summarizeVerdict(boules));
  });
  fc.assert(property, { seed: 1 });
});
