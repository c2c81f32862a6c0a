import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import { PIN_SIZE, PinDisc, type PinAppearance } from './PinDisc';

const STEM_HEIGHT = 12;
const AREA_SIZE = 104;

interface CenterPinProps extends PinAppearance {
  /** Marks an area instead of a point. */
  approximate?: boolean;
}

/** Marks the center of the map that it covers. */
export function CenterPin({ approximate = false, ...appearance }: CenterPinProps): ReactElement {
  const styles = useStyles();
  const fill = { backgroundColor: appearance.color };
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      {approximate && <View style={[styles.area, fill]} />}
      <PinDisc {...appearance} />
      {!approximate && <View style={[styles.stem, fill]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  area: {
    position: 'absolute',
    width: AREA_SIZE,
    height: AREA_SIZE,
    borderRadius: radii.pill,
    opacity: 0.25,
  },
  stem: {
    width: 5,
    height: STEM_HEIGHT,
    // The margin equals the pin's height, which puts the stem's tip at the center.
    marginBottom: PIN_SIZE + STEM_HEIGHT,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.onScrim,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
}));
