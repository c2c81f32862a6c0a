import type { components } from '@/api/schema';

import { readBody } from './apiClient';
import type { ApiUser } from './users';

type Schemas = components['schemas'];

export function uploadFile(
  user: ApiUser,
  purpose: Schemas['UploadPurpose'],
  content: Uint8Array,
): Promise<Schemas['UploadResponse']> {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', new Blob([new Uint8Array(content)]), 'upload');
  // The schema types the binary field as a string, so the serializer supplies the real body.
  const body = { purpose, file: '' };
  return readBody(user.api.POST('/uploads', { body, bodySerializer: () => form }));
}
