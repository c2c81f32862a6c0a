import type { ClientFrameOf, UserSummary } from '../types';
import { setTableRow, type ChatStore } from './state';

export const TYPING_DISPLAY_MS = 5_000;

const TYPING_INTERVAL_MS = 3_000;

export class TypingTracker {
  /** Expiry timers, keyed by conversation id and user id. */
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private lastReportedAtMs = -Infinity;

  constructor(
    private readonly store: ChatStore,
    private readonly sendFrame: (frame: ClientFrameOf<'typing'>) => void,
  ) {}

  stop(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
  }

  /** Tells the other participants that the user is typing, at most once per interval. */
  reportTyping(conversationId: string): void {
    if (Date.now() - this.lastReportedAtMs < TYPING_INTERVAL_MS) return;
    this.lastReportedAtMs = Date.now();
    this.sendFrame({ type: 'typing', conversationId });
  }

  addUser(conversationId: string, user: UserSummary): void {
    const timerKey = `${conversationId}:${user.id}`;
    if (!this.timers.has(timerKey)) {
      this.setUsers(conversationId, [...this.getUsers(conversationId), user]);
    }
    clearTimeout(this.timers.get(timerKey));
    const timer = setTimeout(() => this.removeUser(conversationId, user.id), TYPING_DISPLAY_MS);
    this.timers.set(timerKey, timer);
  }

  removeUser(conversationId: string, userId: string): void {
    const timerKey = `${conversationId}:${userId}`;
    clearTimeout(this.timers.get(timerKey));
    if (!this.timers.delete(timerKey)) return;
    const remainingUsers = this.getUsers(conversationId).filter(({ id }) => id !== userId);
    this.setUsers(conversationId, remainingUsers);
  }

  private getUsers(conversationId: string): UserSummary[] {
    return this.store.getState().typingUsers[conversationId] ?? [];
  }

  private setUsers(conversationId: string, users: UserSummary[]): void {
    setTableRow(this.store, 'typingUsers', conversationId, users.length > 0 ? users : undefined);
  }
}
