import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedDocument } from './documentPicker.types';

/** Null when the user backs out. Any type is offered, since phones disagree on what to call a CSV. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const { uri, name, size, mimeType = 'application/octet-stream' } = asset;
  return {
    name,
    bytes: size,
    // React Native's FormData takes a description of a file where the web's takes a Blob.
    file: { uri, name: 'document', type: mimeType } as unknown as Blob,
    discard() {
      const copy = new File(uri);
      if (copy.exists) copy.delete();
    },
  };
}
