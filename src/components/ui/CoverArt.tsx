import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PaletteName } from '@/theme';

import { coverImages, welcomeImage } from './brandImages';

const COVER_COLUMN_COUNT = 6;

function getCoverImage(category: PaletteName, seed: number): number | undefined {
  const images = coverImages[category];
  return images[seed % images.length];
}

interface CoverArtProps extends Pick<ImageProps, 'style'> {
  category: PaletteName;
  /** A non-negative integer that selects one of the category's patterns. */
  seed: number;
}

export function CoverArt({
  category,
  seed,
  style = StyleSheet.absoluteFill,
}: CoverArtProps): ReactElement {
  return <Image source={getCoverImage(category, seed)} alt="" style={style} />;
}

interface CoverStripProps extends Pick<CoverArtProps, 'seed' | 'style'> {
  rowCount?: number;
}

/** Whole rows of tiles in the brand's colors, as wide as the parent. */
export function CoverStrip({ seed, rowCount = 1, style }: CoverStripProps): ReactElement {
  return (
    <Image
      source={getCoverImage('other', seed)}
      alt=""
      contentPosition="top"
      style={[{ width: '100%', aspectRatio: COVER_COLUMN_COUNT / rowCount }, style]}
    />
  );
}

export function WelcomePattern({ style }: Pick<ImageProps, 'style'>): ReactElement {
  return <Image source={welcomeImage} alt="" contentPosition="bottom" style={style} />;
}
