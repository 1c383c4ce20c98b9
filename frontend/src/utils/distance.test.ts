import { computeDistanceKm } from './distance';

it.each([
  { name: 'the same point', from: { lat: 43.3, lng: 5.4 }, to: { lat: 43.3, lng: 5.4 }, expectedKm: 0 },
  { name: 'one degree of latitude', from: { lat: 43, lng: 5 }, to: { lat: 44, lng: 5 }, expectedKm: 111.2 },
  {
    name: 'one degree of longitude at 60° N',
    from: { lat: 60, lng: 0 },
    to: { lat: 60, lng: 1 },
    expectedKm: 55.6,
  },
  {
    name: 'points across the antimeridian',
    from: { lat: 0, lng: 179.5 },
    to: { lat: 0, lng: -179.5 },
    expectedKm: 111.2,
  },
  {
    name: 'antipodal points',
    from: { lat: 43.3, lng: 5 },
    to: { lat: -43.3, lng: -175 },
    expectedKm: 20015.1,
  },
])('returns $expectedKm km for $name', ({ from, to, expectedKm }) => {
  expect(computeDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});
