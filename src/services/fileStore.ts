/** A moderator's downloaded proof. One fixed name keeps at most one in the cache directory. */
export const PROOF_PDF_FILE_NAME = 'proof-document.pdf';

/** Durable files, which the system does not evict as it does the cache directory. */
export interface FileStore {
  /** Copies the file at `sourceUri` and resolves to the copy's name. */
  saveFile: (sourceUri: string) => Promise<string>;
  /** A URI is valid for this run only: iOS moves the app's directories at each update. */
  getFileUri: (fileName: string) => string;
  deleteFile: (fileName: string) => void;
  /** Also deletes the cached copies of the photos and documents that the user picked. */
  deleteAllFiles: () => void;
}
