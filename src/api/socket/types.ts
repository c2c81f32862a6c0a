import type { Schemas } from '../types';

export type ClientFrame = Schemas['ClientFrame'];
export type ServerFrame = Schemas['ServerFrame'];

export interface ConnectionHandlers {
  onFrame: (frame: ServerFrame) => void;
  onClose: (code?: number) => void;
}

export interface Connection {
  sendFrame: (frame: ClientFrame) => void;
  close: () => void;
}

export interface SocketTransport {
  openConnection: (handlers: ConnectionHandlers) => Promise<Connection>;
  /** An authenticated HTTP request, which refreshes the token or ends a revoked session. */
  verifySession: () => Promise<unknown>;
}
