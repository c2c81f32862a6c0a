import { randomBytes } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';

import type { QueryResultRow } from 'pg';

import type { Backend } from '../../../dev/backend';
import { connectToDatabase, createDatabase, runSql } from '../../../dev/backend/database';
import { type ApiUser, createUser } from '../../../dev/seed/users';
import { startTestServer } from '../../support/startTestServer';
import { deleteRunData, generateDatabaseName, getStorageDirectory } from '../../support/testRun';
import { TcpProxy } from './TcpProxy';
import { waitUntil } from './waitUntil';

/** One test's server, database, object store and mail server, with a way to break each. */
export class Deployment {
  backend!: Backend;
  private readonly databaseName = generateDatabaseName();
  private readonly jwtSecret = randomBytes(32).toString('hex');
  private readonly apiProxy = new TcpProxy();
  readonly mailProxy = new TcpProxy();
  private userCount = 0;

  /** The mail server is unreachable until `connectMailServer` is called. */
  async start(): Promise<void> {
    await Promise.all([
      createDatabase(this.databaseName),
      this.apiProxy.start(),
      this.mailProxy.start(),
    ]);
    await this.startServer();
  }

  async stop(): Promise<void> {
    await Promise.all([this.apiProxy.stop(), this.mailProxy.stop()]);
    await this.backend.stop();
    await deleteRunData();
  }

  createUser(): Promise<ApiUser> {
    this.userCount += 1;
    return createUser(`http://${this.apiProxy.address}`, {
      email: `user${this.userCount}@kotenou.example`,
      displayName: `Member ${this.userCount}`,
      chatVisible: true,
    });
  }

  runSql<Row extends QueryResultRow>(statement: string, parameters?: unknown[]): Promise<Row[]> {
    return runSql<Row>(this.databaseName, statement, parameters);
  }

  /** Waits until the server has, or no longer has, a socket of the user. */
  async waitForOnlineState(userId: string, isOnline: boolean): Promise<void> {
    const database = await connectToDatabase(this.databaseName);
    const statement = 'SELECT 1 WHERE is_user_online($1) = $2';
    const hasState = async () => (await database.query(statement, [userId, isOnline])).rowCount;
    await waitUntil(`is_user_online is ${isOnline}`, hasState).finally(() => database.end());
  }

  /** Kills the server and starts another at the same address, as a process supervisor would. */
  async crashServer(): Promise<void> {
    process.kill(this.backend.server.pid, 'SIGKILL');
    await this.backend.stop();
    await this.startServer();
  }

  /** Terminates the connections to this test's database, and resolves to their number. */
  async terminateDatabaseConnections(): Promise<number> {
    const rows = await this.runSql(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND backend_type = 'client backend'
         AND pid <> pg_backend_pid()`,
    );
    return rows.length;
  }

  /** Puts a file in place of the store's directory. Resolves to the function that repairs it. */
  async breakObjectStore(): Promise<() => Promise<void>> {
    const directory = getStorageDirectory(this.databaseName);
    const backupDirectory = `${directory}-backup`;
    await rename(directory, backupDirectory);
    await writeFile(directory, '');
    return async () => {
      await rm(directory);
      await rename(backupDirectory, directory);
    };
  }

  connectMailServer(): void {
    this.mailProxy.setTarget(this.backend.inbox.smtpUrl);
  }

  private async startServer(): Promise<void> {
    this.backend = await startTestServer(this.databaseName, {
      JWT_SECRET: this.jwtSecret,
      SMTP_URL: `smtp://${this.mailProxy.address}`,
      // The faults would otherwise fill the output with the errors that they are meant to cause.
      RUST_LOG: process.env.RUST_LOG ?? 'off',
    });
    this.apiProxy.setTarget(this.backend.server.url);
  }
}
