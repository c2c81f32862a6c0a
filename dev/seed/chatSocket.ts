import { on } from 'node:events';

import { WebSocket } from 'ws';

import type { Schemas } from '@/api/types';

import type { ApiUser } from './users';

type ClientFrame = Schemas['ClientFrame'];
type ServerFrame = Schemas['ServerFrame'];
type FrameOfType<Type> = Extract<ServerFrame, { type: Type }>;

async function waitForFrame<Type extends ServerFrame['type']>(
  socket: WebSocket,
  type: Type,
): Promise<FrameOfType<Type>> {
  for await (const [data] of on(socket, 'message', { close: ['close'] })) {
    const frame: ServerFrame = JSON.parse(String(data));
    if (frame.type === type) return frame as FrameOfType<Type>;
    if (frame.type === 'error') throw new Error(`Expected ${type}, got ${String(data)}.`);
  }
  throw new Error(`The socket closed before a ${type} frame arrived.`);
}

/**
 * Opens a socket, sends `frames`, and resolves to the first frame of `answerType` after closing
 * the socket. An `error` frame rejects.
 */
export async function sendFrameOnce<Type extends ServerFrame['type']>(
  { apiUrl, accessToken }: ApiUser,
  answerType: Type,
  ...frames: ClientFrame[]
): Promise<FrameOfType<Type>> {
  const socket = new WebSocket(`${apiUrl}/ws`, ['bearer', accessToken]);
  try {
    await waitForFrame(socket, 'ready');
    for (const frame of frames) socket.send(JSON.stringify(frame));
    return await waitForFrame(socket, answerType);
  } finally {
    socket.close();
  }
}
