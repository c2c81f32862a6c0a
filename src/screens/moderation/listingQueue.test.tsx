import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { VerificationList } from '@/features/moderation';
import {
  buildCurrentUser,
  buildPage,
  mockApi,
  refuseRequest,
  renderComponent,
  renderScreen,
} from '@/testing';
import { buildListing } from '@/testing/builders/listings';
import { buildPendingVerification } from '@/testing/builders/moderation';
import { pressButton } from '@/testing/pressButton';

import { ModerationListingScreen } from './ModerationListingScreen';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));

const currentUser = buildCurrentUser({ role: 'moderator' });
const pendingListing = buildListing({ id: 1, status: 'pending', version: 4 });

async function renderPreview(listing = pendingListing) {
  mockApi.get('/moderation/listings/{id}', listing);
  await renderScreen(ModerationListingScreen, { currentUser, params: { listingId: 1 } });
  await screen.findByText(listing.owner.displayName);
}

async function renderPdfRequest() {
  const request = buildPendingVerification({ docContentType: 'application/pdf' });
  const file = { exists: true, preview: jest.fn(), delete: jest.fn() };
  jest.mocked(File.downloadFileAsync).mockResolvedValue(file as unknown as File);
  mockApi.get('/moderation/verification-requests', buildPage([request]));
  mockApi.post('/moderation/verification-requests/{id}/approve', request);
  await renderComponent(<VerificationList />, { currentUser });
  return file;
}

test('an approval names the version on screen', async () => {
  const approveListing = mockApi.post('/moderation/listings/{id}/approve', pendingListing);
  await renderPreview();

  await pressButton('Approve');

  expect(await screen.findByText('Listing approved')).toBeOnTheScreen();
  expect(approveListing).toHaveBeenCalledWith(expect.objectContaining({ body: { version: 4 } }));
});

test('a listing that changed before its approval is shown again', async () => {
  mockApi.post(
    '/moderation/listings/{id}/approve',
    refuseRequest(409, { code: 'listing_changed', message: 'It changed.' }),
  );
  await renderPreview();
  mockApi.get('/moderation/listings/{id}', {
    ...pendingListing,
    version: 5,
    description: 'New text',
  });

  await pressButton('Approve');

  expect(await screen.findByText('New text')).toBeOnTheScreen();
});

test('a listing that is no longer pending offers no decision', async () => {
  await renderPreview({ ...pendingListing, status: 'active' });

  expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
});

test('a rejection needs a reason', async () => {
  await renderPreview();
  await pressButton('Reject');

  await pressButton('Reject and tell the owner');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test('a reason template is added after the typed text', async () => {
  await renderPreview();
  await pressButton('Reject');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Bonjou.');

  await pressButton('Duplicate');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'Bonjou. This business is already in the directory.',
  );
});

test('a PDF proof is downloaded with the bearer token and opened', async () => {
  const file = await renderPdfRequest();

  await pressButton('Open the proof (PDF)');

  await waitFor(() => expect(file.preview).toHaveBeenCalled());
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    expect.stringContaining('/uploads/proof-1/full'),
    expect.anything(),
    expect.objectContaining({ headers: { Authorization: expect.stringMatching(/^Bearer /) } }),
  );
});

test('a PDF proof that cannot be opened shows an error', async () => {
  const file = await renderPdfRequest();
  file.preview.mockRejectedValue(new Error('No activity handles application/pdf'));

  await pressButton('Open the proof (PDF)');

  expect(await screen.findByText(/has a PDF viewer/)).toBeOnTheScreen();
});

test('a decision deletes the downloaded proof', async () => {
  const file = await renderPdfRequest();
  await pressButton('Open the proof (PDF)');
  await pressButton('Approve');
  await screen.findByText(/gets the Verified badge/);

  await pressButton('Approve');

  expect(await screen.findByText('No documents to check')).toBeOnTheScreen();
  expect(file.delete).toHaveBeenCalled();
});
