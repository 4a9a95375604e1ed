import { getDocumentAsync } from 'expo-document-picker';
import type { PickedDocument } from './documentPicker.types';

export async function pickDocument(): Promise<PickedDocument | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  return { name: asset.name, bytes: asset.size, file: asset.file, discard: () => URL.revokeObjectURL(asset.uri) };
}
