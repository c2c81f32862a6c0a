import type { components } from '@/api/schema';

import { readBody } from '../apiClient';
import type { MemberKey } from '../members';
import { uploadFile } from '../uploads';
import { type ApiUser, findLocality, type SeedUsers } from '../users';
import businesses from './businesses.json';
import { drawCertificate, drawStorefront } from './pictures';
import { seedReviews } from './reviews';
import { SCHEDULES } from './schedules';

type Listing = components['schemas']['Listing'];
type ListingInput = components['schemas']['ListingInput'];
export type ListingFields = Partial<ListingInput> & Pick<ListingInput, 'name' | 'address'>;

/** An entry of businesses.json. Every business is fictional. */
interface Business extends ListingFields {
  owner: MemberKey;
  schedule?: keyof typeof SCHEDULES;
  status?: 'pending' | 'rejected';
  verified?: boolean;
  photoCount?: number;
  reviewCount?: number;
}

const FAVORITE_NAMES = ['Ti Chodyè Kitchen', 'Chez Guerline', 'Augustin Tax & Notary'];
const REVIEWED_BY_MEMBER_NAMES = ['Lakou Botanica', 'Zanmi Shipping'];
const AWAITING_VERIFICATION_NAMES = ['Kafe Mapou', 'Zanmi Shipping'];

/** Creates a pending listing at the first geocoder result for its address. */
export async function createListing(owner: ApiUser, fields: ListingFields): Promise<Listing> {
  const { localityId, lat, lng } = await findLocality(owner, fields.address);
  const defaults = {
    category: 'restaurant',
    affiliation: 'haitian_owned',
    localityId,
    lat,
    lng,
  } as const;
  return readBody(owner.api.POST('/listings', { body: { ...defaults, ...fields } }));
}

export async function approveListing(moderator: ApiUser, { id, version }: Listing): Promise<void> {
  await moderator.api.POST('/moderation/listings/{id}/approve', {
    params: { path: { id } },
    body: { version },
  });
}

async function requestVerification(owner: ApiUser, { id, name }: Listing): Promise<string> {
  const document = await uploadFile(owner, 'proof_document', await drawCertificate(name));
  const body = { documentId: document.id, note: 'Our business registration.' };
  const request = await readBody(
    owner.api.POST('/listings/{id}/verification-requests', { params: { path: { id } }, body }),
  );
  return request.id;
}

async function seedBusiness(users: SeedUsers, business: Business): Promise<void> {
  const {
    owner: ownerKey,
    schedule,
    status,
    verified,
    photoCount = 0,
    reviewCount = 0,
    ...fields
  } = business;
  const { member, moderator } = users;
  const owner = users[ownerKey];

  const photoIds: string[] = [];
  for (let index = 0; index < photoCount; index++) {
    const picture = await drawStorefront(fields.name, photoCount + index);
    photoIds.push((await uploadFile(owner, 'listing_photo', picture)).id);
  }
  const listing = await createListing(owner, {
    ...fields,
    photoIds,
    hours: schedule && SCHEDULES[schedule],
  });
  const { id, name, version } = listing;

  if (status === 'pending') return;
  if (status === 'rejected') {
    const body = { version, reason: 'Please describe what you sell and add a way to reach you.' };
    await moderator.api.POST('/moderation/listings/{id}/reject', {
      params: { path: { id } },
      body,
    });
    return;
  }
  await approveListing(moderator, listing);
  await seedReviews(users, owner, listing, reviewCount);

  if (verified) {
    const params = { path: { id: await requestVerification(owner, listing) } };
    await moderator.api.POST('/moderation/verification-requests/{id}/approve', { params });
  }
  if (AWAITING_VERIFICATION_NAMES.includes(name)) await requestVerification(owner, listing);
  if (FAVORITE_NAMES.includes(name)) {
    await member.api.PUT('/favorites/{listingId}', { params: { path: { listingId: id } } });
  }
  if (REVIEWED_BY_MEMBER_NAMES.includes(name)) {
    const body = { stars: 4, text: 'Friendly people who know exactly what we need from home.' };
    await member.api.PUT('/listings/{id}/review', { params: { path: { id } }, body });
  }
}

/** Runs in order, so that each business gets the same id, and so the same cover art, every time. */
export async function seedDirectory(users: SeedUsers): Promise<void> {
  for (const business of businesses as Business[]) await seedBusiness(users, business);
}
