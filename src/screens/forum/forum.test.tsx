import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { queryClient } from '@/api';
import { forumKeys } from '@/features/forum/api/forumKeys';
import {
  buildPage,
  buildUserSummary,
  failRequest,
  mockApi,
  refuseRequest,
  renderScreen,
  setOnline,
} from '@/testing';
import { buildComment, buildThread } from '@/testing/builders/community';

import { NewThreadScreen } from './NewThreadScreen';
import { ThreadScreen } from './ThreadScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

async function renderThread(comments = []) {
  mockApi.get('/threads/{id}', buildThread());
  mockApi.get('/threads/{id}/comments', buildPage(comments));
  return renderScreen(ThreadScreen, { params: { threadId: 'thread-1' } });
}

async function sendComment(user, text) {
  await user.paste(await screen.findByLabelText('Write a comment'), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}

test('a posted comment moves from the composer to the list', async () => {
  mockApi.post('/threads/{id}/comments', ({ body }) => buildComment(body));
  const { user } = await renderThread();

  await sendComment(user, ' Mèsi anpil ');

  expect(await screen.findByText('Mèsi anpil')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
});

test('a link in a comment opens its page', async () => {
  const { user } = await renderThread([buildComment({ text: 'Gade www.example.com/tps.' })]);

  await user.press(await screen.findByRole('link', { name: 'www.example.com/tps' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://www.example.com/tps');
});

test('a failed comment stays in the composer with an error', async () => {
  mockApi.post('/threads/{id}/comments', failRequest('timeout'));
  const { user } = await renderThread();

  await sendComment(user, 'Mèsi anpil');

  expect(await screen.findByText(/connection is too slow/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Mèsi anpil');
});

test('emptying the composer after a comment shows no error', async () => {
  mockApi.post('/threads/{id}/comments', ({ body }) => buildComment(body));
  const { user } = await renderThread();
  await sendComment(user, 'Mèsi anpil');

  for (const text of ['W', ''])
    await fireEvent.changeText(screen.getByLabelText('Write a comment'), text);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a comment appears although the list had failed to load', async () => {
  mockApi.post('/threads/{id}/comments', buildComment());
  mockApi.get('/threads/{id}', buildThread());
  const { user } = await renderScreen(ThreadScreen, { params: { threadId: 'thread-1' } });
  await screen.findByRole('button', { name: 'Retry' });
  mockApi.get('/threads/{id}/comments', buildPage([buildComment()]));

  await sendComment(user, 'Try Church Avenue.');

  expect(await screen.findByText('Try Church Avenue.')).toBeOnTheScreen();
});

test('a comment on a thread that was removed meanwhile shows the gone state', async () => {
  const { user } = await renderThread();
  await screen.findByText('No comments yet');
  mockApi.get('/threads/{id}', refuseRequest(404, { code: 'not_found' }));
  mockApi.post('/threads/{id}/comments', refuseRequest(404, { code: 'not_found' }));

  await sendComment(user, 'Mèsi');

  expect(await screen.findByText('This discussion is no longer available')).toBeOnTheScreen();
});

test('a retry reuses the comment id until the text changes', async () => {
  const postComment = mockApi.post('/threads/{id}/comments', failRequest('timeout'));
  const { user } = await renderThread();

  for (const text of ['Mèsi', 'Mèsi', 'Mèsi anpil']) await sendComment(user, text);

  const [firstId, retryId, changedId] = postComment.mock.calls.map(([{ body }]) => body.id);
  expect(retryId).toBe(firstId);
  expect(changedId).not.toBe(firstId);
});

test('a comment by a deleted account is shown as from "Deleted user"', async () => {
  await renderThread([
    buildComment({ author: buildUserSummary({ displayName: '', isDeleted: true }) }),
  ]);

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});

test('only the comments of the thread author are labeled "Author"', async () => {
  const otherComment = buildComment({ id: 'comment-2', author: buildUserSummary({ id: 'other' }) });

  await renderThread([buildComment(), otherComment]);

  expect(await screen.findAllByText('Author')).toHaveLength(1);
});

test('a thread from the forum list opens offline', async () => {
  queryClient.setQueryData(forumKeys.threads, { pages: [buildPage([buildThread()])] });
  await setOnline(false);

  await renderThread();

  expect(await screen.findByText('My mother arrives on Saturday.')).toBeOnTheScreen();
});

test('pull to refresh updates the comment count', async () => {
  await renderThread();
  await screen.findByText('No comments yet');
  mockApi.get('/threads/{id}', buildThread({ commentCount: 1 }));
  const [list] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));

  await act(async () => list!.props.refreshControl.props.onRefresh());

  expect(await screen.findByText('1 comment')).toBeOnTheScreen();
});

test('a removed thread shows the gone state', async () => {
  mockApi.get('/threads/{id}', refuseRequest(404, { code: 'not_found' }));
  mockApi.get('/threads/{id}/comments', refuseRequest(404, { code: 'not_found' }));

  await renderScreen(ThreadScreen, { params: { threadId: 'thread-1' } });

  expect(await screen.findByText('This discussion is no longer available')).toBeOnTheScreen();
});

test('the new thread form reopens with its draft', async () => {
  const { user } = await renderScreen(NewThreadScreen);
  await user.paste(screen.getByLabelText('Title'), 'Kou kreyòl pou timoun');
  await screen.unmount();

  await renderScreen(NewThreadScreen);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kou kreyòl pou timoun');
});
