import fc from 'fast-check';

import { findNearestPoint } from '../overlay/placeLabels';
import { computeDistance } from '../overlay/viewTransform';
import { placeLoupe } from './placeLoupe';

it.each([320, 390, 430])('keeps the loupe 30 pt or more from the finger at %i pt wide', (width) => {
  const finger = fc.record({ x: fc.integer({ min: 0, max: width }), y: fc.integer({ min: 0, max: 400 }) });

  fc.assert(
    fc.property(finger, (point) => {
      const rect = placeLoupe(point, { width, height: 400 });
      expect(computeDistance(findNearestPoint(rect, point), point)).toBeGreaterThanOrEqual(30);
    }),
    { seed: 1, numRuns: 500 },
  );
});
