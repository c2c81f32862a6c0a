import type { Schemas } from '@/api';

export type Upload = Schemas['UploadResponse'];
export type UploadPurpose = Schemas['UploadPurpose'];

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}
