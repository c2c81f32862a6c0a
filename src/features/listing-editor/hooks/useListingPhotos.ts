import { useEffect, useEffectEvent, useState } from 'react';

import { useImageUploads, type ImageUploads, type StoredImage } from '@/features/uploads';
import { clearDraft, getDraft, saveDraft } from '@/lib/drafts';

interface PhotoDraft {
  storedImages: StoredImage[];
  /** Also counts the photos whose upload has not finished, which the draft cannot restore. */
  photoCount: number;
}

export interface ListingPhotos extends ImageUploads {
  isDirty: boolean;
  /** The photos that expired or were never sent, and that the owner has not replaced. */
  missingCount: number;
  /** Handles the server's `upload_not_found`, which does not name the uploads. */
  removeExpiredImages: () => void;
}

function isExpired(image: StoredImage | undefined): boolean {
  return (image?.expiresAtMs ?? Infinity) <= Date.now();
}

function restorePhotoDraft(draftKey: string, savedPhotos: StoredImage[]): PhotoDraft {
  const draft = getDraft<PhotoDraft>(draftKey);
  if (!draft) return { storedImages: savedPhotos, photoCount: savedPhotos.length };
  return { ...draft, storedImages: draft.storedImages.filter((image) => !isExpired(image)) };
}

/** The editor's photos. While they differ from `savedPhotos`, they are the draft `draftKey`. */
export function useListingPhotos(draftKey: string, savedPhotos: StoredImage[]): ListingPhotos {
  const [draft] = useState(() => restorePhotoDraft(draftKey, savedPhotos));
  const [missingCount, setMissingCount] = useState(draft.photoCount - draft.storedImages.length);
  const uploads = useImageUploads('listing_photo', draft.storedImages);
  const { images, storedImages } = uploads;
  const photoIds = images.map(({ key, storedImage }) => storedImage?.id ?? key).join();
  const isDirty = photoIds !== savedPhotos.map(({ id }) => id).join();

  const updateDraft = useEffectEvent(() => {
    if (isDirty) saveDraft(draftKey, { storedImages, photoCount: images.length });
    else clearDraft(draftKey);
  });
  useEffect(() => updateDraft(), [photoIds]);

  function removeExpiredImages(): void {
    const unattachedImages = images.filter(({ storedImage }) => storedImage?.expiresAtMs);
    const expiredImages = unattachedImages.filter(({ storedImage }) => isExpired(storedImage));
    // No image seems expired when the device's clock has been set back.
    const removedImages = expiredImages.length > 0 ? expiredImages : unattachedImages;
    removedImages.forEach(({ key }) => uploads.removeImage(key));
    setMissingCount((count) => count + removedImages.length);
  }

  return {
    ...uploads,
    isDirty,
    missingCount,
    removeExpiredImages,
    addImages: (files) => {
      uploads.addImages(files);
      setMissingCount((count) => Math.max(count - files.length, 0));
    },
  };
}
