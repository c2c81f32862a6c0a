import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { ChatSettingsSection } from '@/features/chat';
import { updateComposerDraft } from '@/features/chat/store/composerDrafts';
import { buildCurrentUser, buildPage, mockApi, refuseRequest, renderComponent } from '@/testing';
import {
  buildDirectChat,
  buildGroup,
  buildParticipant,
  CONVERSATION_ID,
  OWN_USER,
  PEER_USER,
} from '@/testing/builders/chat';
import type { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { mockChatServer, renderChatScreen } from '@/testing/chat/renderChatScreen';
import { pressButton } from '@/testing/pressButton';

import { createFakePushService, FAKE_PUSH_TOKEN } from '../../../dev/fakes/push';
import { GroupInfoScreen } from './GroupInfoScreen';
import { HiddenConversationsScreen } from './HiddenConversationsScreen';
import { MessagesScreen } from './MessagesScreen';
import { NewChatScreen } from './NewChatScreen';
import { NewGroupScreen } from './NewGroupScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const CHAT_ROUTE = { name: 'Chat', params: { conversationId: CONVERSATION_ID } };
const TITLE_PATTERN = /^(Wilner Pierre|Konpa Montréal)$/;

function listTitles(): unknown[] {
  return screen.queryAllByText(TITLE_PATTERN).map(({ props }) => props.children);
}

async function receiveMessage(server: FakeChatServer, conversationId: string): Promise<void> {
  await act(async () => server.sendMessage({ conversationId, text: 'Bonswa' }));
  await screen.findByText(/Bonswa/);
}

beforeEach(() => {
  const followedUser = { ...PEER_USER, homeCity: null, homeCountry: null, isFollowed: true };
  mockApi.get('/users/{id}/following', buildPage([followedUser]));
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

describe('New group', () => {
  async function submitGroup() {
    mockChatServer([]);
    const result = await renderChatScreen(NewGroupScreen);
    await fireEvent.changeText(screen.getByLabelText('Group name'), ' Nurses ');
    await fireEvent.press(screen.getByRole('radio', { name: 'Industry' }));
    await pressButton('Invite members');
    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Wilner Pierre' }));
    await pressButton('Done');
    await pressButton('Create group');
    return result;
  }

  test('the group is created with its name, topic and invitees, and opens', async () => {
    const createGroup = mockApi.post('/conversations/group', buildGroup());

    const { getCurrentRoute } = await submitGroup();

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(CHAT_ROUTE));
    const expectedBody = { name: 'Nurses', topic: 'industry', userIds: [PEER_USER.id] };
    expect(createGroup.mock.lastCall?.[0].body).toMatchObject(expectedBody);
  });

  test('a refused invite names the invitee', async () => {
    const fieldErrors = [{ field: 'userIds[0]', message: 'Refused.' }];
    mockApi.post(
      '/conversations/group',
      refuseRequest(403, { code: 'invite_refused', fieldErrors }),
    );

    await submitGroup();

    expect(await screen.findByRole('alert')).toHaveTextContent(/You can’t add Wilner Pierre/);
  });
});

describe('Group info', () => {
  async function renderGroupInfo(role: 'admin' | 'member') {
    mockChatServer([buildGroup({ role })]);
    mockApi.get(
      '/conversations/{id}/participants',
      buildPage([OWN_USER, PEER_USER].map(buildParticipant)),
    );
    await renderChatScreen(GroupInfoScreen);
    await screen.findByText('Wilner Pierre');
    return mockApi.delete('/conversations/{id}/participants/{userId}');
  }

  test('a member can neither edit the group nor remove anyone', async () => {
    await renderGroupInfo('member');

    expect(screen.queryByRole('button', { name: /^(Edit|Remove)/ })).not.toBeOnTheScreen();
  });

  test.each([
    { action: 'Remove Wilner Pierre', confirmation: 'Remove', expectedUserId: PEER_USER.id },
    { action: 'Leave group', confirmation: 'Leave group', expectedUserId: OWN_USER.id },
  ])('"$action" removes that participant after a confirmation', async (testCase) => {
    const removeParticipant = await renderGroupInfo('admin');

    await pressButton(testCase.action);
    await pressButton(testCase.confirmation);

    await waitFor(() =>
      expect(removeParticipant.mock.lastCall?.[0].path.userId).toBe(testCase.expectedUserId),
    );
  });
});

describe('chat settings', () => {
  const currentUser = buildCurrentUser({
    inviteGateOn: true,
    inviteCode: 'K7MP4XRA',
    isOwner: true,
  });

  beforeEach(() => renderComponent(<ChatSettingsSection />, { currentUser }));

  test('the invite code is copied', async () => {
    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('K7MP 4XRA');
  });

  test('a new invite code replaces the old one after a confirmation', async () => {
    mockApi.post('/me/invite-code', { ...currentUser, inviteCode: 'ACDE3467' });

    await pressButton('New code');
    await screen.findByText('Replace your code?');
    await pressButton('New code');

    expect(await screen.findByText('ACDE 3467')).toBeOnTheScreen();
  });

  test('an owner is told that the code also applies to customers', () => {
    expect(screen.getByText(/“Message owner”/)).toBeOnTheScreen();
  });

  test('the tutorial can be replayed', async () => {
    await pressButton('Replay the tutorial');

    expect(screen.getByRole('heading', { name: 'Swipe to reply' })).toBeOnTheScreen();
  });
});
