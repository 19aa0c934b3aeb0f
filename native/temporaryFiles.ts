import { Directory, Paths } from 'expo-file-system';

export const INCOMING_DIRECTORY_NAME = 'incoming';
export const OUTGOING_DIRECTORY_NAME = 'outgoing';
/** Where Expo's modules leave their copies. A picked photo still has its EXIF position there. */
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Leaves the rest of the cache, which holds unpacked assets that the running app uses. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [
    INCOMING_DIRECTORY_NAME,
    OUTGOING_DIRECTORY_NAME,
    ...LIBRARY_DIRECTORY_NAMES,
  ]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
