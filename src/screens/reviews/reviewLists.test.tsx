import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCurrentUser,
  buildPage,
  failRequest,
  mockApi,
  refuseRequest,
  renderScreen,
} from '@/testing';
import { buildListing, buildListingSummary } from '@/testing/builders/listings';
import { buildReview, buildReviewSummary } from '@/testing/builders/reviews';
import { pressButton } from '@/testing/pressButton';

import { ListingReviewsScreen } from './ListingReviewsScreen';
import { MyReviewsScreen } from './MyReviewsScreen';

describe('a listing’s reviews', () => {
  function renderReviews({ reviews = [], ownerId = 'owner-1' } = {}) {
    mockApi.get('/listings/{id}', buildListing({ ownerId }));
    mockApi.get('/listings/{id}/reviews', buildPage(reviews));
    mockApi.get('/listings/{id}/review-summary', buildReviewSummary());
    return renderScreen(ListingReviewsScreen, { params: { listingId: 1 } });
  }

  test('each bar of the distribution has a text alternative', async () => {
    await renderReviews();

    expect(await screen.findByLabelText('4 out of 5: 2 reviews')).toBeOnTheScreen();
  });

  test('a member who is not the owner cannot reply', async () => {
    await renderReviews({ reviews: [buildReview()] });

    await screen.findByText('Good food, long line.');

    expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
  });

  test('the owner can report the placeholder of a blocked review', async () => {
    const reviews = [buildReview({ author: null, text: null })];

    await renderReviews({ reviews, ownerId: buildCurrentUser().id });

    expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
  });

  test('a reply shows even when the refresh fails', async () => {
    await renderReviews({ reviews: [buildReview()], ownerId: buildCurrentUser().id });
    await pressButton('Reply');
    mockApi.put(
      '/reviews/{id}/reply',
      buildReview({ reply: { text: 'Mèsi!', createdAt: '2026-06-04T09:00:00Z' } }),
    );
    mockApi.get('/listings/{id}/reviews', failRequest('network'));

    await fireEvent.changeText(await screen.findByLabelText('Your reply'), 'Mèsi!');
    await pressButton('Post reply');

    expect(await screen.findByText('Owner’s reply')).toBeOnTheScreen();
  });

  test('an owner without reviews can share the listing', async () => {
    await renderReviews({ ownerId: buildCurrentUser().id });

    expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  test('a listing that is gone offers no review form', async () => {
    mockApi.get('/listings/{id}/reviews', refuseRequest(404, { code: 'not_found' }));

    await renderScreen(ListingReviewsScreen, { params: { listingId: 1 } });

    await screen.findByText('This business isn’t available');
    expect(screen.queryByRole('button', { name: 'Write a review' })).toBeNull();
  });
});

describe('My reviews', () => {
  test('a review of an unavailable listing can be deleted but not edited', async () => {
    mockApi.get('/me/reviews', buildPage([{ ...buildReview(), listing: null }]));

    await renderScreen(MyReviewsScreen);

    expect(await screen.findByRole('button', { name: 'Delete review' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
  });

  test('a deleted review leaves the list even when the refresh fails', async () => {
    mockApi
      .get('/me/reviews', failRequest('network'))
      .mockReturnValueOnce(buildPage([{ ...buildReview(), listing: buildListingSummary() }]));
    mockApi.delete('/listings/{id}/review');
    await renderScreen(MyReviewsScreen);

    await pressButton('Delete your review of Ti Chodyè Kitchen');
    await pressButton('Delete');

    expect(await screen.findByText('No reviews from you yet')).toBeOnTheScreen();
  });
});
