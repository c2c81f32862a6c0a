import { expect } from '@playwright/test';
import type { QueryResultRow } from 'pg';

import type { Language } from '@/i18n/languages';

import type { Backend } from '../../dev/backend';
import type { AppleServer } from '../../dev/backend/appleServer';
import { runSql } from '../../dev/backend/database';
import type { Mail } from '../../dev/backend/mailInbox';
import { type MemberKey, MEMBERS } from '../../dev/seed/members';
import {
  type ApiUser,
  createUser,
  type Profile,
  signInUser,
  type UserDefinition,
} from '../../dev/seed/users';

/** One test's server and database, with helpers that arrange and inspect their state. */
export class TestBackend {
  readonly apiUrl: string;
  readonly apple: AppleServer;
  private readonly defaultProfile: Profile;
  private userCount = 0;

  constructor(
    private readonly backend: Backend,
    language: Language,
  ) {
    this.apiUrl = backend.server.url;
    this.apple = backend.apple;
    this.defaultProfile = { language, tutorialsSeen: ['messages'] };
  }

  createUser(overrides: Partial<UserDefinition> = {}): Promise<ApiUser> {
    this.userCount += 1;
    return createUser(this.apiUrl, {
      ...this.defaultProfile,
      email: `user${this.userCount}@kotenou.example`,
      displayName: `Member ${this.userCount}`,
      ...overrides,
    });
  }

  async createModerator(overrides?: Partial<UserDefinition>): Promise<ApiUser> {
    const user = await this.createUser(overrides);
    await this.backend.server.grantModerator(user.email);
    return user;
  }

  /** Signs a member of the seed in. The test must set the `seeded` option. */
  async signInMember(key: MemberKey, overrides?: Profile): Promise<ApiUser> {
    const user = await signInUser(this.apiUrl, MEMBERS[key].email);
    await user.api.PATCH('/me', { body: { ...this.defaultProfile, ...overrides } });
    return user;
  }

  /** Waits for a message to `address` whose subject or text matches, and returns the newest. */
  async waitForMail(address: string, pattern = /./): Promise<Mail> {
    const findMail = () =>
      this.backend.inbox.messages.find(
        ({ recipients, subject, text }) =>
          recipients.includes(address) && pattern.test(`${subject}\n${text}`),
      );
    await expect.poll(findMail, `mail to ${address} that matches ${pattern}`).toBeDefined();
    return findMail()!;
  }

  runSql<Row extends QueryResultRow>(statement: string, parameters?: unknown[]): Promise<Row[]> {
    return runSql<Row>(this.backend.databaseName, statement, parameters);
  }
}
