import {readdirSync, rmSync} from 'node:fs';
import type {InjectOptions} from 'fastify';
import {authenticationSchema} from '../../models/account';
import {MAX_PAGE_SIZE} from '../../models/limits';
import {
  observationPageSchema,
  type StoredObservation,
} from '../../models/observation-api';
import {createBackup, restoreBackup} from '../../server/backup/backups';
import {
  createTemporaryDirectory,
  fastPasswordHasher,
  startTestServer,
  type TestServer,
} from './test-server';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestRequest {
  method: string;
  /** The path and the query string. */
  url: string;
  headers: Record<string, string>;
  body?: Buffer;
}

export interface TestResponse {
  status: number;
  headers?: Record<string, string>;
  body: Buffer;
}

export function createErrorResponse(
  status: number,
  code: string,
  headers?: Record<string, string>,
): TestResponse {
  const body = Buffer.from(JSON.stringify({error: {code, message: code}}));
  return {status, headers, body};
}

/** The answer of a captive portal or a proxy. */
export function createHtmlResponse(status: number): TestResponse {
  return {status, body: Buffer.from('<html>Accept the terms</html>')};
}

/** The real server, reached without a socket, with what sync tests ask of it. */
export class SyncServer {
  /** Replaced by `restoreBackup`. */
  instance: TestServer;
  private accountCount = 0;
  private readonly tokensByEmail = new Map<string, string>();
  private readonly backupDirectories: string[] = [];

  private constructor(instance: TestServer) {
    this.instance = instance;
  }

  static async start(): Promise<SyncServer> {
    return new SyncServer(
      await startTestServer({passwordHasher: fastPasswordHasher}),
    );
  }

  async stop(): Promise<void> {
    await this.instance.stop();
    this.backupDirectories.forEach(directory =>
      rmSync(directory, {recursive: true}),
    );
  }

  async sendRequest({
    method,
    url,
    headers,
    body,
  }: TestRequest): Promise<TestResponse> {
    const response = await this.instance.app.inject({
      method: method as InjectOptions['method'],
      url,
      headers,
      payload: body,
    });
    return {
      status: response.statusCode,
      headers: response.headers as Record<string, string>,
      body: response.rawPayload,
    };
  }

  /** Resolves with the new account's e-mail address. */
  async createAccount(
    email = `observer${++this.accountCount}@example.org`,
  ): Promise<string> {
    await this.requestToken('/auth/signup', email);
    return email;
  }

  /** Sends a request as another API client of the account would. */
  async requestAsAccount(email: string, options: InjectOptions) {
    const token =
      this.tokensByEmail.get(email) ??
      (await this.requestToken('/auth/login', email));
    const headers = {authorization: `Bearer ${token}`};
    return this.instance.app.inject({...options, headers});
  }

  async revokeToken(token: string | null): Promise<void> {
    await this.instance.app.inject({
      method: 'POST',
      url: '/auth/logout',
      headers: {authorization: `Bearer ${token}`},
    });
  }

  /** Lists the account's records that are not deleted, in order of change. */
  async listObservations(
    email: string,
    cursor = '0',
  ): Promise<StoredObservation[]> {
    const response = await this.requestAsAccount(email, {
      url: `/observations?mine=1&limit=${MAX_PAGE_SIZE}&cursor=${cursor}`,
    });
    const page = observationPageSchema.parse(response.json());
    return [
      ...page.items.filter(item => !item.deleted),
      ...(page.hasMore
        ? await this.listObservations(email, page.nextCursor)
        : []),
    ];
  }

  countPhotoFiles(): number {
    return readdirSync(this.instance.dataDirectory, {recursive: true}).filter(
      file => String(file).endsWith('.jpg'),
    ).length;
  }

  /** Resolves with the backup's directory. */
  async createBackup(): Promise<string> {
    const directory = createTemporaryDirectory();
    this.backupDirectories.push(directory);
    await createBackup(this.instance.dataDirectory, directory);
    return directory;
  }

  /** Replaces all data with the backup's and revokes every token. */
  async restoreBackup(backupDirectory: string): Promise<void> {
    await this.instance.stop();
    const dataDirectory = createTemporaryDirectory();
    await restoreBackup(backupDirectory, dataDirectory);
    this.tokensByEmail.clear();
    this.instance = await startTestServer({
      passwordHasher: fastPasswordHasher,
      environment: {DATA_DIR: dataDirectory},
    });
  }

  private async requestToken(url: string, email: string): Promise<string> {
    const response = await this.instance.app.inject({
      method: 'POST',
      url,
      payload: {email, password: TEST_PASSWORD},
    });
    const {token} = authenticationSchema.parse(response.json());
    this.tokensByEmail.set(email, token);
    return token;
  }
}
