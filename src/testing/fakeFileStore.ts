import type { FileStore } from '@/services/fileStore';

export function createFakeFileStore(): FileStore & { fileNames: Set<string> } {
  const fileNames = new Set<string>();
  let fileCount = 0;

  return {
    fileNames,
    async saveFile() {
      fileCount += 1;
      const fileName = `file-${fileCount}.jpg`;
      fileNames.add(fileName);
      return fileName;
    },
    getFileUri: (fileName) => `file:///documents/${fileName}`,
    deleteFile: (fileName) => void fileNames.delete(fileName),
    deleteAllFiles: () => fileNames.clear(),
  };
}
