import { File, Paths } from 'expo-file-system';

import { getAuthorizationHeaders, resolveFileUrl } from '@/api';
import { registerUserDataReset } from '@/lib/userData';

// One fixed name, so that the device holds at most one proof at a time.
const FILE_NAME = 'proof-document.pdf';

let downloadedFile: File | null = null;

/** Downloads a proof, which needs the bearer token, and opens it in the system's PDF viewer. */
export async function openProofPdf(path: string): Promise<void> {
  downloadedFile = await File.downloadFileAsync(
    resolveFileUrl(path),
    new File(Paths.cache, FILE_NAME),
    {
      headers: await getAuthorizationHeaders(),
      idempotent: true,
    },
  );
  await downloadedFile.preview();
}

export function deleteProofPdf(): void {
  if (downloadedFile?.exists) downloadedFile.delete();
  downloadedFile = null;
}

registerUserDataReset(deleteProofPdf);
