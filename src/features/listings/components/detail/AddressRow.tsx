import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, PressableScale, Text } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

import { openDirections } from '../../externalLinks';
import { formatListingLocality } from '../../formatListingLocality';
import { isWholeListing, type ListingSummary } from '../../types';
import { detailRowStyles } from './detailRowStyles';

export function AddressRow({ listing }: { listing: ListingSummary }): ReactElement {
  const { t } = useTranslation('listings');
  const isLargeText = useIsLargeText();
  const locality = formatListingLocality(listing);
  const hasAddress = isWholeListing(listing) && listing.address !== null;
  const caption = [hasAddress && locality, listing.addressHidden && t('addressHidden')]
    .filter(Boolean)
    .join('\n');

  const directionsLink = hasAddress && (
    <PressableScale role="link" hitSlop={spacing.md} onPress={() => openDirections(listing)}>
      <Text variant="bodyStrong" color="accent">
        {t('links.directions')}
      </Text>
    </PressableScale>
  );

  return (
    <View style={detailRowStyles.row}>
      <Icon name="location-outline" size={22} color="foregroundSecondary" />
      <View style={detailRowStyles.text}>
        <Text selectable>{hasAddress ? listing.address : locality}</Text>
        {caption ? (
          <Text variant="caption" color="foregroundSecondary">
            {caption}
          </Text>
        ) : null}
        {isLargeText && directionsLink}
      </View>
      {!isLargeText && directionsLink}
    </View>
  );
}
