import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePrivateFileResolver } from '@/api';
import { Icon, ImageViewer, PressableScale } from '@/components/ui';
import { createThemedStyles, radii, spacing, useReducedMotion } from '@/theme';

const FADE_DURATION_MS = 150;

interface PrivateImagesProps {
  images: { url: string; thumbnailUrl: string; label: string }[];
  layout?: 'thumbnail' | 'wide';
}

/** Images that only moderators may see. They are never written to the device's disk cache. */
export function PrivateImages({ images, layout = 'thumbnail' }: PrivateImagesProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const resolveFile = usePrivateFileResolver();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View style={styles.row}>
      {images.map(({ url, thumbnailUrl, label }, index) => (
        <PressableScale
          key={url}
          aria-label={label}
          onPress={() => setOpenIndex(index)}
          style={[styles.frame, styles[layout]]}
        >
          <Icon name="image-outline" size={24} color="foregroundSecondary" />
          <Image
            source={resolveFile(thumbnailUrl)}
            cachePolicy="memory"
            contentPosition="top"
            transition={isMotionReduced ? 0 : FADE_DURATION_MS}
            style={StyleSheet.absoluteFill}
          />
          {layout === 'wide' && (
            <View style={styles.expandIcon}>
              <Icon name="expand-outline" size={18} color="onScrim" />
            </View>
          )}
        </PressableScale>
      ))}
      <ImageViewer
        sources={images.map(({ url }) => resolveFile(url))}
        cachePolicy="memory"
        index={openIndex}
        onClose={() => setOpenIndex(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  thumbnail: { width: 68, height: 68 },
  wide: { width: '100%', height: 168 },
  expandIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
