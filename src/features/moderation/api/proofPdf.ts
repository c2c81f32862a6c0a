import { File, Paths } from 'expo-file-system';

import { getAuthorizationHeaders, resolveFileUrl } from '@/api';
import { PROOF_PDF_FILE_NAME } from '@/services/fileStore';

let downloadedFile: File | null = null;

/** Downloads a proof, which needs the bearer token, and opens it in the system's PDF viewer. */
export async function openProofPdf(path: string): Promise<void> {
  downloadedFile = await File.downloadFileAsync(
    resolveFileUrl(path),
    new File(Paths.cache, PROOF_PDF_FILE_NAME),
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
