import { Directory, Paths } from 'expo-file-system';
import { reportCrash } from './crashReports';

export const SHARED_FOLDER = 'Shared';
/** Where Expo's pickers leave their copies: a roster with surnames, or a photo with its location. */
const PICKED_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** These files are not encrypted, so they go at each launch and with the rest of the club's data. */
export function deleteTemporaryFiles(): void {
  for (const name of [SHARED_FOLDER, ...PICKED_FOLDERS]) {
    try {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    } catch (error) {
      // A file that will not go must not stop a launch or a sign-out.
      reportCrash(error);
    }
  }
}
