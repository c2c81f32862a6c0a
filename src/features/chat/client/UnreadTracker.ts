import type { ClientFrameOf, Message, UnreadState } from '../types';
import { setTableRow, type ChatStore } from './state';

/** Counts unread messages from live events, and reports the user's read position. */
export class UnreadTracker {
  constructor(
    private readonly store: ChatStore,
    private readonly sendFrame: (frame: ClientFrameOf<'read'>) => void,
  ) {}

  /** Applies the `ready` frame, then repeats the reads that the server has not confirmed. */
  replaceStates(states: UnreadState[]): void {
    const unreadStates = Object.fromEntries(states.map((state) => [state.conversationId, state]));
    const { pendingReads } = this.store.getState();
    this.store.setState({ unreadStates, pendingReads: {} });
    for (const [conversationId, sequence] of Object.entries(pendingReads)) {
      if (conversationId in unreadStates) this.markRead(conversationId, sequence);
    }
  }

  /** Applies the server's count, which may predate a local read or a live message. */
  applyState(state: UnreadState): void {
    const { conversationId, count, readSequence, throughSequence } = state;
    if (readSequence >= (this.store.getState().pendingReads[conversationId] ?? 0)) {
      setTableRow(this.store, 'pendingReads', conversationId, undefined);
    }
    const localState = this.getState(conversationId) ?? state;
    if (readSequence < localState.readSequence) return;

    const laterMessageCount = Math.max(localState.throughSequence - throughSequence, 0);
    this.setState({
      conversationId,
      readSequence,
      count: laterMessageCount > 0 ? Math.min(count + laterMessageCount, localState.count) : count,
      throughSequence: throughSequence + laterMessageCount,
    });
  }

  deleteState(conversationId: string): void {
    setTableRow(this.store, 'unreadStates', conversationId, undefined);
  }

  countNewMessage({ conversationId, sequence }: Message): void {
    const {
      count = 0,
      readSequence = 0,
      throughSequence = 0,
    } = this.getState(conversationId) ?? {};
    if (sequence <= throughSequence) return;
    this.setState({ conversationId, count: count + 1, readSequence, throughSequence: sequence });
  }

  /** The server answers every `read` with the exact count. */
  recountChangedMessage({ conversationId, sequence }: Message): void {
    const state = this.getState(conversationId);
    if (state && sequence > state.readSequence) {
      this.sendFrame({ type: 'read', conversationId, sequence: state.readSequence });
    }
  }

  markRead(conversationId: string, sequence: number): void {
    const {
      count = 0,
      readSequence = 0,
      throughSequence = 0,
    } = this.getState(conversationId) ?? {};
    if (sequence <= readSequence) return;

    this.setState({
      conversationId,
      count: Math.min(count, Math.max(throughSequence - sequence, 0)),
      readSequence: sequence,
      throughSequence: Math.max(throughSequence, sequence),
    });
    setTableRow(this.store, 'pendingReads', conversationId, sequence);
    this.sendFrame({ type: 'read', conversationId, sequence });
  }

  private getState(conversationId: string): UnreadState | undefined {
    return this.store.getState().unreadStates[conversationId];
  }

  private setState(state: UnreadState): void {
    setTableRow(this.store, 'unreadStates', state.conversationId, state);
  }
}
