import { screen, userEvent } from '@testing-library/react-native';
import moment from 'moment';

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
  await renderScreen(ModerationQueueScreen, { currentUser });
  await screen.findByText('Most urgent first');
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

  await pressButton('Unsuspend');

  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();
});
