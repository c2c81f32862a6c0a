import { act, screen, userEvent } from '@testing-library/react-native';

import { mockApi, refuseRequest, renderComponent } from '@/testing';
import { pressButton } from '@/testing/pressButton';

import { openReportSheet } from '../store/reportSheetStore';
import { ReportSheetHost } from './ReportSheet';

async function renderSheet() {
  const createReport = mockApi.post('/reports', ({ body }) => ({
    ...body,
    id: 'report-1',
    note: null,
    status: 'open' as const,
    createdAt: '2026-06-03T15:00:00Z',
  }));
  await renderComponent(<ReportSheetHost />);
  await act(() => openReportSheet({ targetType: 'listing', targetId: 7 }));
  return createReport;
}

async function fillForm() {
  await userEvent.press(screen.getByRole('radio', { name: 'Spam or scam' }));
  await userEvent.paste(screen.getByLabelText(/Details/), ' It closed in May. ');
}

test('a report needs a reason', async () => {
  await renderSheet();

  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Choose a reason/);
});

test('a report is sent with its target, reason and trimmed note', async () => {
  const createReport = await renderSheet();
  await fillForm();

  await pressButton('Send report');

  expect(await screen.findByRole('status')).toHaveTextContent(/Thank you/);
  const body = { targetType: 'listing', targetId: '7', reason: 'spam', note: 'It closed in May.' };
  expect(createReport).toHaveBeenCalledWith(expect.objectContaining({ body }));
});

test('a refused report shows the message and keeps the note', async () => {
  await renderSheet();
  mockApi.post(
    '/reports',
    refuseRequest(429, { code: 'rate_limited', message: 'Try again in 5 minutes.' }),
  );
  await fillForm();

  await pressButton('Send report');

  expect(await screen.findByText('Try again in 5 minutes.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Details/)).toHaveDisplayValue(/It closed in May/);
});

test('closing the sheet with a note asks first', async () => {
  await renderSheet();
  await fillForm();

  await pressButton('Close');

  expect(await screen.findByText('Discard this report?')).toBeOnTheScreen();
});
