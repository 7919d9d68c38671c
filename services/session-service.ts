import isEqual from 'fast-deep-equal';
import {z} from 'zod';
import {
  type Authentication,
  profileSchema,
  userSchema,
} from '../models/account';
import {AppError, getErrorCode} from '../models/app-error';
import {Backend} from './backend-service';
import type {ServiceDependencies} from './dependencies';
import {
  readDocuments,
  removeDocuments,
  runStorageOperation,
  writeDocuments,
} from './document-storage-service';
import {createTaskQueue} from './task-queue';

const SESSION_KEY = 'session';

const sessionDataSchema = z.object({
  account: profileSchema.extend({email: z.string()}),
  /** The values that this device need not send again. */
  sentPreferences: userSchema.pick({language: true, homeRegion: true}),
  /** Null until the server's whole list has been compared with the device's. */
  cursor: z.string().nullable(),
  lastSyncedAtMs: z.number().nullable(),
});

const sessionDocumentSchema = z.union([
  sessionDataSchema,
  z.object({expiredEmail: z.string()}),
]);

type SessionData = z.infer<typeof sessionDataSchema>;

export type DevicePreferences = SessionData['sentPreferences'];

/** One sign-in. Once it ends, its requests reject and its updates are ignored. */
export interface Session {
  readonly email: string;
  readonly backend: Backend;
  /** Aborted when the session ends. */
  readonly signal: AbortSignal;
  getData(): SessionData;
  /** Never rejects: a stale stored copy only makes the next launch repeat requests. */
  updateData(changes: Partial<SessionData>): Promise<void>;
}

/** Starts, restores and ends sessions, keeping the token and the stored account paired. */
export class SessionManager {
  session: Session | null = null;
  expiredEmail: string | null = null;
  private readonly dependencies: ServiceDependencies;
  private readonly listeners: (() => void)[] = [];
  private readonly enqueueTask = createTaskQueue();
  private abortController: AbortController | null = null;
  private isDeletingAccount = false;

  constructor(dependencies: ServiceDependencies) {
    this.dependencies = dependencies;
  }

  /** The address of the signed-in account; null for a guest. */
  get currentEmail(): string | null {
    return this.session?.email ?? null;
  }

  addListener(listener: () => void): void {
    this.listeners.push(listener);
  }

  requireSession(): Session {
    if (!this.session) {
      throw new AppError('unauthenticated', 'no account is signed in');
    }
    return this.session;
  }

  async restoreSession(): Promise<void> {
    const {keyValueStorage, tokenStorage} = this.dependencies;
    const {
      documents: [document],
      unreadableKeys,
    } = await readDocuments(
      keyValueStorage,
      [SESSION_KEY],
      sessionDocumentSchema,
    );
    if (document && 'account' in document) {
      this.activateSession(document, null);
    } else if (unreadableKeys.length === 0) {
      this.expiredEmail = document?.expiredEmail ?? null;
      // The iOS keychain outlives an uninstall. Launch does not wait for this.
      this.enqueueTask(() => tokenStorage.clearToken()).catch(() => undefined);
    }
  }

  startSession(email: string, {token, user}: Authentication): Promise<void> {
    const {keyValueStorage, tokenStorage} = this.dependencies;
    const data: SessionData = {
      account: {email, user, scientistRequest: null},
      sentPreferences: {language: user.language, homeRegion: user.homeRegion},
      cursor: null,
      lastSyncedAtMs: null,
    };
    return this.enqueueTask(async () => {
      // In this order, no kill leaves one account stored with another's token.
      await removeDocuments(keyValueStorage, [SESSION_KEY]);
      this.deactivateSession(this.expiredEmail);
      await runStorageOperation('setToken', () => tokenStorage.setToken(token));
      await writeDocuments(keyValueStorage, {[SESSION_KEY]: data});
      this.activateSession(data, token);
    });
  }

  /** Deletes the account on the server, then ends `session`. */
  async deleteAccount(session: Session): Promise<void> {
    // The deletion revokes the token, and a concurrent request may report that
    // first. Expiring the session then would abort this request.
    this.isDeletingAccount = true;
    try {
      await session.backend.deleteAccount();
      await this.endSession(session, 'signed_out');
    } catch (error) {
      if (getErrorCode(error) === 'unauthenticated') {
        await this.endSession(session, 'expired');
      }
      throw error;
    } finally {
      this.isDeletingAccount = false;
    }
  }

  /** Does nothing unless `session` is the current one. */
  endSession(
    session: Session,
    reason: 'signed_out' | 'expired',
  ): Promise<void> {
    const {keyValueStorage, tokenStorage} = this.dependencies;
    const expiredEmail = reason === 'expired' ? session.email : null;
    return this.enqueueTask(async () => {
      if (session !== this.session) {
        return;
      }
      // Either write is enough for the next launch to be signed out.
      const [documentResult, tokenResult] = await Promise.allSettled([
        expiredEmail === null
          ? removeDocuments(keyValueStorage, [SESSION_KEY])
          : writeDocuments(keyValueStorage, {[SESSION_KEY]: {expiredEmail}}),
        tokenStorage.clearToken(),
      ]);
      if (
        reason === 'signed_out' &&
        documentResult.status === 'rejected' &&
        tokenResult.status === 'rejected'
      ) {
        throw documentResult.reason;
      }
      this.deactivateSession(expiredEmail);
    });
  }

  /** Cancels the session's requests, and leaves it stored. */
  dispose(): void {
    this.abortController?.abort();
  }

  private activateSession(
    initialData: SessionData,
    initialToken: string | null,
  ): void {
    const {keyValueStorage, tokenStorage} = this.dependencies;
    this.abortController = new AbortController();
    const {signal} = this.abortController;
    let data = initialData;
    let token = initialToken;

    const expireSession = async (): Promise<void> => {
      if (!this.isDeletingAccount) {
        await this.endSession(session, 'expired');
      }
    };

    // A failed keystore read fails one request; the next request reads again.
    const getToken = async (): Promise<string> => {
      token ??= await runStorageOperation('getToken', () =>
        tokenStorage.getToken(),
      );
      if (token === null) {
        await expireSession();
        throw new AppError('unauthenticated', 'the keystore has no token');
      }
      return token;
    };

    const session: Session = {
      email: data.account.email,
      signal,
      backend: new Backend(this.dependencies, {
        getToken,
        signal,
        onUnauthenticated: expireSession,
      }),
      getData: () => data,
      updateData: changes =>
        this.enqueueTask(async () => {
          const updatedData = {...data, ...changes};
          if (!signal.aborted && !isEqual(updatedData, data)) {
            data = updatedData;
            this.notifyListeners();
            await writeDocuments(keyValueStorage, {[SESSION_KEY]: data});
          }
        }).catch(() => undefined),
    };
    this.session = session;
    this.expiredEmail = null;
    this.notifyListeners();
  }

  private deactivateSession(expiredEmail: string | null): void {
    this.abortController?.abort();
    this.session = null;
    this.expiredEmail = expiredEmail;
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
