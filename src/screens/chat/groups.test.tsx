import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getComposerDraft, updateComposerDraft } from '@/features/chat/store/composerDrafts';
import { buildPage, createDeferred, mockApi, refuseRequest } from '@/testing';
import {
  buildGroup,
  buildParticipant,
  CONVERSATION_ID,
  OWN_USER,
  PEER_USER,
} from '@/testing/builders/chat';
import { buildUserCard } from '@/testing/builders/community';
import { CHAT_ROUTE, mockChatServer, renderChatScreen } from '@/testing/chat/renderChatScreen';
import { pressButton } from '@/testing/pressButton';

import { ChatScreen } from './ChatScreen';
import { GroupInfoScreen } from './GroupInfoScreen';
import { NewGroupScreen } from './NewGroupScreen';

beforeEach(() => {
  mockApi.get('/users/{id}/following', buildPage([buildUserCard()]));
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

  test('leaving the group erases its draft', async () => {
    updateComposerDraft(CONVERSATION_ID, { text: 'Unsent' });
    await renderGroupInfo('member');

    await pressButton('Leave group');
    await pressButton('Leave group');

    await waitFor(() => expect(getComposerDraft(CONVERSATION_ID).text).toBe(''));
  });

  test('hiding the group returns to Messages', async () => {
    mockChatServer([buildGroup()]);
    const { getCurrentRoute } = await renderChatScreen(GroupInfoScreen);

    await pressButton('Hide chat');

    await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ screen: 'Messages' }));
  });

  test('a slow hide does not close a screen that the user opened meanwhile', async () => {
    const response = createDeferred<ReturnType<typeof buildGroup>>();
    mockChatServer([buildGroup()]);
    mockApi.patch('/conversations/{id}', () => response.promise);
    const { navigation, getCurrentRoute } = await renderChatScreen(GroupInfoScreen);
    await pressButton('Hide chat');
    await act(async () => navigation.navigate('Settings'));

    await act(async () => response.resolve(buildGroup({ hidden: true })));

    await screen.findByText(/^Chat hidden/);
    expect(getCurrentRoute()?.name).toBe('Settings');
  });

  test('closing the edit sheet with a new name asks first', async () => {
    await renderGroupInfo('admin');
    await pressButton('Edit name and topic');
    await fireEvent.changeText(screen.getByLabelText('Group name'), 'Konpa Laval');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('the only member of a group invites others from its empty chat', async () => {
  mockChatServer([buildGroup({ participantCount: 1 })]);
  mockApi.post('/conversations/{id}/participants', buildGroup());
  await renderChatScreen(ChatScreen);

  await pressButton('Invite members');
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Wilner Pierre' }));
  await pressButton('Add (1)');

  expect(await screen.findByText('Interest · 2 members')).toBeOnTheScreen();
});
