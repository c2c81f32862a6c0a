import type { Listing, ListingSummary } from '@/features/listings';

import { buildUserSummary } from './common';

export function buildListingSummary(overrides: Partial<ListingSummary> = {}): ListingSummary {
  return {
    id: 1,
    name: 'Ti Chodyè Kitchen',
    category: 'restaurant',
    affiliation: 'haitian_owned',
    neighborhood: 'Flatbush',
    city: 'Brooklyn',
    region: 'New York',
    country: 'US',
    metro: 'New York',
    addressHidden: false,
    lat: 40.6415,
    lng: -73.9485,
    timeZone: 'America/New_York',
    hours: null,
    coverUrl: null,
    verified: false,
    ratingAvg: 0,
    ratingCount: 0,
    aliases: '',
    version: 1,
    ...overrides,
  };
}

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  const owner = overrides.owner ?? buildUserSummary({ isOwner: true });
  return {
    ...buildListingSummary(),
    owner,
    ownerId: owner.id,
    status: 'active',
    rejectionReason: null,
    description: '',
    address: '1820 Nostrand Ave',
    localityId: 1,
    bookingUrl: null,
    orderUrl: null,
    inquiryUrl: null,
    phone: null,
    whatsapp: null,
    photos: [],
    createdAt: '2026-06-03T15:04:00Z',
    updatedAt: '2026-06-03T15:04:00Z',
    ...overrides,
  };
}
