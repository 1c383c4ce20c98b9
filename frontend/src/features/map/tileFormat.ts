import { z } from 'zod';

import type { Point } from '@/utils/geometry';

import type { Bounds } from './types';

/** Tile units along one side of a tile. */
export const TILE_EXTENT = 4096;
/** The two zoom levels that have tile files. */
export const WORLD_ZOOM = 4;
export const DETAIL_ZOOM = 8;

/** Nested contours of the land cover, in drawing order. */
export const AREA_LAYER_NAMES = [
  'vegetation1',
  'vegetation2',
  'vegetation3',
  'vegetation4',
  'vegetation5',
  'settlement1',
  'settlement2',
  'settlement3',
] as const;

const layerNameSchema = z.enum([
  ...AREA_LAYER_NAMES,
  'river',
  'border',
  'railway',
  'road',
  'highway',
  'shoreline',
]);

const tileSchema = z.object({
  version: z.literal(1),
  // Coordinates are not validated one by one: a tile holds thousands, written by the tile builder.
  layers: z.partialRecord(layerNameSchema, z.array(z.custom<number[]>(Array.isArray))),
  towns: z.array(z.tuple([z.string(), z.number(), z.number(), z.number()])),
});

export type LayerName = z.infer<typeof layerNameSchema>;

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** A ring or a line, in tile units. */
export interface TilePath {
  vertices: Point[];
  bounds: Bounds;
}

/** The position is in world units. */
export interface Town extends Point {
  name: string;
  population: number;
}

export interface SourceTile {
  address: TileAddress;
  layers: Map<LayerName, TilePath[]>;
  towns: Town[];
}

export function formatTileKey({ zoom, x, y }: TileAddress): string {
  return `${zoom}_${x}_${y}`;
}

function decodePath(deltas: readonly number[]): TilePath {
  const vertices: Point[] = [];
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  let x = 0;
  let y = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index] ?? 0;
    y += deltas[index + 1] ?? 0;
    vertices.push({ x, y });
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  }
  return { vertices, bounds };
}

/** Parses the text of a `.tile` file. Throws if its version or shape is not supported. */
export function decodeTile(text: string, address: TileAddress): SourceTile {
  const { layers, towns } = tileSchema.parse(JSON.parse(text));
  const tileCount = 2 ** address.zoom;
  return {
    address,
    layers: new Map(layerNameSchema.options.map((name) => [name, (layers[name] ?? []).map(decodePath)])),
    towns: towns.map(([name, x, y, population]) => ({
      name,
      population,
      x: (address.x + x / TILE_EXTENT) / tileCount,
      y: (address.y + y / TILE_EXTENT) / tileCount,
    })),
  };
}
