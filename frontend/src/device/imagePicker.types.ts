export interface PickedImage {
  /** For a preview on this device. */
  uri: string;
  width: number;
  height: number;
  /** Unknown on a phone, where the image is first shrunk. */
  bytes?: number;
  /** What to append to a form. */
  file: Blob;
}
