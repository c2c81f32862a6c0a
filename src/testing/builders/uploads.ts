import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Upload } from '@/features/uploads';

export function buildUpload({ id = 'upload-1', ...overrides }: Partial<Upload> = {}): Upload {
  return {
    id,
    url: `/files/${id}/full`,
    thumbnailUrl: `/files/${id}/thumbnail`,
    contentType: 'image/jpeg',
    width: 1600,
    height: 1200,
    ...overrides,
  };
}

/** Makes the photo library's next selection return `imageCount` HEIC photos. */
export function mockPickedImages(imageCount: number): void {
  const assets = Array.from({ length: imageCount }, (_, index) => ({
    uri: `file:///photos/${index + 1}.heic`,
    width: 4032,
    height: 3024,
  }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
}
