import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { AccessibilityInfo } from 'react-native';

import { MessageBubble } from '@/features/chat/components/messages/MessageBubble';
import { buildCurrentUser, buildPage, buildUserSummary, mockApi } from '@/testing';
import {
  buildDirectChat,
  buildGroup,
  buildParticipant,
  CONVERSATION_ID,
  OWN_USER,
} from '@/testing/builders/chat';
import { buildUpload, mockPickedImages } from '@/testing/builders/uploads';
import type { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { mockChatServer, renderChatScreen } from '@/testing/chat/renderChatScreen';
import { pressButton } from '@/testing/pressButton';

import { ChatScreen } from './ChatScreen';

jest.mock('@/features/chat/components/messages/MessageBubble', () => ({
  MessageBubble: jest.fn(
    jest.requireActual('@/features/chat/components/messages/MessageBubble').MessageBubble,
  ),
}));

let server: FakeChatServer;

async function typeMessage(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

async function runMessageAction(text: string, actionName: string): Promise<void> {
  const body = await screen.findByLabelText(new RegExp(`, ${text},`));
  await fireEvent(body, 'accessibilityAction', { nativeEvent: { actionName } });
}

function waitForFrame(expectedFields: object): Promise<void> {
  return waitFor(() =>
    expect(server.receivedFrames).toContainEqual(expect.objectContaining(expectedFields)),
  );
}

beforeEach(() => {
  server = mockChatServer();
  focusManager.setFocused(true);
});

describe('rendering', () => {
  beforeEach(async () => {
    server.log.pageSize = 5_000;
    server.log.seedMessages(4_999);
    await renderChatScreen(ChatScreen);
    await screen.findByText('Message 4999');
    // The list mounts the rows around its viewport at its first update.
    await act(async () => server.sendMessage({ text: 'Message 5000' }));
    await screen.findByText('Message 5000');
    await waitForFrame({ type: 'read', sequence: 5_000 });
    jest.mocked(MessageBubble).mockClear();
  });

  test('a keystroke renders no bubble', async () => {
    await typeMessage('B');

    expect(screen.getByDisplayValue('B')).toBeOnTheScreen();
    expect(MessageBubble).not.toHaveBeenCalled();
  });

  test('a new message in a chat of 5,000 renders only its row and its neighbor', async () => {
    await act(async () => server.sendMessage({ text: 'New' }));

    await screen.findByText('New');
    const renderedTexts = jest
      .mocked(MessageBubble)
      .mock.calls.map(([{ item }]) => item.message.text);
    expect(renderedTexts.sort()).toEqual(['Message 5000', 'New']);
  });
});

describe('composer', () => {
  test('a message is sent trimmed and composed', async () => {
    await renderChatScreen(ChatScreen);

    await typeMessage('  Me\u0300si \n');
    await pressButton('Send');

    expect(await screen.findByLabelText(/^You, Mèsi, .*, Sent$/)).toBeOnTheScreen();
  });

  test('a message that is too long stays in the composer with an error', async () => {
    await renderChatScreen(ChatScreen);

    await typeMessage('🎺'.repeat(4_001));

    expect(screen.getByText('This message is 1 character too long.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a screen reader is told that a message is too long', async () => {
    await renderChatScreen(ChatScreen);

    await typeMessage('a'.repeat(4_001));

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'This message is 1 character too long.',
      expect.anything(),
    );
  });

  test('"@nadege" offers Nadège, and the mention is sent as her id', async () => {
    const nadege = buildUserSummary({ id: 'nadege', displayName: 'Nadège Louis' });
    mockApi.get('/conversations/{id}/participants', buildPage([buildParticipant(nadege)]));
    await renderChatScreen(ChatScreen);

    await typeMessage('Ask @nadege');
    await pressButton('Mention Nadège Louis');
    await pressButton('Send');

    await waitForFrame({ text: 'Ask @Nadège Louis', mentions: ['nadege'] });
  });

  test('picked photos are uploaded and sent by id', async () => {
    mockPickedImages(1);
    mockApi.post('/uploads', buildUpload({ id: 'upload-7' }));
    await renderChatScreen(ChatScreen);

    await pressButton('Add photos');
    await pressButton('Choose from your photos');
    await screen.findByRole('button', { name: 'Remove Photo 1 of 1' });
    await pressButton('Send');

    await waitForFrame({ type: 'message.send', images: ['upload-7'] });
  });

  test('a link is sent with its preview token', async () => {
    mockApi.post('/link-preview', ({ body }) => ({ preview: null, token: `token:${body.url}` }));
    await renderChatScreen(ChatScreen);

    await typeMessage('See https://example.com/menu.');
    await pressButton('Send');

    await waitForFrame({ linkPreviewToken: 'token:https://example.com/menu' });
  });

  test('the unsent text returns when an edit is canceled', async () => {
    server.log.addMessage({ sender: OWN_USER, text: 'Bonjou' });
    await renderChatScreen(ChatScreen);
    await typeMessage('Unsent');

    await runMessageAction('Bonjou', 'Edit');
    await pressButton('Cancel the edit');

    expect(screen.getByDisplayValue('Unsent')).toBeOnTheScreen();
  });

  test('deleting the message that is being edited ends the edit', async () => {
    server.log.addMessage({ sender: OWN_USER, text: 'Bonjou' });
    await renderChatScreen(ChatScreen);
    await runMessageAction('Bonjou', 'Edit');

    await runMessageAction('Bonjou', 'Delete');
    await pressButton('Delete');

    await screen.findByText('Message deleted');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('an unavailable chat offers Report and Block in place of the composer', async () => {
    mockChatServer([buildDirectChat({ peer: null, isAvailable: false })]);

    await renderChatScreen(ChatScreen);

    expect(await screen.findAllByRole('button', { name: /^(Report|Block)$/ })).toHaveLength(2);
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('messages', () => {
  test.each([
    { sender: OWN_USER, expectedLabels: ['Reply', 'Forward', 'Copy', 'Edit', 'Delete'] },
    { sender: buildUserSummary(), expectedLabels: ['Reply', 'Forward', 'Copy', 'Report'] },
  ])(
    'a message of $sender.displayName offers $expectedLabels',
    async ({ sender, expectedLabels }) => {
      server.log.addMessage({ sender, text: 'Bonjou' });

      await renderChatScreen(ChatScreen);

      const expectedActions = expectedLabels.map((label) => ({ name: label, label }));
      expect(await screen.findByLabelText(/, Bonjou,/)).toHaveProp(
        'accessibilityActions',
        expectedActions,
      );
    },
  );

  test('a screen reader speaks an incoming message', async () => {
    await renderChatScreen(ChatScreen);
    await screen.findByText('No messages yet');

    await act(async () => server.sendMessage({ text: 'Bonjou' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Wilner Pierre: Bonjou',
    );
  });

  test('a refused message shows the reason and is sent by a tap', async () => {
    server.queuedErrors = [{ code: 'forbidden', message: 'Not now.' }];
    await renderChatScreen(ChatScreen);
    await typeMessage('Bonjou');
    await pressButton('Send');

    await pressButton(/Tap to retry.*Not now/);

    expect(await screen.findByLabelText(/^You, Bonjou, .*, Sent$/)).toBeOnTheScreen();
  });

  test('a long press forwards a message to the chosen chat', async () => {
    server = mockChatServer([buildDirectChat(), buildGroup({ id: 'group' })]);
    const { id } = server.log.addMessage({ text: 'Bonjou' });
    await renderChatScreen(ChatScreen);

    await userEvent.longPress(await screen.findByText('Bonjou'), { duration: 350 });
    await pressButton('Forward');
    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Konpa Montréal' }));
    await pressButton('Forward (1)');

    await waitForFrame({ conversationId: 'group', forwardedFromId: id });
  });

  test('a quote of a blocked user shows no content', async () => {
    server.log.addMessage({ replyToId: 'withheld' });

    await renderChatScreen(ChatScreen);

    expect(await screen.findByRole('button', { name: 'Message unavailable' })).toBeDisabled();
  });

  test('a removed participant no longer sees the messages', async () => {
    const conversations = [buildGroup()];
    server = mockChatServer(conversations);
    server.log.addMessage({ text: 'Bonjou' });
    await renderChatScreen(ChatScreen);
    await screen.findByText('Bonjou');

    conversations.pop();
    await act(async () =>
      server.broadcastFrame({ type: 'conversation.changed', conversationId: CONVERSATION_ID }),
    );

    expect(await screen.findByText('This chat isn’t available')).toBeOnTheScreen();
    expect(screen.queryByText('Bonjou')).not.toBeOnTheScreen();
  });

  test('a message that arrives in the background is not marked as read', async () => {
    await renderChatScreen(ChatScreen);
    await screen.findByText('No messages yet');
    await act(async () => focusManager.setFocused(false));

    await act(async () => server.sendMessage({ text: 'Bonjou' }));

    await screen.findByText('Bonjou');
    expect(server.listFrames('read')).toEqual([]);
  });

  test('returning from the background checks the socket', async () => {
    await renderChatScreen(ChatScreen);

    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));

    await waitForFrame({ type: 'ping' });
  });
});

describe('sounds', () => {
  function countPlays(): { send: number; receive: number } {
    const [send = 0, receive = 0] = jest
      .mocked(useAudioPlayer)
      .mock.results.map(({ value }) => jest.mocked(value as AudioPlayer).play.mock.calls.length);
    return { send, receive };
  }

  test('an acknowledged message plays the send sound', async () => {
    await renderChatScreen(ChatScreen);

    await typeMessage('Bonjou');
    await pressButton('Send');

    await waitFor(() => expect(countPlays()).toEqual({ send: 1, receive: 0 }));
  });

  test.each([
    { soundOn: true, expectedCount: 1 },
    { soundOn: false, expectedCount: 0 },
  ])(
    'with soundOn=$soundOn, a message plays $expectedCount sounds',
    async ({ soundOn, expectedCount }) => {
      await renderChatScreen(ChatScreen, { currentUser: buildCurrentUser({ soundOn }) });

      await act(async () => server.sendMessage({}));

      expect(countPlays()).toEqual({ send: 0, receive: expectedCount });
    },
  );

  test('a sound follows the silent mode and does not interrupt other audio', async () => {
    await renderChatScreen(ChatScreen);

    await act(async () => server.sendMessage({}));

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
    });
  });
});
