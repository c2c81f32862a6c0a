import { File, Paths } from 'expo-file-system';

import { PROOF_PDF_FILE_NAME } from '../fileStore';
import { documentFileStore } from './fileStore';

let source: File;
let fileName: string;

function getSavedFile(): File {
  return new File(documentFileStore.getFileUri(fileName));
}

beforeEach(async () => {
  source = new File(Paths.cache, 'photo.jpg');
  await source.write('content');
  fileName = await documentFileStore.saveFile(source.uri);
});

test('a saved file survives the eviction of its source from the cache', async () => {
  source.delete();

  expect(await getSavedFile().text()).toBe('content');
});

test.each(['deleteFile', 'deleteAllFiles'] as const)('%s is idempotent', (method) => {
  documentFileStore[method](fileName);
  documentFileStore[method](fileName);

  expect(getSavedFile().exists).toBe(false);
});

test('deleteAllFiles deletes the cached copy of a picked photo', () => {
  const pickedPhoto = new File(Paths.cache, 'ImagePicker', 'photo.heic');
  pickedPhoto.create({ intermediates: true });

  documentFileStore.deleteAllFiles();

  expect(pickedPhoto.exists).toBe(false);
});

test('deleteAllFiles deletes a proof PDF that an earlier run downloaded', () => {
  const proof = new File(Paths.cache, PROOF_PDF_FILE_NAME);
  proof.create();

  documentFileStore.deleteAllFiles();

  expect(proof.exists).toBe(false);
});
