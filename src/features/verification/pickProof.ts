import { getDocumentAsync } from 'expo-document-picker';

import { showToast } from '@/components/ui';
import { pickImages, resizeImage, type LocalFile } from '@/features/uploads';
import { i18n } from '@/i18n';

export const PDF_MIME_TYPE = 'application/pdf';

const MAX_DOCUMENT_MEGABYTES = 10;
// Larger than a listing photo, so that small print stays legible.
const MAX_PHOTO_DIMENSION = 2400;

export async function pickProofPhoto(): Promise<LocalFile | undefined> {
  const [photo] = await pickImages({ limit: 1, maxDimension: MAX_PHOTO_DIMENSION });
  return photo;
}

/** Resolves to undefined when the user cancels, or after telling them why the file is unusable. */
export async function pickProofDocument(): Promise<LocalFile | undefined> {
  try {
    const { assets } = await getDocumentAsync({ type: [PDF_MIME_TYPE, 'image/*'], base64: false });
    if (!assets?.[0]) return undefined;
    const { uri, name, mimeType = PDF_MIME_TYPE, size = 0 } = assets[0];

    if (mimeType !== PDF_MIME_TYPE) return await resizeImage(uri, MAX_PHOTO_DIMENSION);
    if (size < MAX_DOCUMENT_MEGABYTES * 1024 * 1024) return { uri, name, mimeType };
    showToast({
      tone: 'error',
      message: i18n.t('verification:proof.tooLarge', { limit: MAX_DOCUMENT_MEGABYTES }),
    });
  } catch {
    showToast({ tone: 'error', message: i18n.t('verification:proof.unreadable') });
  }
  return undefined;
}
