import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, ImageViewer, PressableScale, showActionSheet, Text } from '@/components/ui';
import { UploadThumbnail, type ImageUpload, type ImageUploads } from '@/features/uploads';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import { MAX_PHOTO_COUNT } from '../listingForm';

interface PhotoGridProps {
  photos: ImageUploads;
  isPicking: boolean;
  onAdd: () => void;
}

export function PhotoGrid({ photos, isPicking, onAdd }: PhotoGridProps): ReactElement {
  const { t } = useTranslation('listingEditor');
  const styles = useStyles();
  const { colors } = useTheme();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function showPhotoActions({ key }: ImageUpload, index: number): void {
    showActionSheet({
      actions: [
        {
          label: t('photos.makeCover'),
          icon: 'star-outline',
          onPress: () => photos.moveImageToFront(key),
        },
        { label: t('photos.view'), icon: 'expand-outline', onPress: () => setViewerIndex(index) },
      ],
    });
  }

  return (
    <View style={styles.grid}>
      {photos.images.map((image, index) => (
        <View key={image.key} style={styles.cell}>
          <UploadThumbnail
            size="100%"
            image={image}
            label={t('photos.label', { position: index + 1 })}
            onPress={() => (index === 0 ? setViewerIndex(0) : showPhotoActions(image, index))}
            onRetry={() => photos.retryImage(image.key)}
            onRemove={() => photos.removeImage(image.key)}
          />
          {index === 0 && (
            <View style={styles.coverLabel}>
              <Text
                variant="captionStrong"
                color="onAccent"
                align="center"
                maxFontSizeMultiplier={1.1}
              >
                {t('photos.cover')}
              </Text>
            </View>
          )}
        </View>
      ))}
      {photos.images.length < MAX_PHOTO_COUNT && (
        <View style={styles.cell}>
          <PressableScale
            aria-busy={isPicking}
            disabled={isPicking}
            onPress={() => onAdd()}
            style={styles.addTile}
          >
            {isPicking ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon name="camera-outline" size={26} color="accent" />
            )}
            <Text variant="captionStrong" color="accent" align="center" maxFontSizeMultiplier={1.1}>
              {t('photos.add')}
            </Text>
          </PressableScale>
        </View>
      )}
      <ImageViewer
        sources={photos.images.map(({ fullSizeUri }) => ({ uri: fullSizeUri }))}
        index={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  coverLabel: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    paddingVertical: 2,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    aspectRatio: 1,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentContainer,
  },
}));
