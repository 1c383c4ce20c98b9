export interface PickedPhoto {
  /** A URI that image components can load. */
  uri: string;
  /** The value to append to a FormData. */
  file: Blob;
}

export interface PhotoPicker {
  /** Opens the system's photo picker. Resolves to an empty list when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
}
