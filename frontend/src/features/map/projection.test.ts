import { convertKmToWorldUnits, projectCoordinates } from './projection';

it.each([
  { lat: 0, lng: 0, x: 0.5, y: 0.5 },
  { lat: 66.51326, lng: -90, x: 0.25, y: 0.25 },
  { lat: -66.51326, lng: 180, x: 1, y: 0.75 },
  { lat: 90, lng: -180, x: 0, y: 0 },
])('projects ($lat, $lng) to ($x, $y)', ({ lat, lng, x, y }) => {
  expect(projectCoordinates({ lat, lng })).toEqual({ x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) });
});

it('doubles the world length of a kilometre at 60° N', () => {
  expect(convertKmToWorldUnits(1, 60) / convertKmToWorldUnits(1, 0)).toBeCloseTo(2);
});
