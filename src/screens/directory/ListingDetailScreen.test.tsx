import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import { queryClient } from '@/api';
import { getComposerDraft, updateComposerDraft } from '@/features/chat/store/composerDrafts';
import { listingKeys, type Listing } from '@/features/listings';
import { useReportSheetStore } from '@/features/reports/store/reportSheetStore';
import {
  buildCurrentUser,
  buildPage,
  createDeferred,
  failRequest,
  mockApi,
  refuseRequest,
  renderScreen,
  setOnline,
} from '@/testing';
import { buildDirectChat } from '@/testing/builders/chat';
import { buildListing, buildListingSummary } from '@/testing/builders/listings';
import { selectMenuItem } from '@/testing/selectMenuItem';

import { ListingDetailScreen } from './ListingDetailScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

function renderDetailScreen() {
  return renderScreen(ListingDetailScreen, { params: { listingId: 1 } });
}

async function renderListing(overrides: Partial<Listing> = {}) {
  mockApi.get('/listings/{id}', buildListing(overrides));
  const view = await renderDetailScreen();
  await screen.findByRole('heading', { name: 'Ti Chodyè Kitchen' });
  return view;
}

beforeEach(() => {
  mockApi.get('/favorites', buildPage([]));
});

test.each([
  [
    'Book',
    { bookingUrl: 'https://tichodye.example/book' },
    openBrowserAsync,
    'https://tichodye.example/book',
  ],
  ['Call', { phone: '+50937001234' }, openURL, 'tel:+50937001234'],
  ['WhatsApp', { whatsapp: '+50937001234' }, openURL, 'https://wa.me/50937001234'],
])('%s opens its target', async (name, fields, openTarget, expectedUrl) => {
  const { user } = await renderListing(fields);

  await user.press(screen.getByRole('link', { name }));

  expect(openTarget).toHaveBeenCalledWith(expectedUrl);
});

test('a call that cannot start shows the number', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('no handler for tel:'));
  const { user } = await renderListing({ phone: '+50937001234' });

  await user.press(screen.getByRole('link', { name: 'Call' }));

  expect(await screen.findByText(/The number is \+50937001234/)).toBeOnTheScreen();
});

test.each([
  ['the address', {}, '1820 Nostrand Ave, Brooklyn, New York'],
  ['the pin in Haiti', { country: 'HT', lat: 18.55, lng: -72.3 }, '18.55,-72.3'],
])(
  'Directions opens the platform’s map app at %s',
  async (_target, fields, expectedDestination) => {
    const expectedBaseUrl = Platform.select({
      ios: 'https://maps.apple.com/?daddr=',
      android: 'geo:0,0?q=',
    });
    const { user } = await renderListing(fields);

    await user.press(screen.getByRole('link', { name: 'Directions' }));

    expect(openURL).toHaveBeenCalledWith(expectedBaseUrl + encodeURIComponent(expectedDestination));
  },
);

test('a hidden address offers no directions', async () => {
  await renderListing({ addressHidden: true, address: null });

  expect(screen.getByText('The street address is private')).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'Directions' })).toBeNull();
});

test('the hours row expands to the week', async () => {
  const { user } = await renderListing({
    hours: { byAppointment: false, intervals: [{ day: 5, opens: '18:00', closes: '02:00' }] },
  });

  await user.press(screen.getByHintText('Opening hours'));

  expect(screen.getByText('6 PM – 2 AM')).toBeOnTheScreen();
});

test('the rating opens the reviews', async () => {
  const { user, getCurrentRoute } = await renderListing({ ratingAvg: 4.5, ratingCount: 2 });

  await user.press(screen.getByRole('link', { name: 'rated 4.5 out of 5, 2 reviews' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'ListingReviews', params: { listingId: 1 } });
});

test('Share sends the listing’s deep link', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: null });
  await renderListing();

  await selectMenuItem('More options', 'Share');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('kotenou://listings/1') });
});

test('Message owner opens the chat with the owner', async () => {
  const conversation = buildDirectChat();
  const startChat = mockApi.post('/conversations/direct', conversation);
  const { user, getCurrentRoute } = await renderListing();

  await user.press(screen.getByRole('button', { name: 'Message owner' }));

  await waitFor(() =>
    expect(getCurrentRoute().params).toEqual({ conversationId: conversation.id }),
  );
  expect(startChat).toHaveBeenCalledWith(
    expect.objectContaining({ body: { userId: buildListing().owner.id } }),
  );
});

test.each([
  { draftText: '', expectedText: `About ${buildListing().name}: ` },
  { draftText: 'Bonjou', expectedText: 'Bonjou' },
])(
  'Message owner turns the draft "$draftText" into "$expectedText"',
  async ({ draftText, expectedText }) => {
    const conversation = buildDirectChat();
    mockApi.post('/conversations/direct', conversation);
    const { user, getCurrentRoute } = await renderListing();
    updateComposerDraft(conversation.id, { text: draftText });

    await user.press(screen.getByRole('button', { name: 'Message owner' }));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Chat'));
    expect(getComposerDraft(conversation.id).text).toBe(expectedText);
  },
);

test('Report in the menu targets the listing', async () => {
  await renderListing();

  await selectMenuItem('More options', 'Report');

  expect(useReportSheetStore.getState().target).toEqual({ targetType: 'listing', targetId: 1 });
});

test('the owner can edit the listing and cannot review it', async () => {
  await renderListing({ ownerId: buildCurrentUser().id });

  expect(screen.getByRole('button', { name: 'Edit business' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Write review' })).toBeNull();
});

test('a slow deletion does not close the screen that the owner opened meanwhile', async () => {
  const deletion = createDeferred();
  mockApi.delete('/listings/{id}', () => deletion.promise);
  const { user, getCurrentRoute } = await renderListing({ ownerId: buildCurrentUser().id });
  await selectMenuItem('More options for Ti Chodyè Kitchen', 'Delete');
  await user.press(screen.getByRole('button', { name: 'Delete business' }));
  await fireEvent(screen.getByLabelText('Delete this business?'), 'accessibilityEscape');
  await user.press(screen.getByRole('button', { name: /Wilner Pierre/ }));

  await act(async () => deletion.resolve(undefined));

  await screen.findByText('The business is deleted.');
  expect(getCurrentRoute()?.name).toBe('MemberProfile');
});

test('a listing that was removed is gone even though it is cached', async () => {
  queryClient.setQueryData(listingKeys.detail(1), buildListing(), { updatedAt: 0 });
  mockApi.get('/listings/{id}', refuseRequest(404, { code: 'not_found' }));

  await renderDetailScreen();

  expect(await screen.findByText('This business isn’t available')).toBeOnTheScreen();
});

test('a favorite shows whole when its own request fails', async () => {
  mockApi.get('/favorites', buildPage([buildListing()]));
  mockApi.get('/listings/{id}', failRequest('network'));

  await renderDetailScreen();

  expect(await screen.findByText('1820 Nostrand Ave')).toBeOnTheScreen();
});

test('offline, a listing that was never opened shows the fields of its card', async () => {
  queryClient.setQueryData(listingKeys.lists, {
    pages: [buildPage([buildListingSummary()])],
    pageParams: [null],
  });
  await setOnline(false);

  await renderDetailScreen();

  expect(screen.getByText('Flatbush, Brooklyn')).toBeOnTheScreen();
});
