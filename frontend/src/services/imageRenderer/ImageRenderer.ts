import type { Point } from '@/utils/geometry';

interface Stroke {
  strokeColor: string;
  strokeWidth: number;
}

export interface CircleShape extends Point, Stroke {
  kind: 'circle';
  r: number;
  fillColor?: string;
  /** Gaps are `DASH_GAP_RATIO` times as long. */
  dashLength?: number;
}

export interface LineShape extends Stroke {
  kind: 'line';
  from: Point;
  to: Point;
}

export interface RectShape extends Point {
  kind: 'rect';
  width: number;
  height: number;
  cornerRadius: number;
  fillColor: string;
}

/** One line in the display font, centred on its point. It shrinks to fit `maxWidth`. */
export interface TextShape extends Point {
  kind: 'text';
  text: string;
  fontSize: number;
  maxWidth: number;
  color: string;
}

export type Shape = CircleShape | LineShape | RectShape | TextShape;

export const DASH_GAP_RATIO = 2;

export interface Bitmap {
  width: number;
  height: number;
  rgbaBytes: Uint8Array;
}

export interface Drawing {
  /** Size of the output in pixels. */
  width: number;
  height: number;
  /** Drawn unscaled at the top-left corner, under the shapes. */
  bitmap: Bitmap;
  shapes: readonly Shape[];
  /** Output pixels per unit of the shapes' coordinates. */
  shapeScale: number;
}

export interface ImageRenderer {
  renderJpeg(drawing: Drawing): Promise<Uint8Array<ArrayBuffer>>;
}
