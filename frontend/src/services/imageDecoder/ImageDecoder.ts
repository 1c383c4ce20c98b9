export const MAX_PHOTO_MEGAPIXELS = 100;

export type PhotoErrorCode = 'photo_missing' | 'photo_unreadable' | 'photo_too_large';

export class PhotoError extends Error {
  readonly code: PhotoErrorCode;

  constructor(code: PhotoErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'PhotoError';
    this.code = code;
  }
}

/** A scaled, and optionally mirrored, window on a photo. */
export interface PhotoView {
  /** Size of the output in pixels. */
  width: number;
  height: number;
  /** The point of the photo that appears at the centre of the output. */
  centerX: number;
  centerY: number;
  /** Output pixels per photo pixel. */
  scale: number;
  /** Swaps the x and y axes. */
  isTransposed: boolean;
  /** Reverses both axes, which is a rotation by 180°. */
  isReversed: boolean;
}

export interface DecodedPhoto {
  /** Size in pixels after EXIF orientation. */
  readonly width: number;
  readonly height: number;
  /** Returns the view's RGBA bytes, row by row. Beyond the photo's edges they are mid-grey. */
  renderView(view: PhotoView): Uint8Array;
  dispose(): void;
}

export interface ImageDecoder {
  /** Rejects with a `PhotoError`. */
  decodePhoto(photoUri: string): Promise<DecodedPhoto>;
}
