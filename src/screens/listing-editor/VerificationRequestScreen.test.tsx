import { act, screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import type { Schemas } from '@/api';
import {
  buildPage,
  createDeferred,
  failRequest,
  mockApi,
  refuseRequest,
  renderScreen,
} from '@/testing';
import { buildListing } from '@/testing/builders/listings';
import { buildUpload } from '@/testing/builders/uploads';
import { pressButton } from '@/testing/pressButton';

import { VerificationRequestScreen } from './VerificationRequestScreen';

type VerificationRequest = Schemas['VerificationRequest'];

function buildRequest(overrides: Partial<VerificationRequest> = {}): VerificationRequest {
  return {
    id: 'request-1',
    listingId: 1,
    status: 'pending',
    note: null,
    rejectionReason: null,
    createdAt: '2026-06-03T15:00:00Z',
    ...overrides,
  };
}

async function renderRequests(requests: VerificationRequest[] = []) {
  mockApi.get('/listings/{id}', buildListing({ id: 1 }));
  mockApi.get('/listings/{id}/verification-requests', buildPage(requests));
  const uploadFile = mockApi.post('/uploads', buildUpload({ id: 'proof-1' }));
  const createRequest = mockApi.post('/listings/{id}/verification-requests', buildRequest());
  await renderScreen(VerificationRequestScreen, { params: { listingId: 1 } });
  return { uploadFile, createRequest };
}

async function choosePdf(size = 80_000) {
  const asset = {
    uri: 'file:///patente.pdf',
    name: 'patente.pdf',
    mimeType: 'application/pdf',
    size,
    lastModified: 0,
  };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await userEvent.press(await screen.findByRole('button', { name: /Choose a file/ }));
}

async function submitForm() {
  await userEvent.press(await screen.findByRole('button', { name: 'Request verification' }));
}

test('a request needs a proof', async () => {
  await renderRequests();

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Add a photo or a file/);
});

test('a chosen proof stays on the device until the request is sent', async () => {
  const { uploadFile } = await renderRequests();

  await choosePdf();

  expect(await screen.findByText('patente.pdf')).toBeOnTheScreen();
  expect(uploadFile).not.toHaveBeenCalled();
});

test('a request is sent with the uploaded proof', async () => {
  const { createRequest } = await renderRequests();
  await choosePdf();

  await submitForm();

  expect(await screen.findByText('Your request is in review')).toBeOnTheScreen();
  expect(createRequest.mock.lastCall?.[0].body).toEqual({ documentId: 'proof-1', note: '' });
});

test('a retry does not upload the proof again', async () => {
  const { uploadFile, createRequest } = await renderRequests();
  createRequest.mockReturnValueOnce(failRequest('network'));
  await choosePdf();
  await submitForm();
  await screen.findByRole('alert');

  await submitForm();

  await screen.findByText('Your request is in review');
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('a retry uploads an expired proof again', async () => {
  const { uploadFile, createRequest } = await renderRequests();
  createRequest.mockReturnValueOnce(refuseRequest(422, { code: 'upload_not_found' }));
  await choosePdf();
  await submitForm();
  await screen.findByRole('alert');

  await submitForm();

  await screen.findByText('Your request is in review');
  expect(uploadFile).toHaveBeenCalledTimes(2);
});

test('a proof that is discarded during its upload creates no request', async () => {
  const { uploadFile, createRequest } = await renderRequests();
  const upload = createDeferred<Schemas['UploadResponse']>();
  uploadFile.mockReturnValueOnce(upload.promise);
  await choosePdf();
  await submitForm();
  await screen.findByRole('progressbar');

  await pressButton('Back');
  await pressButton('Discard');
  await act(async () => upload.resolve(buildUpload()));

  expect(createRequest).not.toHaveBeenCalled();
});

test('a file of 10 MB is refused when it is chosen', async () => {
  await renderRequests();

  await choosePdf(10 * 1024 * 1024);

  expect(await screen.findByText(/This file is too large/)).toBeOnTheScreen();
  expect(screen.queryByText('patente.pdf')).toBeNull();
});

test('a rejected request shows its reason above a new form', async () => {
  await renderRequests([buildRequest({ status: 'rejected', rejectionReason: 'It is blurred.' })]);

  expect(await screen.findByText('It is blurred.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request verification' })).toBeOnTheScreen();
});

test('an approved request says that the business is verified', async () => {
  await renderRequests([buildRequest({ status: 'approved' })]);

  expect(await screen.findByText('Your business is verified')).toBeOnTheScreen();
});
