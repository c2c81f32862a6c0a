import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api';
import { failRequest, mockApi, refuseRequest, renderScreen } from '@/testing';
import { buildListing } from '@/testing/builders/listings';
import { buildReview, buildReviewSummary } from '@/testing/builders/reviews';
import { pressButton } from '@/testing/pressButton';

import { ReviewFormScreen } from './ReviewFormScreen';

const EDITED_TEXT = 'The line is short now.';

function openForm() {
  return renderScreen(ReviewFormScreen, { params: { listingId: 1 } });
}

function renderForm(ownReview: Schemas['Review'] | null = null) {
  mockApi.get('/listings/{id}', buildListing());
  mockApi.get('/listings/{id}/review-summary', buildReviewSummary({ ownReview }));
  return openForm();
}

async function renderEditedReview() {
  const view = await renderForm(buildReview());
  await fireEvent.changeText(await screen.findByLabelText('Your review'), EDITED_TEXT);
  return view;
}

test('the form names each invalid field', async () => {
  const { user } = await renderForm();

  await user.paste(await screen.findByLabelText('Your review'), 'Bon');
  await user.press(screen.getByRole('button', { name: 'Post review' }));

  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
});

test('the form opens with the existing review', async () => {
  await renderForm(buildReview());

  expect(await screen.findByLabelText('Your review')).toHaveDisplayValue('Good food, long line.');
});

test('an abandoned edit reopens marked as a draft', async () => {
  const { unmount } = await renderEditedReview();

  await unmount();
  await openForm();

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(EDITED_TEXT);
  expect(screen.getByText(/It isn’t posted yet/)).toBeOnTheScreen();
});

test('discarding the draft restores the posted review', async () => {
  const { unmount } = await renderEditedReview();
  await unmount();
  await openForm();

  await pressButton('Discard the draft');

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue('Good food, long line.');
});

test('a posted edit reopens with its text even when the refresh fails', async () => {
  const { unmount } = await renderEditedReview();
  mockApi.put('/listings/{id}/review', buildReview({ text: EDITED_TEXT }));
  mockApi.get('/listings/{id}/review-summary', failRequest('network'));
  await pressButton('Post review');
  await screen.findByText(/Your review is posted/);

  await unmount();
  await openForm();

  expect(await screen.findByLabelText('Your review')).toHaveDisplayValue(EDITED_TEXT);
});

test('deleting the review closes the form', async () => {
  const { getCurrentRoute } = await renderForm(buildReview());
  mockApi.delete('/listings/{id}/review');

  await pressButton('Delete review');
  await pressButton('Delete');

  await screen.findByText('Your review is deleted.');
  expect(getCurrentRoute()?.name).toBe('Tabs');
});

test('a listing that is gone cannot be reviewed', async () => {
  mockApi.get('/listings/{id}/review-summary', refuseRequest(404, { code: 'not_found' }));

  await openForm();

  expect(await screen.findByText('This business isn’t available')).toBeOnTheScreen();
});
