import type { ImageProps, ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Badge } from './Badge';
import { IconButton } from './IconButton';
import { useSetFocusTarget } from './layerFocus';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { ZoomableImage } from './ZoomableImage';

interface ImageViewerProps extends Pick<ImageProps, 'cachePolicy'> {
  sources: readonly ImageSource[];
  /** The image to open first. Null while the viewer is closed. */
  index: number | null;
  onClose: () => void;
}

export function ImageViewer({ index, ...props }: ImageViewerProps): ReactElement | null {
  const { t } = useTranslation(['ui', 'common']);
  if (index === null) return null;
  return (
    <Overlay label={t('photoViewer')} onRequestClose={props.onClose}>
      <ImagePager {...props} initialIndex={index} />
    </Overlay>
  );
}

function ImagePager({
  sources,
  initialIndex,
  cachePolicy,
  onClose,
}: Omit<ImageViewerProps, 'index'> & { initialIndex: number }): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  const insets = useSafeAreaInsets();
  const setFocusTarget = useSetFocusTarget();
  const [index, setIndex] = useState(initialIndex);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const source = sources[index];

  function moveIndex(step: number): void {
    if (!sources[index + step]) return;
    setIndex(index + step);
    setStatus('loading');
  }

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <View style={styles.status}>
        {status === 'loading' && (
          <ActivityIndicator aria-label={t('loading')} size="large" color="white" />
        )}
        {status === 'failed' && (
          <Text role="alert" color="onScrim" align="center">
            {t('photoFailed')}
          </Text>
        )}
      </View>
      {source && (
        <ZoomableImage
          key={index}
          ref={setFocusTarget}
          source={source}
          cachePolicy={cachePolicy}
          label={t('photoPosition', { position: index + 1, total: sources.length })}
          zoomLabel={t('zoom')}
          onSwipe={moveIndex}
          onSwipeDown={onClose}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
      <IconButton
        variant="scrim"
        icon="close"
        label={t('common:actions.close')}
        onPress={onClose}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
      {sources.length > 1 && (
        <View style={[styles.pageControls, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            variant="scrim"
            icon="chevron-back"
            label={t('previousPhoto')}
            disabled={index === 0}
            onPress={() => moveIndex(-1)}
          />
          <View aria-hidden>
            <Badge tone="scrim" label={`${index + 1} / ${sources.length}`} />
          </View>
          <IconButton
            variant="scrim"
            icon="chevron-forward"
            label={t('nextPhoto')}
            disabled={index === sources.length - 1}
            onPress={() => moveIndex(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black', overflow: 'hidden' },
  status: { flex: 1, justifyContent: 'center', padding: spacing.xl },
  closeButton: { position: 'absolute', right: spacing.lg },
  pageControls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
});
