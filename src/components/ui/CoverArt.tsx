import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PaletteName } from '@/theme';

import { coverImages, welcomeImage } from './brandImages';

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
  const images = coverImages[category];
  return <Image source={images[seed % images.length]} alt="" style={style} />;
}

export function WelcomePattern({ style }: Pick<ImageProps, 'style'>): ReactElement {
  return <Image source={welcomeImage} alt="" contentPosition="bottom" style={style} />;
}
