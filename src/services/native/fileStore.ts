import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { PROOF_PDF_FILE_NAME, type FileStore } from '../fileStore';

// Expo's camera, pickers and image manipulator leave their copies in these cache directories.
const PICKER_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

function getDirectory(): Directory {
  return new Directory(Paths.document, 'files');
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const documentFileStore: FileStore = {
  async saveFile(sourceUri) {
    getDirectory().create({ idempotent: true });
    const source = new File(sourceUri);
    const copy = new File(getDirectory(), randomUUID() + source.extension);
    await source.copy(copy);
    return copy.name;
  },
  getFileUri: (fileName) => new File(getDirectory(), fileName).uri,
  deleteFile: (fileName) => deleteIfPresent(new File(getDirectory(), fileName)),
  deleteAllFiles() {
    deleteIfPresent(getDirectory());
    deleteIfPresent(new File(Paths.cache, PROOF_PDF_FILE_NAME));
    for (const name of PICKER_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
