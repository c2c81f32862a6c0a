import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { usePrivateFileSource } from '@/api';
import { useReducedMotion } from '@/theme';

const FADE_DURATION_MS = 150;

interface PrivateImageProps extends Pick<ImageProps, 'style'> {
  /** A server path that needs the bearer token, or a local URI. */
  url: string;
}

export function PrivateImage({ url, style }: PrivateImageProps): ReactElement {
  const source = usePrivateFileSource(url);
  const transition = useReducedMotion() ? 0 : FADE_DURATION_MS;
  return <Image alt="" source={source} recyclingKey={url} transition={transition} style={style} />;
}
