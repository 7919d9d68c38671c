import {hash} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {type MailInbox, startMailInbox} from '../../dev/mail-inbox';
import type {Role} from '../../models/roles';
import {type Environment, readServerSettings} from '../../server/config';
import {startServer} from '../../server/create-server';
import {openExistingDatabase} from '../../server/database/open-database';
import type {ApiServer} from '../../server/http/types';
import {setAccountRole} from '../../server/operations/set-account-role';
import type {PasswordHasher} from '../../server/password-hasher';

/** Every required setting except `DATA_DIR` and `SMTP_URL`, with rate limits lifted. */
export const TEST_ENVIRONMENT = {
  OWNER_ID_SECRET: 'test-owner-id-secret-0123456789abcdef',
  MAIL_FROM: 'Honulog <honulog@example.org>',
  PORT: '0',
  RATE_LIMIT_PER_MINUTE: '100000000',
  AUTH_RATE_LIMIT_PER_MINUTE: '100000000',
};

/** Replaces argon2id, whose cost would dominate tests that sign in many times. */
export const fastPasswordHasher: PasswordHasher = {
  hashPassword: async password => hash('sha256', password),
  verifyPassword: async (passwordHash, password) =>
    passwordHash === hash('sha256', password),
};

export interface TestServerOptions {
  /** Overrides settings; `undefined` restores a setting's production default. */
  environment?: Environment;
  getNowMs?: () => number;
  /** Defaults to `fastPasswordHasher`. */
  passwordHasher?: PasswordHasher;
}

export interface TestServer {
  /** Changes with each `restart`. */
  readonly url: string;
  /** The current fastify instance, for `inject`. */
  readonly app: ApiServer;
  dataDirectory: string;
  logLines: string[];
  inbox: MailInbox;
  setRole(email: string, role: Role): void;
  /** Runs a query on a separate read-only connection. */
  queryDatabase<Row = Record<string, unknown>>(
    sql: string,
    ...parameters: unknown[]
  ): Row[];
  /** Runs statements on a separate connection. */
  executeSql(sql: string): void;
  restart(environment?: Environment): Promise<void>;
  /** Stops the server and the inbox, and removes the data directory. */
  stop(): Promise<void>;
}

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'honulog-'));
}

/** Starts the real server in this process, with its own data directory and SMTP inbox. */
export async function startTestServer({
  environment,
  ...serverOptions
}: TestServerOptions = {}): Promise<TestServer> {
  const dataDirectory = environment?.DATA_DIR ?? createTemporaryDirectory();
  const inbox = await startMailInbox();
  const logLines: string[] = [];
  const startApp = (overrides?: Environment) =>
    startServer(
      readServerSettings({
        ...TEST_ENVIRONMENT,
        DATA_DIR: dataDirectory,
        SMTP_URL: inbox.smtpUrl,
        ...environment,
        ...overrides,
      }),
      {
        passwordHasher: fastPasswordHasher,
        ...serverOptions,
        logStream: {write: line => logLines.push(line)},
      },
    );
  let app = await startApp().catch(async error => {
    await inbox.stop();
    throw error;
  });

  return {
    get url() {
      return app.listeningOrigin;
    },
    get app() {
      return app;
    },
    dataDirectory,
    logLines,
    inbox,
    setRole: (email, role) => setAccountRole(dataDirectory, email, role),
    queryDatabase<Row>(sql: string, ...parameters: unknown[]) {
      const database = openExistingDatabase(dataDirectory, {readonly: true});
      try {
        return database.prepare<unknown[], Row>(sql).all(...parameters);
      } finally {
        database.close();
      }
    },
    executeSql(sql) {
      openExistingDatabase(dataDirectory, {readonly: false}).exec(sql).close();
    },
    async restart(overrides) {
      await app.close();
      app = await startApp(overrides);
    },
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await inbox.stop();
      rmSync(dataDirectory, {recursive: true, force: true});
    },
  };
}
