import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 270;

/** True when the text is so large for the window that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
