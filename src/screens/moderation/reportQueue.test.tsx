import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import moment from 'moment';
import { BackHandler, ScrollView } from 'react-native';

import type { Schemas } from '@/api';
import {
  buildCurrentUser,
  buildPage,
  buildUserSummary,
  failRequest,
  mockApi,
  refuseRequest,
  renderScreen,
} from '@/testing';
import {
  buildQueuedReport,
  buildReporter,
  buildReportGroup,
  buildSnapshot,
} from '@/testing/builders/moderation';
import { pressButton } from '@/testing/pressButton';

import { ModerationLogScreen } from './ModerationLogScreen';
import { ModerationQueueScreen } from './ModerationQueueScreen';

const currentUser = buildCurrentUser({ role: 'moderator' });

async function renderQueue(
  firstPage = [buildReportGroup()],
  secondPage?: Schemas['ReportGroup'][],
) {
  mockApi.get('/moderation/counts', {
    reports: firstPage.length,
    listings: 0,
    verificationRequests: 0,
  });
  mockApi.get('/moderation/reports', ({ query }) =>
    query?.cursor ? buildPage(secondPage ?? []) : buildPage(firstPage, secondPage && 'cursor'),
  );
  const result = await renderScreen(ModerationQueueScreen, { currentUser });
  await screen.findByText('Most urgent first');
  return result;
}

function renderReports(...reports: Partial<Schemas['QueuedReport']>[]) {
  const queuedReports = reports.map((report, index) =>
    buildQueuedReport({ id: `report-${index}`, ...report }),
  );
  return renderQueue([buildReportGroup({ reports: queuedReports })]);
}

async function renderHistory(sectionName: string) {
  mockApi.get('/moderation/actions', buildPage([]));
  await renderScreen(ModerationLogScreen, { currentUser });
  await userEvent.press(screen.getByRole('radio', { name: sectionName }));
}

function mockBulkDismissal() {
  return mockApi.post('/moderation/reports/dismiss', ({ body }) => ({ dismissedIds: body.ids }));
}

test('each version of the reported content is shown once', async () => {
  await renderReports({}, {}, { snapshot: buildSnapshot({ text: 'Send $900 today.' }) });

  expect(screen.getAllByText(/^Send \$/)).toHaveLength(2);
});

test.each([
  [2, /New account/],
  [80, /member for 3 days/],
  [24 * 400, /member for 1 year/],
])('a reporter whose account is %i hours old is labeled %s', async (ageHours, expectedText) => {
  const accountCreatedAt = moment().subtract(ageHours, 'hours').toISOString();

  await renderReports({ reporter: buildReporter({ accountCreatedAt }) });

  expect(screen.getByText(/^Rose Saint-Fleur/)).toHaveTextContent(expectedText);
});

test('the messages that a report carries are shown', async () => {
  const message = {
    id: 'message-1',
    text: 'M konnen kote ou rete',
    imageIds: [],
    createdAt: '2026-06-03T15:00:00Z',
  };

  await renderReports({ snapshot: buildSnapshot({ messages: [message] }) });

  expect(screen.getByText(message.text)).toBeOnTheScreen();
});

test('an owner reply that two reports of a listing carry is shown once, as a reply', async () => {
  const reply = { id: 'review-1', text: 'Mèsi', imageIds: [], createdAt: '2026-06-03T15:00:00Z' };
  const snapshot = buildSnapshot({ messages: [reply] });
  const reports = ['report-1', 'report-2'].map((id) => buildQueuedReport({ id, snapshot }));

  await renderQueue([buildReportGroup({ targetType: 'listing', reports })]);

  expect(screen.getAllByText(/^Reply to a review/)).toHaveLength(1);
});

test('an empty page is followed by the next one', async () => {
  await renderQueue([], [buildReportGroup()]);

  expect(await screen.findByText('Send $500 today.')).toBeOnTheScreen();
});

test('a dismissed item leaves the queue', async () => {
  mockApi.post('/moderation/reports/{id}/dismiss', undefined);
  await renderQueue();

  await pressButton('Dismiss');

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('a cleared list leads to the next one that has items', async () => {
  mockApi.post('/moderation/reports/{id}/dismiss', undefined);
  await renderQueue();
  mockApi.get('/moderation/counts', { reports: 0, listings: 0, verificationRequests: 2 });
  await pressButton('Dismiss');

  await pressButton('Next: Verification');

  expect(screen.getByRole('radio', { name: /^Verification/ })).toBeChecked();
});

test('the chip of the selected list scrolls into view', async () => {
  await renderHistory('Suspended');

  await fireEvent(screen.getByRole('radio', { name: 'Suspended' }).parent!, 'layout', {
    nativeEvent: { layout: { x: 432 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 400, animated: true });
});

test('a reported listing opens its preview', async () => {
  const { getCurrentRoute } = await renderQueue([
    buildReportGroup({ targetType: 'listing', targetId: '7' }),
  ]);

  await pressButton('View the listing');

  expect(getCurrentRoute()).toMatchObject({ name: 'ModerationListing', params: { listingId: 7 } });
});

test('the back button of Android clears the selection', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderQueue();
  await pressButton('Select all');

  await act(async () => addBackListener.mock.lastCall![1]());

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('hiding can be undone from its toast', async () => {
  mockApi.post('/moderation/reports/{id}/hide', undefined);
  mockApi.post('/moderation/reports/{id}/restore', undefined);
  await renderQueue();
  await pressButton('Hide');

  await pressButton('Undo');

  expect(await screen.findByText('Content restored')).toBeOnTheScreen();
});

test('a suspension waits for confirmation', async () => {
  const suspendAuthor = mockApi.post('/moderation/reports/{id}/suspend', undefined);
  await renderQueue();

  await pressButton('Suspend');

  expect(await screen.findByText('Suspend Visa Rapid?')).toBeOnTheScreen();
  expect(suspendAuthor).not.toHaveBeenCalled();
});

test('an item that another moderator decided leaves the queue', async () => {
  mockApi.post(
    '/moderation/reports/{id}/hide',
    refuseRequest(409, { code: 'already_decided', message: 'Already handled.' }),
  );
  await renderQueue();

  await pressButton('Hide');

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('an item stays in the queue when its decision fails', async () => {
  mockApi.post('/moderation/reports/{id}/dismiss', failRequest('network'));
  await renderQueue();

  await pressButton('Dismiss');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByText('Send $500 today.')).toBeOnTheScreen();
});

test('selecting by reporter dismisses only what that member reported', async () => {
  const dismissGroups = mockBulkDismissal();
  const reporter = buildReporter({ id: 'reporter-2', displayName: 'Jude' });
  await renderQueue([
    buildReportGroup(),
    buildReportGroup({ id: 'group-2', reports: [buildQueuedReport({ reporter })] }),
  ]);
  await pressButton('Reported by Jude');
  await userEvent.press(await screen.findByText('Select everything they reported'));

  await pressButton('Dismiss 1 item');
  await pressButton('Dismiss');

  expect(await screen.findByText('1 item dismissed')).toBeOnTheScreen();
  expect(dismissGroups).toHaveBeenCalledWith(
    expect.objectContaining({ body: { ids: ['group-2'] } }),
  );
});

test('an unsuspended member leaves the suspended list', async () => {
  mockApi.get(
    '/moderation/users',
    buildPage([{ ...buildUserSummary(), suspendedAt: '2026-06-03T15:00:00Z' }]),
  );
  mockApi.post('/moderation/users/{id}/unsuspend', undefined);
  await renderHistory('Suspended');

  await pressButton('Unsuspend Wilner Pierre');

  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();
});
