import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/api';
import { pickImages, uploadFile, type LocalImage } from '@/features/uploads';

const PHOTO_MAX_DIMENSION = 640;

export interface ProfilePhoto {
  url: string | null;
  isChanged: boolean;
  /** The uploaded fraction from 0 to 1, or null while nothing is uploading. */
  uploadProgress: number | null;
  choosePhoto: () => Promise<void>;
  /** Resolves to the `photoId` to save: undefined if unchanged, and null if removed. */
  uploadPhoto: () => Promise<string | null | undefined>;
}

/** The photo in a profile form. It leaves the phone only when the form is saved. */
export function useProfilePhoto(): ProfilePhoto {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const [replacement, setReplacement] = useState<LocalImage | null>();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  const isChanged = replacement !== undefined;
  const url = isChanged ? (replacement?.uri ?? null) : user.photoUrl;

  async function choosePhoto(): Promise<void> {
    const [image] = await pickImages({
      limit: 1,
      maxDimension: PHOTO_MAX_DIMENSION,
      facing: 'front',
      extraActions: url
        ? [
            {
              label: t('photo.remove'),
              icon: 'trash-outline',
              destructive: true,
              onPress: (): void => setReplacement(null),
            },
          ]
        : [],
    });
    if (image) setReplacement(image);
  }

  async function uploadPhoto(): Promise<string | null | undefined> {
    if (!replacement) return replacement;
    setUploadProgress(0);
    try {
      const upload = await uploadFile(replacement, 'avatar', { onProgress: setUploadProgress });
      return upload.id;
    } finally {
      setUploadProgress(null);
    }
  }

  return { url, isChanged, uploadProgress, choosePhoto, uploadPhoto };
}
