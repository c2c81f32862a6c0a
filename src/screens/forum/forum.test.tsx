import { screen } from '@testing-library/react-native';

import {
  buildPage,
  buildUserSummary,
  failRequest,
  mockApi,
  refuseRequest,
  renderScreen,
} from '@/testing';
import { buildComment, buildThread } from '@/testing/builders/community';

import { NewThreadScreen } from './NewThreadScreen';
import { ThreadScreen } from './ThreadScreen';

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

test('a failed comment stays in the composer with an error', async () => {
  mockApi.post('/threads/{id}/comments', failRequest('timeout'));
  const { user } = await renderThread();

  await sendComment(user, 'Mèsi anpil');

  expect(await screen.findByText(/connection is too slow/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Mèsi anpil');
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
