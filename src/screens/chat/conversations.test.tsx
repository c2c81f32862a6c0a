import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { updateComposerDraft } from '@/features/chat/store/composerDrafts';
import { buildCurrentUser, buildPage, mockApi, refuseRequest } from '@/testing';
import { buildDirectChat, buildGroup, CONVERSATION_ID, PEER_USER } from '@/testing/builders/chat';
import { buildUserCard } from '@/testing/builders/community';
import type { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { CHAT_ROUTE, mockChatServer, renderChatScreen } from '@/testing/chat/renderChatScreen';
import { pressButton } from '@/testing/pressButton';

import { createFakePushService, FAKE_PUSH_TOKEN } from '../../../dev/fakes/push';
import { HiddenConversationsScreen } from './HiddenConversationsScreen';
import { MessagesScreen } from './MessagesScreen';
import { NewChatScreen } from './NewChatScreen';

const TITLE_PATTERN = /^(Wilner Pierre|Konpa Montréal)$/;

function listTitles(): unknown[] {
  return screen.queryAllByText(TITLE_PATTERN).map(({ props }) => props.children);
}

async function receiveMessage(server: FakeChatServer, conversationId: string): Promise<void> {
  await act(async () => server.sendMessage({ conversationId, text: 'Bonswa' }));
  await screen.findByText(/Bonswa/);
}

beforeEach(() => {
  mockApi.get('/users/{id}/following', buildPage([buildUserCard()]));
  focusManager.setFocused(true);
});

describe('Messages', () => {
  async function renderMessages() {
    const server = mockChatServer([buildDirectChat(), buildGroup({ id: 'group' })]);
    const push = createFakePushService();
    await renderChatScreen(MessagesScreen, { services: { push } });
    await screen.findByText('Konpa Montréal');
    return { server, push };
  }

  test('an incoming message updates the preview and the unread count', async () => {
    const { server } = await renderMessages();

    await receiveMessage(server, 'group');

    const row = within(await screen.findByRole('button', { name: /Wilner: Bonswa/ }));
    expect(row.getByLabelText('1 unread message')).toBeOnTheScreen();
  });

  test('a peer who comes online gets the online dot', async () => {
    const { server } = await renderMessages();
    const presence = { isOnline: true, lastActiveAt: null };

    await act(async () =>
      server.broadcastFrame({ type: 'presence', userId: PEER_USER.id, presence }),
    );

    const row = within(screen.getByRole('button', { name: /Wilner Pierre/ }));
    expect(await row.findByLabelText('Online')).toBeOnTheScreen();
  });

  test('a draft is shown in its conversation only', async () => {
    updateComposerDraft(CONVERSATION_ID, { text: 'See you' });

    await renderMessages();

    expect(screen.getByRole('button', { name: /Draft: See you/ })).toHaveTextContent(/Wilner/);
  });

  test('search ignores accents, case and word order', async () => {
    await renderMessages();

    await fireEvent.changeText(screen.getByRole('searchbox'), ' MONTREAL konpa');

    expect(listTitles()).toEqual(['Konpa Montréal']);
  });

  test.each([
    { name: 'Unread', expectedTitles: ['Wilner Pierre'] },
    { name: 'Groups', expectedTitles: ['Konpa Montréal'] },
  ])('the $name filter lists $expectedTitles', async ({ name, expectedTitles }) => {
    const { server } = await renderMessages();
    await receiveMessage(server, CONVERSATION_ID);

    await fireEvent.press(screen.getByRole('radio', { name }));

    expect(listTitles()).toEqual(expectedTitles);
  });

  test('a hidden chat leaves the list', async () => {
    await renderMessages();

    await fireEvent(screen.getByRole('button', { name: /Wilner Pierre/ }), 'longPress');
    await pressButton('Hide chat');

    await waitFor(() => expect(listTitles()).toEqual(['Konpa Montréal']));
  });

  test('the device registers its push token', async () => {
    const registerDevice = mockApi.put('/devices');

    await renderMessages();

    const body = { pushToken: FAKE_PUSH_TOKEN, platform: Platform.OS };
    expect(registerDevice).toHaveBeenCalledWith(expect.objectContaining({ body }));
  });

  test('a message in the background raises a notification with sound', async () => {
    const { server, push } = await renderMessages();
    focusManager.setFocused(false);

    await receiveMessage(server, 'group');

    const expectedNotification = { title: 'Konpa Montréal', body: 'Wilner Pierre: Bonswa' };
    expect(push.notifications.get('group')).toMatchObject({
      ...expectedNotification,
      hasSound: true,
    });
  });

  test('deleting a message removes its notification', async () => {
    const { server, push } = await renderMessages();
    await receiveMessage(server, CONVERSATION_ID);

    await act(async () => server.deleteMessage('message-1'));

    await screen.findByText('Message deleted');
    expect(push.notifications.size).toBe(0);
  });

  test('the first visit shows the tutorial, and closing it is saved', async () => {
    const updateAccount = mockApi.patch('/me', buildCurrentUser());
    mockChatServer();
    await renderChatScreen(MessagesScreen, {
      currentUser: buildCurrentUser({ tutorialsSeen: [] }),
    });

    await pressButton('Skip');

    await waitFor(() =>
      expect(updateAccount.mock.lastCall?.[0].body).toEqual({ tutorialsSeen: ['messages'] }),
    );
    expect(screen.queryByText('Swipe to reply')).not.toBeOnTheScreen();
  });
});

test('a restored chat leaves the hidden list', async () => {
  mockChatServer([buildDirectChat({ hidden: true })]);
  await renderChatScreen(HiddenConversationsScreen);

  await pressButton('Restore Wilner Pierre');

  expect(await screen.findByText('No hidden chats')).toBeOnTheScreen();
});

describe('New chat with a gated user', () => {
  async function submitInviteCode(inviteCode: string) {
    mockChatServer([]);
    mockApi.post('/conversations/direct', ({ body }) => {
      if (body.inviteCode === 'K7MP 4XRA') return buildDirectChat();
      const code = body.inviteCode ? 'invalid_invite_code' : 'invite_code_required';
      return refuseRequest(403, { code, message: 'Wrong code.' });
    });
    const result = await renderChatScreen(NewChatScreen);
    await pressButton(/Wilner Pierre/);
    await fireEvent.changeText(await screen.findByLabelText('Invite code'), inviteCode);
    await pressButton('Start chat');
    return result;
  }

  test('a wrong code is shown under the field, which keeps its text', async () => {
    await submitInviteCode('AAAA');

    expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('AAAA')).toBeOnTheScreen();
  });

  test('the right code opens the chat', async () => {
    const { getCurrentRoute } = await submitInviteCode('K7MP 4XRA');

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(CHAT_ROUTE));
  });
});
