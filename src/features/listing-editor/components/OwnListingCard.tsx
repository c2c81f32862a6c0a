import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, PressableScale, Text, type IconName } from '@/components/ui';
import { formatListingLocality, ListingCover, type Listing } from '@/features/listings';
import { canRequestVerification } from '@/features/verification';
import { spacing, type Tone } from '@/theme';

import { ListingStatusNotice } from './ListingStatusNotice';
import { OwnListingMenu } from './OwnListingMenu';

const STATUS_BADGES: Record<Listing['status'], { tone: Tone; icon: IconName }> = {
  pending: { tone: 'highlight', icon: 'time' },
  active: { tone: 'positive', icon: 'radio-button-on' },
  rejected: { tone: 'error', icon: 'close-circle' },
  hidden: { tone: 'neutral', icon: 'eye-off' },
};

export function OwnListingCard({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation(['listingEditor', 'listings', 'common']);
  const navigation = useNavigation();
  const { id: listingId, name, status, verified } = listing;

  return (
    <Card padded={false}>
      <PressableScale
        feedback="highlight"
        onPress={() => navigation.navigate('ListingDetail', { listingId })}
      >
        <ListingCover listing={listing} discSize={56} style={styles.cover} />
        <View style={styles.summary}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="foregroundSecondary">
            {`${t(`listings:categories.${listing.category}`)} · ${formatListingLocality(listing)}`}
          </Text>
          <View style={[styles.row, styles.badges]}>
            <Badge {...STATUS_BADGES[status]} label={t(`statuses.${status}`)} />
            {verified && <Badge icon="checkmark-circle" label={t('listings:verified')} />}
          </View>
        </View>
      </PressableScale>
      <View style={styles.footer}>
        <ListingStatusNotice listing={listing} />
        <View style={styles.row}>
          <Button
            size="compact"
            variant={status === 'rejected' ? 'primary' : 'secondary'}
            icon="create-outline"
            label={t('common:actions.edit')}
            aria-label={t('myListings.edit', { name })}
            onPress={() => navigation.navigate('ListingEditor', { listingId })}
            style={styles.button}
          />
          {canRequestVerification(listing) && (
            <Button
              size="compact"
              variant="tonal"
              icon="shield-checkmark-outline"
              label={t('listings:detail.requestVerification')}
              onPress={() => navigation.navigate('VerificationRequest', { listingId })}
              style={styles.button}
            />
          )}
        </View>
      </View>
      <View style={styles.menu}>
        <OwnListingMenu listing={listing} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 },
  summary: { gap: 2, padding: spacing.lg, paddingVertical: spacing.md },
  badges: { marginTop: 6 },
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  menu: { position: 'absolute', top: spacing.md, right: spacing.md },
});
