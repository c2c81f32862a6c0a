import type { components } from '@/api/schema';

import { readBody } from '../apiClient';
import type { ApiUser, SeedUsers } from '../users';

type Listing = components['schemas']['Listing'];
type ReviewInput = components['schemas']['ReviewInput'];

const GENERAL_REVIEWS: ReviewInput[] = [
  { stars: 5, text: 'Yo resevwa m tankou fanmi. M ap tounen san mank.' },
  { stars: 4, text: 'Good service and fair prices. Saturdays get busy, so come early.' },
  { stars: 5, text: 'Accueil chaleureux et travail soigné. Je recommande sans hésiter.' },
  { stars: 5, text: 'My mother could explain everything in Kreyòl. That made all the difference.' },
  { stars: 3, text: 'Sèvis la bon, men m te tann prèske yon èdtan.' },
  { stars: 5, text: 'Toujours à l’écoute, et les prix sont annoncés d’avance.' },
  { stars: 5, text: 'I have been coming for three years and was never let down.' },
  { stars: 4, text: 'Bon kote, moun yo janti. Se pakin nan sèlman ki difisil.' },
  { stars: 5, text: 'Une adresse que je donne à toute la famille.' },
  { stars: 5, text: 'They answered my message within minutes and kept their word.' },
];

const CATEGORY_REVIEWS: Partial<Record<Listing['category'], ReviewInput[]>> = {
  restaurant: [
    { stars: 5, text: 'Manje a gen menm gou ak pa grann mwen. Pikliz la pike byen!' },
    { stars: 5, text: 'Portions généreuses, et tout est fait maison.' },
    { stars: 5, text: 'They catered our baptism for 40 people. Not one grain of rice was left.' },
  ],
  salon: [
    { stars: 5, text: 'Gentle hands, and they started right on time.' },
    { stars: 5, text: 'Tout moun ap mande m ki kote m te ale. Bèl travay!' },
  ],
};

/** Posts `reviewCount` reviews by different members, and the owner's reply to the last one. */
export async function seedReviews(
  users: SeedUsers,
  owner: ApiUser,
  listing: Listing,
  reviewCount: number,
): Promise<void> {
  const offset = listing.name.length % 4;
  const authors = Object.values(users)
    .filter((user) => user !== owner)
    .reverse();
  const bodies = [...(CATEGORY_REVIEWS[listing.category] ?? []), ...GENERAL_REVIEWS.slice(offset)];

  let lastReviewId: string | undefined;
  for (const [index, body] of bodies.slice(0, reviewCount).reverse().entries()) {
    const author = authors[index + offset];
    if (!author) break;
    const params = { path: { id: listing.id } };
    lastReviewId = (await readBody(author.api.PUT('/listings/{id}/review', { params, body }))).id;
  }
  if (lastReviewId && reviewCount > 4) {
    const body = { text: 'Mèsi anpil! Se toujou yon plezi pou nou sèvi w.' };
    await owner.api.PUT('/reviews/{id}/reply', { params: { path: { id: lastReviewId } }, body });
  }
}
