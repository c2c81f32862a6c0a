import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { createListingLink } from '@/lib/listingLink';
import { foldText } from '@/lib/text';

import { formatListingLocality } from './formatListingLocality';
import type { Listing, ListingSummary } from './types';

function showLinkFailure(): void {
  showToast({ tone: 'error', message: i18n.t('listings:links.failure') });
}

export function callPhoneNumber(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    showToast({ message: i18n.t('listings:links.callFailure', { phone }) }),
  );
}

export function openWhatsApp(phone: string): void {
  Linking.openURL(`https://wa.me/${phone.replace('+', '')}`).catch(showLinkFailure);
}

/**
 * A pin starts at its locality's center, so the typed address is the more exact destination.
 * Haiti is the exception: map apps resolve few of its street addresses.
 */
function formatDestination({ address, city, region, country, lat, lng }: Listing): string {
  if (!address || country === 'HT') return `${lat},${lng}`;
  const missingParts = [city, region].filter((part) => !foldText(address).includes(foldText(part)));
  return [address, ...missingParts].join(', ');
}

export function openDirections(listing: Listing): void {
  const baseUrl = Platform.OS === 'android' ? 'geo:0,0?q=' : 'https://maps.apple.com/?daddr=';
  Linking.openURL(baseUrl + encodeURIComponent(formatDestination(listing))).catch(showLinkFailure);
}

export function shareListing(listing: ListingSummary): void {
  const message = i18n.t('listings:shareMessage', {
    name: listing.name,
    locality: formatListingLocality(listing),
    link: createListingLink(listing.id),
  });
  Share.share({ message }).catch(showLinkFailure);
}
