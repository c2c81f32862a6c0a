import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getFileSource } from '@/api';
import { CoverArt, Icon } from '@/components/ui';
import { categoryPalettes, createThemedStyles, radii, useReducedMotion } from '@/theme';

import { FILLED_CATEGORY_ICONS } from '../categories';
import type { ListingSummary } from '../types';

export const PHOTO_FADE_MS = 200;

interface ListingCoverProps {
  listing: Pick<ListingSummary, 'id' | 'category' | 'coverUrl'>;
  /** The diameter of the category icon's disc. */
  discSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** The cover photo, or the category's cover art when there is none or it fails to load. */
export function ListingCover({
  listing: { id, category, coverUrl },
  discSize = 68,
  style,
}: ListingCoverProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  // A URL instead of a flag, because a list recycles this component for other listings.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View style={[styles.cover, style]}>
      {coverUrl && coverUrl !== failedUrl ? (
        <Image
          source={getFileSource(coverUrl)}
          alt=""
          recyclingKey={coverUrl}
          transition={isMotionReduced ? 0 : PHOTO_FADE_MS}
          onError={() => setFailedUrl(coverUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <CoverArt category={category} seed={id} />
          <View style={[styles.disc, { width: discSize, height: discSize }]}>
            <Icon
              name={FILLED_CATEGORY_ICONS[category]}
              size={discSize / 2}
              tint={categoryPalettes[category][3]}
            />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onScrim,
    boxShadow: '0px 4px 14px rgba(7, 15, 36, 0.3)',
  },
}));
