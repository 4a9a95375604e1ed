import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onWipe } from '@/session/store';

let shared: File | null = null;

function discard(): void {
  if (shared?.exists) shared.delete();
  shared = null;
}

onWipe(discard);

/** Opens the share sheet. The copy stays until the next one or sign-out, as the chosen app may read it later. */
export async function saveFile(name: string, mimeType: string, content: Uint8Array | string): Promise<void> {
  discard();
  shared = new File(Paths.cache, name);
  shared.create({ overwrite: true });
  shared.write(content);
  await shareAsync(shared.uri, { mimeType, dialogTitle: name });
}
