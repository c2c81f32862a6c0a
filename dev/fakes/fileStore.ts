import type { FileStore } from '@/services/fileStore';

const KEY_PREFIX = 'file:';

const objectUrls = new Map<string, string>();

function createObjectUrl(fileName: string): string {
  const content = localStorage.getItem(KEY_PREFIX + fileName) ?? '';
  const bytes = Uint8Array.from(content, (character) => character.charCodeAt(0));
  return URL.createObjectURL(new Blob([bytes]));
}

/** Keeps files in localStorage, one character a byte, because expo-file-system needs a phone. */
export const browserFileStore: FileStore = {
  async saveFile(sourceUri) {
    const bytes = new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
    const content = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
    const fileName = crypto.randomUUID();
    localStorage.setItem(KEY_PREFIX + fileName, content);
    return fileName;
  },
  getFileUri(fileName) {
    const objectUrl = objectUrls.get(fileName) ?? createObjectUrl(fileName);
    objectUrls.set(fileName, objectUrl);
    return objectUrl;
  },
  deleteFile: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  deleteAllFiles: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .forEach((key) => localStorage.removeItem(key)),
};
