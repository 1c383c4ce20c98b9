/** In pixels of the photo after EXIF orientation, with the origin at its top-left corner. */
export interface Circle {
  x: number;
  y: number;
  r: number;
}

export interface PhotoSize {
  width: number;
  height: number;
}

export type Vector3 = [x: number, y: number, z: number];

export interface CameraPose {
  /** Points down, in the photo's frame: x right, y down, z along the view. A level phone gives [0, 0, 1]. */
  gravity: Vector3 | null;
  focalLength35mm: number | null;
}

export type TeamId = 'A' | 'B';
