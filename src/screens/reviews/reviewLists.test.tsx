import { screen } from '@testing-library/react-native';

import { buildCurrentUser, buildPage, mockApi, renderScreen } from '@/testing';
import { buildReview } from '@/testing/builders/community';
import { buildListing } from '@/testing/builders/listings';

import { ListingReviewsScreen } from './ListingReviewsScreen';
import { MyReviewsScreen } from './MyReviewsScreen';
import { ReviewFormScreen } from './ReviewFormScreen';

function renderListingScreen(Screen, { reviews = [], ownReview = null, ownerId = 'owner-1' } = {}) {
  mockApi.get('/listings/{id}', buildListing({ id: 1, ownerId }));
  mockApi.get('/listings/{id}/reviews', buildPage(reviews));
  mockApi.get('/listings/{id}/review-summary', {
    ratingAvg: 4.3,
    ratingCount: 3,
    starCounts: [0, 0, 0, 2, 1],
    ownReview,
  });
  return renderScreen(Screen, { params: { listingId: 1 } });
}

test('the form names each invalid field', async () => {
  const { user } = await renderListingScreen(ReviewFormScreen);

  await user.paste(await screen.findByLabelText('Your review'), 'Bon');
  await user.press(screen.getByRole('button', { name: 'Post review' }));

  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
});

test('the form opens with the existing review', async () => {
  await renderListingScreen(ReviewFormScreen, { ownReview: buildReview() });

  expect(await screen.findByLabelText('Your review')).toHaveDisplayValue('Good food, long line.');
});

test('each bar of the distribution has a text alternative', async () => {
  await renderListingScreen(ListingReviewsScreen);

  expect(await screen.findByLabelText('4 out of 5: 2 reviews')).toBeOnTheScreen();
});

test('a member who is not the owner cannot reply', async () => {
  await renderListingScreen(ListingReviewsScreen, { reviews: [buildReview()] });

  await screen.findByText('Good food, long line.');

  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});

test('the owner can report the placeholder of a blocked review', async () => {
  const reviews = [buildReview({ author: null, text: null })];

  await renderListingScreen(ListingReviewsScreen, { reviews, ownerId: buildCurrentUser().id });

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
});

test('a review of an unavailable listing can be deleted but not edited', async () => {
  mockApi.get('/me/reviews', buildPage([{ ...buildReview(), listing: null }]));

  await renderScreen(MyReviewsScreen);

  expect(await screen.findByRole('button', { name: 'Delete review' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
