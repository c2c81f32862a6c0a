import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import moment from 'moment';

import { setOnline } from '@/testing';
import { buildDirectChat, CONVERSATION_ID, PEER_USER } from '@/testing/builders/chat';
import type { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { FakeWebSocket } from '@/testing/chat/FakeWebSocket';
import { mockChatServer, renderChatScreen } from '@/testing/chat/renderChatScreen';

import { ChatScreen } from './ChatScreen';

let server: FakeChatServer;

beforeEach(() => {
  server = mockChatServer();
  focusManager.setFocused(true);
});

describe('presence', () => {
  test.each([
    { isOnline: true, lastActiveAt: null, expectedText: 'Online' },
    {
      isOnline: false,
      lastActiveAt: moment().subtract(150, 'minutes').toISOString(),
      expectedText: 'Active 2 h ago',
    },
    {
      isOnline: false,
      lastActiveAt: '2025-06-03T12:00:00',
      expectedText: 'Active on June 3, 2025',
    },
  ])('the header says "$expectedText"', async ({ expectedText, ...presence }) => {
    mockChatServer([buildDirectChat({ presence })]);

    await renderChatScreen(ChatScreen);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a peer with chat visibility off has no status', async () => {
    await renderChatScreen(ChatScreen);

    await screen.findByText('Wilner Pierre');
    expect(screen.queryByText(/^(Online|Active)/)).not.toBeOnTheScreen();
  });

  test('an unavailable chat shows no typing status', async () => {
    server = mockChatServer([buildDirectChat({ peer: null, isAvailable: false })]);
    await renderChatScreen(ChatScreen);
    await screen.findByText('Unavailable');

    await act(async () =>
      server.broadcastFrame({ type: 'typing', conversationId: CONVERSATION_ID, user: PEER_USER }),
    );

    expect(screen.queryByText('typing…')).not.toBeOnTheScreen();
  });

  test('"Online" disappears when the device loses its connection', async () => {
    mockChatServer([buildDirectChat({ presence: { isOnline: true, lastActiveAt: null } })]);
    await renderChatScreen(ChatScreen);
    await screen.findByText('Online');
    FakeWebSocket.acceptConnection = () => ({ sendFrame: jest.fn(), close: jest.fn() });

    await setOnline(false);

    expect(screen.queryByText('Online')).not.toBeOnTheScreen();
  });
});
