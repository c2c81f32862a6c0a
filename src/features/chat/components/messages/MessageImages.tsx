import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableScale } from '@/components/ui';
import { UploadProgress } from '@/features/uploads';
import { useServices } from '@/services';
import { createThemedStyles, spacing } from '@/theme';

import type { OutboxImage } from '../../client/outboxEntries';
import type { TimelineItem } from '../../lib/timeline';
import { useChatState } from '../../store/chatClientStore';
import { PrivateImage } from './PrivateImage';
import type { ImageSelection } from './rowContext';
import { useInsetStyles } from './useInsetStyles';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

interface MessageImagesProps {
  item: TimelineItem;
  onPress: (selection: ImageSelection) => void;
  onLongPress: () => void;
}

export function MessageImages({ item, onPress, onLongPress }: MessageImagesProps): ReactElement {
  const { t } = useTranslation('ui');
  const { fileStore } = useServices();
  const insetStyles = useInsetStyles();
  const styles = useStyles();
  const { message, entry, isOwn } = item;
  const localImages = (entry?.images ?? []).map(({ fileName, width, height }) => {
    const url = fileStore.getFileUri(fileName);
    return { url, thumbnailUrl: url, width, height };
  });
  const images = localImages.length > 0 ? localImages : message.images;

  return (
    <View style={[insetStyles.inset, isOwn && insetStyles.onAccent, styles.grid]}>
      {images.map(({ thumbnailUrl, width, height }, index) => {
        const label = t('photoPosition', { position: index + 1, total: images.length });
        const queuedImage = entry?.status === 'sending' ? entry.images[index] : undefined;
        // With an odd count, the first photo spans both columns.
        const isFullWidth = index === 0 && images.length % 2 === 1;
        const ownRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
        const aspectRatio = images.length === 1 ? ownRatio : MAX_ASPECT_RATIO;

        return (
          <PressableScale
            key={index}
            aria-label={label}
            onPress={() => onPress({ urls: images.map(({ url }) => url), index })}
            onLongPress={onLongPress}
            style={[styles.tile, isFullWidth && { width: '100%', aspectRatio }]}
          >
            <Icon name="image-outline" size={32} color={isOwn ? 'onAccent' : 'outline'} />
            <PrivateImage url={thumbnailUrl} style={StyleSheet.absoluteFill} />
            {queuedImage && <UploadOverlay image={queuedImage} label={label} />}
          </PressableScale>
        );
      })}
    </View>
  );
}

function UploadOverlay({ image, label }: { image: OutboxImage; label: string }): ReactElement {
  const styles = useStyles();
  const progress = useChatState((state) => state.uploadProgress[image.fileName] ?? 0);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <UploadProgress label={label} progress={image.uploadId ? 1 : progress} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // In a wrapping row, Yoga ignores the aspect ratio of a stretched child.
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: 2,
  },
  tile: { alignItems: 'center', justifyContent: 'center', width: '49.6%', aspectRatio: 1 },
  overlay: { justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.backdrop },
}));
