import { decodeTile } from './tileFormat';

const ADDRESS = { zoom: 4, x: 8, y: 4 };
const formatTile = (fields: object) => JSON.stringify({ version: 1, layers: {}, towns: [], ...fields });

it('accumulates the deltas of a path', () => {
  const tile = decodeTile(formatTile({ layers: { road: [[10, 20, 5, -30]] } }), ADDRESS);

  expect(tile.layers.get('road')).toEqual([
    {
      vertices: [
        { x: 10, y: 20 },
        { x: 15, y: -10 },
      ],
      bounds: { left: 10, top: -10, right: 15, bottom: 20 },
    },
  ]);
});

it('converts towns to world units', () => {
  const tile = decodeTile(formatTile({ towns: [['Éguilles', 2048, 0, 8000]] }), ADDRESS);

  expect(tile.towns).toEqual([{ name: 'Éguilles', x: 8.5 / 16, y: 0.25, population: 8000 }]);
});

it('rejects an unknown format version', () => {
  expect(() => decodeTile(formatTile({ version: 2 }), ADDRESS)).toThrow('version');
});
