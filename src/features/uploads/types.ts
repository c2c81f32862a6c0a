import type { Schemas } from '@/api';

export type Upload = Schemas['UploadResponse'];
export type UploadPurpose = Schemas['UploadPurpose'];

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** An image that the server holds. */
export interface StoredImage {
  id: string;
  url: string;
  thumbnailUrl: string | null;
  /** When the server deletes the upload. Absent once it is attached to something. */
  expiresAtMs?: number;
}

export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}
