import { decodeTile } from './tileFormat';
import { buildPathData, computeTileWindow } from './tilePaths';

const SOURCE = { zoom: 8, x: 0, y: 0 };
// At zoom 9, one tile unit is one path unit.
const TOP_LEFT_WINDOW = computeTileWindow({ zoom: 9, x: 0, y: 0 }, SOURCE);

function decodePaths(deltas: number[]) {
  const text = JSON.stringify({ version: 1, layers: { road: [deltas] }, towns: [] });
  return decodeTile(text, SOURCE).layers.get('road') ?? [];
}

it('rounds the corner between long segments with a limited radius', () => {
  const paths = decodePaths([0, 0, 1000, 0, 0, 1000]);

  expect(buildPathData(paths, false, TOP_LEFT_WINDOW)).toBe('M0 0L936 0Q1000 0 1000 64L1000 1000');
});

it('curves a small ring through the midpoints of its segments', () => {
  const paths = decodePaths([0, 0, 100, 0, 0, 100, -100, 0]);

  expect(buildPathData(paths, true, TOP_LEFT_WINDOW)).toBe(
    'M0 50Q0 0 50 0Q100 0 100 50Q100 100 50 100Q0 100 0 50Z',
  );
});

it('translates to the origin of the display tile', () => {
  const tileWindow = computeTileWindow({ zoom: 9, x: 1, y: 1 }, SOURCE);

  expect(buildPathData(decodePaths([2048, 2048, 100, 200]), false, tileWindow)).toBe('M0 0L100 200');
});

it('omits a path outside the display tile', () => {
  expect(buildPathData(decodePaths([3000, 0, 100, 100]), false, TOP_LEFT_WINDOW)).toBe('');
});

it('omits the vertices that stay outside the display tile', () => {
  const paths = decodePaths([0, 0, 3000, 0, 500, 500, 0, 500]);

  expect(buildPathData(paths, false, TOP_LEFT_WINDOW)).not.toContain('3500 500');
});

it('keeps a ring that surrounds the display tile', () => {
  const paths = decodePaths([-500, -500, 4000, 0, 0, 4000, -4000, 0]);

  expect(buildPathData(paths, true, TOP_LEFT_WINDOW).match(/Q/g)).toHaveLength(4);
});
