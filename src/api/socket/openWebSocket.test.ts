import { openWebSocket } from './openWebSocket';

test('a connection that is closed during its handshake closes when the handshake completes', () => {
  const socket = { close: jest.fn(), onopen: () => undefined };
  const WebSocketClass = jest.fn(() => socket) as unknown as typeof WebSocket;
  const connection = openWebSocket(
    { apiUrl: 'https://api.kotenou.test', accessToken: 'token', language: 'en', WebSocketClass },
    { onFrame: jest.fn(), onClose: jest.fn() },
  );
  connection.close();
  socket.close.mockClear();

  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(1);
});
