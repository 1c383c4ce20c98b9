import {
  BUBBLE_RADIUS,
  computeBubbleOffset,
  DISTORTION_RING_RADIUS,
  LEVEL_RING_RADIUS,
  RIM_RADIUS,
} from './bubbleGeometry';

it.each([
  { highSide: 'top', gravity: [0, 0.05, 1], expected: { x: 0, y: -20 } },
  { highSide: 'right', gravity: [-0.05, 0, 1], expected: { x: 20, y: 0 } },
  { highSide: 'bottom', gravity: [0, -0.05, 1], expected: { x: 0, y: 20 } },
  { highSide: 'left', gravity: [0.05, 0, 1], expected: { x: -20, y: 0 } },
])('moves toward a raised $highSide edge', ({ gravity, expected }) => {
  expect(computeBubbleOffset({ gravity, tiltDegrees: 3 })).toEqual({
    x: expect.closeTo(expected.x),
    y: expect.closeTo(expected.y),
  });
});

it.each([
  { tiltDegrees: 0, expectedRadius: BUBBLE_RADIUS },
  { tiltDegrees: 3, expectedRadius: LEVEL_RING_RADIUS },
  { tiltDegrees: 10, expectedRadius: DISTORTION_RING_RADIUS },
  { tiltDegrees: 180, expectedRadius: RIM_RADIUS },
])(
  'reaches the radius $expectedRadius with its outer edge at $tiltDegrees°',
  ({ tiltDegrees, expectedRadius }) => {
    const { x, y } = computeBubbleOffset({ gravity: [0.1, 0.2, 1], tiltDegrees });

    expect(Math.hypot(x, y) + BUBBLE_RADIUS).toBeCloseTo(expectedRadius);
  },
);
