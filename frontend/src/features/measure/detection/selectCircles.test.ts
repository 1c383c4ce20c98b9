import { selectCircles } from './selectCircles';

const createCandidate = (x, r, overrides) => ({
  x,
  y: 500,
  r,
  bouleProbability: 0.001,
  jackProbability: 0.001,
  errorRatio: 0.01,
  score: 0.8,
  ...overrides,
});
const createBoule = (x, overrides = {}) => createCandidate(x, 50, { bouleProbability: 0.99, ...overrides });
const createJack = (x, overrides = {}) => createCandidate(x, 20, { jackProbability: 0.99, ...overrides });
const BOULES = [createBoule(300), createBoule(700)];

it('returns clear candidates as certain', () => {
  const { jack, boules } = selectCircles([...BOULES, createJack(500)]);

  expect([jack, ...boules].map((circle) => circle.isUncertain)).toEqual([false, false, false]);
});

it('finds a jack with no boule to compare it with', () => {
  expect(selectCircles([createJack(500)])).toMatchObject({ jack: { x: 500 }, boules: [] });
});

it('takes a painted sphere of the size of the boules for a boule', () => {
  const painted = createCandidate(500, 50, { bouleProbability: 0.15, jackProbability: 0.84 });

  const { jack, boules } = selectCircles([...BOULES, painted]);

  expect(jack).toBeNull();
  expect(boules).toHaveLength(3);
});

it('takes a dark sphere of the size of a jack for the jack', () => {
  const dark = createCandidate(500, 20, { bouleProbability: 0.75, jackProbability: 0.24 });

  expect(selectCircles([...BOULES, dark]).jack).toMatchObject({ x: 500 });
});

it('rejects a round pebble that is too small for a jack', () => {
  expect(selectCircles([...BOULES, createJack(500, { r: 7, jackProbability: 0.9 })]).jack).toBeNull();
});

it('marks the jack as uncertain when it has an equally likely rival', () => {
  expect(selectCircles([...BOULES, createJack(450), createJack(550)]).jack.isUncertain).toBe(true);
});

it('marks a boule on which both networks are doubtful as uncertain', () => {
  const { boules } = selectCircles([...BOULES, createBoule(500, { bouleProbability: 0.8, score: 0.6 })]);

  expect(boules.filter((boule) => boule.isUncertain)).toMatchObject([{ x: 500 }]);
});

it('rejects a shadow with a low heatmap score', () => {
  const shadow = createBoule(500, { bouleProbability: 0.6, score: 0.25 });

  expect(selectCircles([...BOULES, shadow]).boules).toHaveLength(2);
});

it('keeps the 12 likeliest boules', () => {
  const clear = Array.from({ length: 12 }, (_, index) => createBoule(200 + 110 * index));

  const { boules } = selectCircles([createBoule(90, { bouleProbability: 0.8 }), ...clear]);

  expect(new Set(boules.map((boule) => boule.x))).toEqual(new Set(clear.map((boule) => boule.x)));
});
