import { useEffect, useRef, useState } from 'react';

import { getErrorMessage, resolveFileUrl } from '@/api';

import { uploadFile } from '../api/uploadFile';
import type { LocalImage, StoredImage, UploadPurpose } from '../types';

const UNATTACHED_UPLOAD_LIFETIME_MS = 24 * 60 * 60_000;

export interface ImageUpload {
  key: string;
  /** The thumbnail, or the local file. */
  uri: string;
  fullSizeUri: string;
  status: 'uploading' | 'uploaded' | 'failed';
  /** The sent fraction, from 0 to 1. */
  progress: number;
  /** Present while `status` is "uploaded". */
  storedImage?: StoredImage;
  /** The message for the user while `status` is "failed". */
  error?: string;
  /** Absent for an image that was already on the server. */
  file?: LocalImage;
}

export interface ImageUploads {
  images: ImageUpload[];
  storedImages: StoredImage[];
  isUploading: boolean;
  hasFailure: boolean;
  addImages: (files: LocalImage[]) => void;
  retryImage: (key: string) => void;
  removeImage: (key: string) => void;
  moveImageToFront: (key: string) => void;
}

function convertStoredImage(storedImage: StoredImage): ImageUpload {
  const { id, url, thumbnailUrl } = storedImage;
  return {
    key: id,
    uri: resolveFileUrl(thumbnailUrl ?? url),
    fullSizeUri: resolveFileUrl(url),
    status: 'uploaded',
    progress: 1,
    storedImage,
  };
}

function convertLocalImage(file: LocalImage): ImageUpload {
  const { uri } = file;
  return { key: uri, uri, fullSizeUri: uri, status: 'uploading', progress: 0, file };
}

/** An ordered list of images, each of which is queued for upload when it is added. */
export function useImageUploads(
  purpose: UploadPurpose,
  initialImages: readonly StoredImage[],
): ImageUploads {
  const [images, setImages] = useState(() => initialImages.map(convertStoredImage));
  const [controllersByKey] = useState(() => new Map<string, AbortController>());
  const queueRef = useRef(Promise.resolve());

  useEffect(
    () => () => controllersByKey.forEach((controller) => controller.abort()),
    [controllersByKey],
  );

  function updateImage(key: string, changes: Partial<ImageUpload>): void {
    setImages((current) =>
      current.map((image) => (image.key === key ? { ...image, ...changes } : image)),
    );
  }

  async function sendImage(key: string, file: LocalImage, signal: AbortSignal): Promise<void> {
    const expiresAtMs = Date.now() + UNATTACHED_UPLOAD_LIFETIME_MS;
    try {
      const { id, url, thumbnailUrl } = await uploadFile(file, purpose, {
        signal,
        onProgress: (progress) => updateImage(key, { progress }),
      });
      const storedImage = { id, url, thumbnailUrl, expiresAtMs };
      updateImage(key, { status: 'uploaded', progress: 1, storedImage });
    } catch (error) {
      updateImage(key, { status: 'failed', error: getErrorMessage(error) });
    }
  }

  // Parallel uploads would share a slow connection, and all reach the timeout together.
  function enqueueUpload({ key, file }: ImageUpload): void {
    if (!file) return;
    const controller = new AbortController();
    controllersByKey.set(key, controller);
    updateImage(key, { status: 'uploading', progress: 0, error: undefined });
    queueRef.current = queueRef.current.then(() => sendImage(key, file, controller.signal));
  }

  function removeImage(key: string): void {
    controllersByKey.get(key)?.abort();
    setImages((current) => current.filter((image) => image.key !== key));
  }

  function addImages(files: LocalImage[]): void {
    const addedImages = files.map(convertLocalImage);
    setImages((current) => [...current, ...addedImages]);
    addedImages.forEach(enqueueUpload);
  }

  function retryImage(key: string): void {
    const failedImage = images.find((image) => image.key === key && image.status === 'failed');
    if (failedImage) enqueueUpload(failedImage);
  }

  function moveImageToFront(key: string): void {
    setImages((current) => [
      ...current.filter((image) => image.key === key),
      ...current.filter((image) => image.key !== key),
    ]);
  }

  return {
    images,
    storedImages: images.flatMap((image) => image.storedImage ?? []),
    isUploading: images.some((image) => image.status === 'uploading'),
    hasFailure: images.some((image) => image.status === 'failed'),
    addImages,
    retryImage,
    removeImage,
    moveImageToFront,
  };
}
