import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme';

import { pinImages, tileImage } from './brandImages';

interface BrandMarkProps {
  size?: number;
  variant?: 'tile' | 'pin';
}

export function BrandMark({ size = 34, variant = 'pin' }: BrandMarkProps): ReactElement {
  const { scheme } = useTheme();
  const isTile = variant === 'tile';
  return (
    <Image
      source={isTile ? tileImage : pinImages[scheme]}
      alt=""
      style={{ width: size, height: size, borderRadius: isTile ? size * 0.26 : 0 }}
    />
  );
}
