import { useEffect, useState } from 'react';

import { getErrorMessage, resolveFileUrl } from '@/api';

import { uploadFile } from '../api/uploadFile';
import type { LocalImage, UploadPurpose } from '../types';

export interface ImageUpload {
  key: string;
  uri: string;
  status: 'uploading' | 'uploaded' | 'failed';
  /** The sent fraction, from 0 to 1. */
  progress: number;
  uploadId?: string;
  /** The message for the user while `status` is "failed". */
  error?: string;
  /** Absent for an image that was already on the server. */
  file?: LocalImage;
}

export interface ImageUploads {
  images: ImageUpload[];
  uploadIds: string[];
  isUploading: boolean;
  hasFailure: boolean;
  /** Whether the list differs from `initialImages`. */
  isDirty: boolean;
  addImages: (files: LocalImage[]) => void;
  retryImage: (key: string) => void;
  removeImage: (key: string) => void;
  moveImageToFront: (key: string) => void;
}

interface StoredImage {
  id: string;
  url: string;
}

interface ImageUploadsOptions {
  purpose: UploadPurpose;
  initialImages?: StoredImage[];
}

function convertStoredImage({ id, url }: StoredImage): ImageUpload {
  return { key: id, uri: resolveFileUrl(url), status: 'uploaded', progress: 1, uploadId: id };
}

function convertLocalImage(file: LocalImage): ImageUpload {
  return { key: file.uri, uri: file.uri, status: 'uploading', progress: 0, file };
}

/** An ordered list of images, each of which starts uploading when it is added. */
export function useImageUploads({
  purpose,
  initialImages = [],
}: ImageUploadsOptions): ImageUploads {
  const [images, setImages] = useState(() => initialImages.map(convertStoredImage));
  const [controllersByKey] = useState(() => new Map<string, AbortController>());

  useEffect(
    () => () => controllersByKey.forEach((controller) => controller.abort()),
    [controllersByKey],
  );

  function updateImage(key: string, changes: Partial<ImageUpload>): void {
    setImages((current) =>
      current.map((image) => (image.key === key ? { ...image, ...changes } : image)),
    );
  }

  async function startUpload({ key, file }: ImageUpload): Promise<void> {
    if (!file) return;
    const controller = new AbortController();
    controllersByKey.set(key, controller);
    updateImage(key, { status: 'uploading', progress: 0, error: undefined });
    try {
      const upload = await uploadFile(file, purpose, {
        signal: controller.signal,
        onProgress: (progress) => updateImage(key, { progress }),
      });
      updateImage(key, { status: 'uploaded', progress: 1, uploadId: upload.id });
    } catch (error) {
      updateImage(key, { status: 'failed', error: getErrorMessage(error) });
    }
  }

  function removeImage(key: string): void {
    controllersByKey.get(key)?.abort();
    setImages((current) => current.filter((image) => image.key !== key));
  }

  function addImages(files: LocalImage[]): void {
    const addedImages = files.map(convertLocalImage);
    setImages((current) => [...current, ...addedImages]);
    addedImages.forEach((image) => void startUpload(image));
  }

  function retryImage(key: string): void {
    const failedImage = images.find((image) => image.key === key && image.status === 'failed');
    if (failedImage) void startUpload(failedImage);
  }

  function moveImageToFront(key: string): void {
    setImages((current) => [
      ...current.filter((image) => image.key === key),
      ...current.filter((image) => image.key !== key),
    ]);
  }

  return {
    images,
    uploadIds: images.flatMap((image) => image.uploadId ?? []),
    isUploading: images.some((image) => image.status === 'uploading'),
    hasFailure: images.some((image) => image.status === 'failed'),
    isDirty: images.map(({ key }) => key).join() !== initialImages.map(({ id }) => id).join(),
    addImages,
    retryImage,
    removeImage,
    moveImageToFront,
  };
}
