import { api } from '@/api';

import type { LocalFile, Upload, UploadPurpose } from '../types';

// Long enough for a resized photo on a 2G connection.
const UPLOAD_TIMEOUT_MS = 180_000;

interface UploadOptions {
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export function uploadFile(
  { uri, name, mimeType }: LocalFile,
  purpose: UploadPurpose,
  { onProgress, signal }: UploadOptions = {},
): Promise<Upload> {
  const formData = new FormData();
  formData.append('purpose', purpose);
  // React Native streams a part with a `uri` from disk. The DOM typings only know Blob.
  formData.append('file', { uri, name, type: mimeType } as unknown as Blob);

  return api.postForm('/uploads', formData, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  });
}
