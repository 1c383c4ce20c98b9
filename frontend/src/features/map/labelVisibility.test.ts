import { createBounds } from './bounds';
import { isLabelLegible } from './labelVisibility';

const AREA = {
  visibleBounds: { left: 0, top: 0, right: 390, bottom: 600 },
  coveredBounds: { left: 330, top: 0, right: 390, bottom: 160 },
};

it.each([
  { name: 'in the clear', x: 100, y: 100, expected: true },
  { name: 'below the control', x: 350, y: 200, expected: true },
  { name: 'across the edge', x: 100, y: 600, expected: false },
  { name: 'under the control', x: 320, y: 100, expected: false },
])('returns $expected for a name $name', ({ x, y, expected }) => {
  expect(isLabelLegible(createBounds({ x, y }, 60, 20), AREA)).toBe(expected);
});
