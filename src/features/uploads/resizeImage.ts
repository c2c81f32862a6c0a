import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalImage } from './types';

const JPEG_QUALITY = 0.8;

/** Writes a JPEG copy within `maxDimension` pixels. The device decodes HEIC; the server cannot. */
export async function resizeImage(sourceUri: string, maxDimension: number): Promise<LocalImage> {
  // These limits downsample while decoding, so the full-size bitmap is never in memory.
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: maxDimension,
    maxHeight: maxDimension,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return { uri, width, height, name: 'photo.jpg', mimeType: 'image/jpeg' };
}
