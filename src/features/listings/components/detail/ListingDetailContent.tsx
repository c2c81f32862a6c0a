import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListRow, RowGroup, Text } from '@/components/ui';
import { MapThumbnail } from '@/features/map';
import { createThemedStyles, radii, spacing } from '@/theme';

import { getPinAppearance } from '../../categories';
import { isWholeListing, type ListingSummary } from '../../types';
import { ListingCover } from '../ListingCover';
import { AddressRow } from './AddressRow';
import { ContactTiles } from './ContactTiles';
import { HoursRow } from './HoursRow';
import { ListingHeading } from './ListingHeading';
import { PhotoCarousel } from './PhotoCarousel';

export const DETAIL_COVER_HEIGHT = 264;

interface ListingDetailContentProps {
  /** A whole listing, or its summary while the rest is unavailable. */
  listing: ListingSummary;
  /** Shown under the heading. */
  notice?: ReactNode;
  /** Shown last. */
  children?: ReactNode;
}

/** The cover and every field of a listing, for a scroll view without padding. */
export function ListingDetailContent({
  listing,
  notice,
  children,
}: ListingDetailContentProps): ReactElement {
  const { t } = useTranslation('listings');
  const styles = useStyles();
  const navigation = useNavigation();
  const isWhole = isWholeListing(listing);

  return (
    <View>
      <View style={styles.cover}>
        {isWhole && listing.photos.length > 0 ? (
          <PhotoCarousel listing={listing} />
        ) : (
          <ListingCover listing={listing} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.body}>
        <ListingHeading listing={listing} />
        {notice}
        {isWhole && <ContactTiles listing={listing} />}
        {isWhole && listing.description ? <Text selectable>{listing.description}</Text> : null}
        <RowGroup>
          {isWhole && (
            <ListRow
              leading={<Avatar user={listing.owner} size={40} />}
              title={listing.owner.displayName}
              subtitle={t('owner')}
              onPress={() => navigation.navigate('MemberProfile', { userId: listing.ownerId })}
            />
          )}
          <HoursRow listing={listing} />
          <AddressRow listing={listing} />
          <MapThumbnail
            coordinates={listing}
            approximate={listing.addressHidden}
            {...getPinAppearance(listing.category)}
          />
        </RowGroup>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { height: DETAIL_COVER_HEIGHT },
  body: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
