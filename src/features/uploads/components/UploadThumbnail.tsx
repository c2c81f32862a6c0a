import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Icon, PressableScale, Text } from '@/components/ui';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import type { ImageUpload } from '../hooks/useImageUploads';
import { UploadProgress } from './UploadProgress';

interface UploadThumbnailProps {
  /** Without a status, the image is not being uploaded yet. */
  image: { uri: string } & Partial<Pick<ImageUpload, 'status' | 'progress'>>;
  /** The name of the image, for screen readers. */
  label: string;
  onRetry?: () => void;
  onRemove?: () => void;
  onPress?: () => void;
  size: DimensionValue;
}

export function UploadThumbnail({
  image,
  label,
  onRetry,
  onRemove,
  onPress,
  size,
}: UploadThumbnailProps): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const styles = useStyles();
  const picture = (
    <Image
      source={image.uri}
      accessible={!onPress}
      alt={onPress ? '' : label}
      style={styles.fill}
    />
  );

  return (
    <View style={[styles.frame, { width: size }]}>
      {onPress ? (
        <PressableScale aria-label={label} onPress={() => onPress()} style={styles.fill}>
          {picture}
        </PressableScale>
      ) : (
        picture
      )}
      {image.status === 'uploading' && (
        <View style={[StyleSheet.absoluteFill, styles.uploading]}>
          <UploadProgress label={label} progress={image.progress ?? 0} />
        </View>
      )}
      {image.status === 'failed' && (
        <PressableScale
          aria-label={t('retryUpload', { name: label })}
          onPress={() => onRetry?.()}
          style={[StyleSheet.absoluteFill, styles.failed]}
        >
          <Icon name="refresh" size={24} color="onScrim" />
          <Text variant="captionStrong" color="onScrim" align="center" maxFontSizeMultiplier={1.2}>
            {t('common:actions.retry')}
          </Text>
        </PressableScale>
      )}
      {onRemove && (
        <PressableScale
          aria-label={t('removeFile', { name: label })}
          onPress={() => onRemove()}
          style={styles.removeButton}
        >
          <View style={styles.removeDisc}>
            <Icon name="close" size={16} color="onScrim" />
          </View>
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: 1,
    borderRadius: radii.control,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  uploading: { justifyContent: 'center', padding: spacing.md, backgroundColor: colors.backdrop },
  failed: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 6,
  },
  removeDisc: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
}));
