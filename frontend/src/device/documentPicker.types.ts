export interface PickedDocument {
  name: string;
  bytes?: number;
  /** What to append to a form. */
  file: Blob;
  /** Deletes the app's copy, where there is one. */
  discard(): void;
}
