import {rmSync} from 'node:fs';
import {type StoredObservation} from '../../models/observation-api';
import {createBackup, restoreBackup} from '../../server/backup/backups';
import {ApiClient, logInUser, signUpUser} from '../server/api-client';
import {listPhotoFileKeys} from '../server/data-files';
import {
  createTemporaryDirectory,
  startTestServer,
  type TestServer,
} from './test-server';

export interface TestRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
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
  private readonly clientsByEmail = new Map<string, ApiClient>();
  private readonly backupDirectories: string[] = [];

  private constructor(instance: TestServer) {
    this.instance = instance;
  }

  static async start(): Promise<SyncServer> {
    return new SyncServer(await startTestServer());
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
      method,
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
    this.clientsByEmail.set(email, await signUpUser(this.instance, {email}));
    return email;
  }

  /** Resolves with an API client of the account that is not the app. */
  async getClient(email: string): Promise<ApiClient> {
    const client =
      this.clientsByEmail.get(email) ?? (await logInUser(this.instance, email));
    this.clientsByEmail.set(email, client);
    return client;
  }

  async revokeToken(token: string | null): Promise<void> {
    await new ApiClient(this.instance, token ?? undefined).sendRequest(
      'POST',
      '/auth/logout',
    );
  }

  /** Lists the account's records that are not deleted, in order of change. */
  async listObservations(email: string): Promise<StoredObservation[]> {
    return (await this.getClient(email)).listObservations();
  }

  countPhotoFiles(): number {
    return listPhotoFileKeys(this.instance.dataDirectory).length;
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
    this.clientsByEmail.clear();
    this.instance = await startTestServer({
      environment: {DATA_DIR: dataDirectory},
    });
  }
}
