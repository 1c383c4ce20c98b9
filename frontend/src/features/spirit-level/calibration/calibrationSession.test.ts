import fc from 'fast-check';

import { createSamples, type Segment } from '@test/sampleSequences';

import { addSample, INITIAL_SESSION, READING_DURATION_MS, startReading } from './calibrationSession';

const HANDLING: Segment = { tremor: 'shaking', durationMs: 600 };

function addSegments(session, ...segments: Segment[]) {
  return createSamples(segments, session.lastTimestampMs).reduce(addSample, session);
}

function takeReading(session, segment: Segment) {
  return addSegments(startReading(session), { durationMs: READING_DURATION_MS + 400, ...segment });
}

function takeBothReadings({ highSideDegrees = 0, ...table }: Segment) {
  const session = addSegments(takeReading(INITIAL_SESSION, { ...table, highSideDegrees }), HANDLING);
  return takeReading(session, { ...table, highSideDegrees: highSideDegrees + 180 });
}

it.each([60, 5])('finds the offset whatever the slope of the table, at %i Hz', (rateHz) => {
  const offset = fc.double({ min: -0.045, max: 0.045, noNaN: true });
  const table = fc.record({
    degrees: fc.double({ min: 0, max: 5, noNaN: true }),
    highSideDegrees: fc.integer({ min: 0, max: 359 }),
    offsetG: fc.tuple(offset, offset),
  });

  fc.assert(
    fc.property(table, (segment) => {
      expect(takeBothReadings({ ...segment, rateHz }).result).toEqual({
        offsetXG: expect.closeTo(segment.offsetG[0], 5),
        offsetYG: expect.closeTo(segment.offsetG[1], 5),
      });
    }),
    { seed: 180, numRuns: 30 },
  );
});

it('ignores the vibration from the tap', () => {
  const session = addSegments(startReading(INITIAL_SESSION), HANDLING, { durationMs: READING_DURATION_MS });

  expect(session.firstGravity).toEqual([0, 0, 1]);
});

it.each([
  { situation: 'held in the hand', segment: { tremor: 'hand' }, expected: 'moved' },
  { situation: 'drifting slowly', segment: { degrees: 0, endDegrees: 2 }, expected: 'moved' },
  { situation: 'propped up', segment: { degrees: 15 }, expected: 'notFlat' },
  { situation: 'screen down', segment: { degrees: 180 }, expected: 'notFlat' },
  { situation: 'reporting zeros', segment: { gravity: [0, 0, 0] }, expected: 'implausible' },
])('refuses a reading of a phone $situation', ({ segment, expected }) => {
  expect(takeReading(INITIAL_SESSION, segment)).toMatchObject({ error: expected, firstGravity: null });
});

it('keeps the first reading when the second one is refused', () => {
  const session = takeReading(addSegments(takeReading(INITIAL_SESSION, {}), HANDLING), { tremor: 'hand' });

  expect(session).toMatchObject({ error: 'moved', firstGravity: [0, 0, 1] });
});

it('refuses the second reading when the phone has not been handled', () => {
  const session = takeReading(takeReading(INITIAL_SESSION, { degrees: 2 }), { degrees: 2 });

  expect(session).toMatchObject({ error: 'notTurned', result: null });
});

it('refuses an offset above 4° and returns to the first reading', () => {
  expect(takeBothReadings({ offsetG: [0.08, 0] })).toMatchObject({
    error: 'implausible',
    firstGravity: null,
    result: null,
  });
});
