import fc from 'fast-check';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import { createSamples, type Segment } from '@test/sampleSequences';

import { getLevelStatus, updateLevelState } from './levelState';

/** One reading per sample, from `fromMs` on. */
function replaySegments(segments: Segment[], fromMs = 0) {
  let state = null;
  return createSamples(segments)
    .map((sample) => (state = updateLevelState(state, sample)))
    .filter(({ timestampMs }) => timestampMs > fromMs + 1)
    .map((reading) => ({ ...reading, status: getLevelStatus(reading) }));
}

function getTransitions(readings) {
  return readings.map(({ status }) => status).filter((status, index, all) => status !== all[index - 1]);
}

describe.each([60, 5])('at %i Hz', (rateHz) => {
  it.each([
    { degrees: 0, expected: 'level' },
    { degrees: 2.99, expected: 'level' },
    { degrees: 3.01, expected: 'tilted' },
    { degrees: 9.99, expected: 'tilted' },
    { degrees: 10.01, expected: 'distorted' },
    { degrees: 90, expected: 'upright' },
    { degrees: 179, expected: 'screenDown' },
    { degrees: 180, expected: 'screenDown' },
  ])('reads a steady $degrees° as $expected', ({ degrees, expected }) => {
    expect(getTransitions(replaySegments([{ degrees, rateHz }]))).toEqual(['starting', expected]);
  });

  it('changes once in each direction on a slow sweep across 3° and back', () => {
    const sweep = [
      { degrees: 1, endDegrees: 5, durationMs: 8000, rateHz },
      { degrees: 5, endDegrees: 1, durationMs: 8000, rateHz },
    ];

    expect(getTransitions(replaySegments(sweep))).toEqual(['starting', 'level', 'tilted', 'level']);
  });

  it('becomes level just inside the limit once the phone has settled there', () => {
    const readings = replaySegments([
      { degrees: 6, rateHz },
      { degrees: 2.9, durationMs: 5000, rateHz },
    ]);

    expect(readings.at(-1).status).toBe('level');
  });

  it('never reads as level while shaking', () => {
    const readings = replaySegments([{ tremor: 'shaking', durationMs: 5000, rateHz }]);

    expect(getTransitions(readings)).not.toContain('level');
  });

  it('leaves level on the sample of a jolt, and returns afterwards', () => {
    const jolt = { gravity: [0, 0, 1.8], durationMs: 1000 / rateHz, rateHz };

    expect(getTransitions(replaySegments([{ rateHz }, jolt, { rateHz }], 1000))).toEqual(['moving', 'level']);
  });

  it('stays level under hand tremor', () => {
    const readings = replaySegments([{ degrees: 1, tremor: 'hand', durationMs: 10_000, rateHz }], 1000);

    expect(getTransitions(readings)).toEqual(['level']);
  });

  it('is never level with an angle above 3°, for any sequence', () => {
    const segment = fc.record({
      degrees: fc.double({ min: 0, max: 6, noNaN: true }),
      durationMs: fc.integer({ min: 200, max: 900 }),
      tremor: fc.constantFrom('none', 'hand'),
      rateHz: fc.constant(rateHz),
    });

    fc.assert(
      fc.property(fc.array(segment, { maxLength: 8 }), (segments) =>
        replaySegments(segments).every(({ status, tiltDegrees }) => status !== 'level' || tiltDegrees <= 3),
      ),
      { seed: 3 },
    );
  });
});

it('keeps the angle within 0.3° under hand tremor that moves raw samples by 2°', () => {
  const readings = replaySegments([{ degrees: 5, tremor: 'hand', durationMs: 10_000 }], 1000);

  expect(Math.max(...readings.map(({ tiltDegrees }) => Math.abs(tiltDegrees - 5)))).toBeLessThan(0.3);
});

it.each([3, 5, 10, 30])('covers nine tenths of a %i° step within 150 ms of samples', (degrees) => {
  const readings = replaySegments([{}, { degrees, durationMs: 150 }]);

  expect(readings.at(-1).tiltDegrees).toBeGreaterThan(degrees * 0.9);
});

it('does not overshoot a step', () => {
  expect(maxBy(replaySegments([{}, { degrees: 10 }]), 'tiltDegrees').tiltDegrees).toBeLessThanOrEqual(10);
});

it.each([3, 10])('does not flicker when held by hand at the %i° limit', (degrees) => {
  const readings = replaySegments([{ degrees, tremor: 'hand', durationMs: 10_000 }], 1000);

  expect(getTransitions(readings)).toHaveLength(1);
});

it('does not read as level while swinging through flat', () => {
  const swing = [{ degrees: 20 }, { degrees: 20, endDegrees: -20, durationMs: 1200 }];

  expect(getTransitions(replaySegments(swing))).not.toContain('level');
});

it('stays level through the vibration of a haptic tick', () => {
  const vibration = [0.2, -0.2, 0.15, -0.15].map((x) => ({ gravity: [x, 0, 1], durationMs: 17 }));

  expect(getTransitions(replaySegments([{}, ...vibration, {}], 1000))).toEqual(['level']);
});

it.each([
  { gravity: [0, 0, 0], expected: 'moving' },
  { gravity: [0, 0, 1.02], expected: 'level' },
  { gravity: [0, 0, 1.5], expected: 'moving' },
])('reads $gravity as $expected, with a finite angle', ({ gravity, expected }) => {
  expect(replaySegments([{ gravity }]).at(-1)).toMatchObject({ status: expected, tiltDegrees: 0 });
});

it('discards the history after a gap in delivery', () => {
  const levelState = replaySegments([{}]).at(-1);

  const state = updateLevelState(levelState, { gravity: [0, 0.1, 0.995], timestampMs: 9000 });

  expect(getLevelStatus(state)).toBe('starting');
});

it.each([
  [0, 'top'],
  [45, 'topRight'],
  [90, 'right'],
  [135, 'bottomRight'],
  [180, 'bottom'],
  [225, 'bottomLeft'],
  [270, 'left'],
  [315, 'topLeft'],
])('names the high side at %i° from the top edge %s', (highSideDegrees, expected) => {
  expect(replaySegments([{ degrees: 6, highSideDegrees }]).at(-1).highSide).toBe(expected);
});

it('keeps one high side when held by hand between two of them', () => {
  const readings = replaySegments(
    [{ degrees: 5, highSideDegrees: 22.5, tremor: 'hand', durationMs: 10_000 }],
    1000,
  );

  expect(uniq(readings.map(({ highSide }) => highSide))).toHaveLength(1);
});
