import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SHARED_FOLDER } from './temporaryFiles';

const SHEET_OPENS_MS = 1000;

/** Opens the share sheet. The copy outlasts it, as the chosen app may read it later. */
export async function saveFile(name: string, mimeType: string, content: Uint8Array | string): Promise<void> {
  const file = new File(Paths.cache, SHARED_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  // A refusal comes at once. On iOS no answer ever comes if the user chooses an app and then cancels in it.
  const opened = new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_MS));
  await Promise.race([shareAsync(file.uri, { mimeType, dialogTitle: name }), opened]);
}
