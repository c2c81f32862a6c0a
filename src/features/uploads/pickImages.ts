import type { CameraType } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { showActionSheet, showToast, type MenuAction } from '@/components/ui';
import { i18n } from '@/i18n';

import { resizeImage } from './resizeImage';
import { requestCapture } from './store/cameraStore';
import type { LocalImage } from './types';

const DEFAULT_MAX_DIMENSION = 1600;

type ImageSource = 'library' | 'camera';

interface PickImagesOptions {
  limit: number;
  maxDimension?: number;
  facing?: CameraType;
  /** Further entries of the source sheet, such as removing the current photo. */
  extraActions?: MenuAction[];
}

function requestSource(extraActions: MenuAction[]): Promise<ImageSource | null> {
  return new Promise((resolve) =>
    showActionSheet({
      onCancel: () => resolve(null),
      actions: [
        {
          label: i18n.t('uploads:chooseFromLibrary'),
          icon: 'images-outline',
          onPress: () => resolve('library'),
        },
        {
          label: i18n.t('uploads:takePhoto'),
          icon: 'camera-outline',
          onPress: () => resolve('camera'),
        },
        ...extraActions.map((action) => ({
          ...action,
          onPress: () => {
            resolve(null);
            action.onPress();
          },
        })),
      ],
    }),
  );
}

// The system photo picker needs no permission.
async function pickFromLibrary(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const uris = assets?.map((asset) => asset.uri) ?? [];
  // The picker of older Android versions ignores selectionLimit.
  if (uris.length > limit) showToast({ message: i18n.t('uploads:limitReached', { count: limit }) });
  return uris.slice(0, limit);
}

async function pickFromCamera(facing: CameraType, limit: number): Promise<string[]> {
  const result = await requestCapture(facing);
  if (result.outcome === 'library_requested') return pickFromLibrary(limit);
  return result.outcome === 'captured' ? [result.uri] : [];
}

function reportUnreadableImage(): [] {
  showToast({ tone: 'error', message: i18n.t('uploads:unreadableImage') });
  return [];
}

/** Resolves to resized JPEG files, or to none when the user cancels. It never rejects. */
export async function pickImages({
  limit,
  maxDimension = DEFAULT_MAX_DIMENSION,
  facing = 'back',
  extraActions = [],
}: PickImagesOptions): Promise<LocalImage[]> {
  const source = await requestSource(extraActions);
  if (!source) return [];

  const selection = source === 'camera' ? pickFromCamera(facing, limit) : pickFromLibrary(limit);
  const uris = await selection.catch(reportUnreadableImage);

  // Decoding one image at a time bounds the memory use.
  const images: LocalImage[] = [];
  for (const uri of uris) {
    try {
      images.push(await resizeImage(uri, maxDimension));
    } catch {
      reportUnreadableImage();
    }
  }
  return images;
}
