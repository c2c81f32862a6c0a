import type { Connection, ConnectionHandlers, ServerFrame } from './types';

interface WebSocketOptions {
  apiUrl: string;
  accessToken: string;
  /** The language of refusal messages. */
  language: string;
  WebSocketClass?: typeof WebSocket;
}

export function openWebSocket(
  { apiUrl, accessToken, language, WebSocketClass = WebSocket }: WebSocketOptions,
  { onFrame, onClose }: ConnectionHandlers,
): Connection {
  const url = `${apiUrl.replace(/^http/, 'ws')}/ws?language=${language}`;
  const socket = new WebSocketClass(url, ['bearer', accessToken]);
  socket.onmessage = ({ data }) => onFrame(JSON.parse(String(data)) as ServerFrame);
  socket.onclose = ({ code }) => onClose(code);
  socket.onerror = () => onClose();

  return {
    sendFrame(frame) {
      if (socket.readyState === WebSocketClass.OPEN) socket.send(JSON.stringify(frame));
    },
    close() {
      // Android ignores a close during the handshake, and the connection would then stay open.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
}
