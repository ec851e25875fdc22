export interface PickedPhoto {
  /** A local address that an image view can show while the photo uploads. */
  uri: string;
  /** The value to append to the upload's FormData. */
  file: Blob;
  fileName: string;
}

export interface PhotoPickerAdapter {
  /** Resolves to at most `maxCount` photos, or to none when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
}
