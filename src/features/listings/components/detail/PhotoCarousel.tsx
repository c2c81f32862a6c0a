import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getFileSource } from '@/api';
import { Badge, ImageViewer } from '@/components/ui';
import { radii, spacing, useReducedMotion } from '@/theme';

import type { Listing } from '../../types';
import { ListingCover, PHOTO_FADE_MS } from '../ListingCover';

/** Fills its parent. */
export function PhotoCarousel({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('ui');
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { photos } = listing;

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={StyleSheet.absoluteFill}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={t('photoPosition', { position: index + 1, total: photos.length })}
            onPress={() => setViewerIndex(index)}
            style={[styles.page, { width }]}
          >
            {/* To save data, only neighbors load a thumbnail and only the current photo its file. */}
            {Math.abs(index - currentIndex) <= 1 && (
              <ListingCover
                listing={{ ...listing, coverUrl: photo.thumbnailUrl }}
                style={StyleSheet.absoluteFill}
              />
            )}
            {index === currentIndex && (
              <Image
                source={getFileSource(photo.url)}
                alt=""
                transition={isMotionReduced ? 0 : PHOTO_FADE_MS}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Badge tone="scrim" icon="images" label={`${currentIndex + 1} / ${photos.length}`} />
        </View>
      )}
      <ImageViewer
        sources={photos.map(({ url }) => getFileSource(url))}
        index={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  counter: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.sheet + spacing.md,
    pointerEvents: 'none',
  },
});
