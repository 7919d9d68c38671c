import {setImmediate as waitForImmediate} from 'node:timers/promises';
import type {
  LocalObservation,
  ObservationInput,
} from '../../models/local-observation';
import type {PhotoReference} from '../../models/observation';
import type {ServiceDependencies} from '../../services/dependencies';
import {getPhotoFileName} from '../../services/photo-file-service';
import {createAppStores} from '../../stores/create-app-stores';
import type {AppStores} from '../../stores/store-types';
import {TEST_PASSWORD} from '../server/api-client';
import {
  createFakeDependencies,
  type FakeDependencies,
} from './fake-dependencies';
import {createObservationInput} from './observation-inputs';
import {createPhotoFixture} from './photo-fixtures';
import {
  type SyncServer,
  type TestRequest,
  type TestResponse,
} from './sync-server';
import {createTestHttpAdapter} from './test-http-adapter';

/** `forwardRequest` delivers the request to the server. A rejection is a network error. */
type RequestHandler = (
  forwardRequest: () => Promise<TestResponse>,
  request: TestRequest,
) => Promise<TestResponse>;

export const loseRequest: RequestHandler = async () => {
  throw new Error('request lost');
};

export const loseResponse: RequestHandler = async forwardRequest => {
  await forwardRequest();
  throw new Error('response lost');
};

function createDeferred<Value = void>() {
  let resolve: (value: Value | PromiseLike<Value>) => void = () => {};
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
}

const WRITE_METHOD_NAMES = [
  'setMany',
  'removeMany',
  'setToken',
  'clearToken',
  'writePhotoFile',
  'moveToPhotoDirectory',
  'removePhotoFile',
];

const jpegsByWidth = new Map<number, Buffer>();

/** The real stores and services on in-memory storage that outlives a kill. */
export class TestDevice {
  readonly dependencies: FakeDependencies;
  /** Every request that the app attempted, offline too, oldest first. */
  readonly requests: TestRequest[] = [];
  /** The patterns of `interceptNextRequest` that no request has matched yet. */
  readonly unmatchedPatterns: RegExp[] = [];
  stores!: AppStores;
  private readonly server: SyncServer | null;
  private interceptors: {pattern: RegExp; handler: RequestHandler}[] = [];
  private process = {isKilled: true, killed: createDeferred()};
  private remainingWriteCount = Infinity;
  private killTiming: 'before' | 'after' = 'before';
  /** Encryptions and request serialisations, which finish outside the microtask queue. */
  private activeOperationCount = 0;

  /** With a null `server`, every request fails. */
  constructor(
    server: SyncServer | null,
    dependencies = createFakeDependencies(),
  ) {
    this.server = server;
    this.dependencies = dependencies;
  }

  get session() {
    return this.stores.session.getState();
  }

  get observations() {
    return this.stores.observations.getState();
  }

  get form() {
    return this.stores.unfinishedForm.getState();
  }

  get sync() {
    return this.stores.sync.getState();
  }

  get isKilled(): boolean {
    return this.process.isKilled;
  }

  /** Kills the running app, if any, and starts it again. */
  async launchApp(): Promise<void> {
    this.killApp();
    this.process = {isKilled: false, killed: createDeferred()};
    this.stores = await createAppStores(this.createProcessDependencies());
  }

  killApp(): void {
    this.remainingWriteCount = Infinity;
    this.process.isKilled = true;
    this.process.killed.resolve();
    this.stores?.dispose();
  }

  /** Lets `writeCount` more writes succeed, and kills the app before or after the next. */
  scheduleKill(
    writeCount: number,
    timing: 'before' | 'after' = 'before',
  ): void {
    this.remainingWriteCount = writeCount;
    this.killTiming = timing;
  }

  waitForKill(): Promise<void> {
    return this.process.killed.promise;
  }

  /** Resolves when the app can do nothing more without a response or a timer. */
  async waitUntilBlocked(): Promise<void> {
    do {
      await waitForImmediate();
    } while (
      this.activeOperationCount > 0 ||
      (!this.isKilled && this.observations.isLoading)
    );
  }

  /** Resolves when the running sync, if any, has ended. Starts none. */
  async waitUntilIdle(): Promise<void> {
    do {
      await this.waitUntilBlocked();
    } while (this.sync.progress !== null && !this.isKilled);
  }

  /** Handles each request whose `METHOD /path` matches. Returns a function that stops it. */
  interceptRequests(pattern: RegExp, handler: RequestHandler): () => void {
    const interceptor = {pattern, handler};
    this.interceptors.push(interceptor);
    return () => {
      this.interceptors = this.interceptors.filter(
        other => other !== interceptor,
      );
    };
  }

  interceptNextRequest(pattern: RegExp, handler: RequestHandler): void {
    this.unmatchedPatterns.push(pattern);
    const stopIntercepting = this.interceptRequests(
      pattern,
      (...parameters) => {
        stopIntercepting();
        this.unmatchedPatterns.splice(
          this.unmatchedPatterns.indexOf(pattern),
          1,
        );
        return handler(...parameters);
      },
    );
  }

  /** Resolves when a matching request is in flight. It stays so until `completeRequest`. */
  holdNextRequest(pattern: RegExp) {
    return new Promise<{
      forwardRequest: () => Promise<TestResponse>;
      /** Forwards the request, unless `response` is given. */
      completeRequest: (response?: TestResponse) => void;
    }>(resolve =>
      this.interceptNextRequest(
        pattern,
        forwardRequest =>
          new Promise(resolveResponse =>
            resolve({
              forwardRequest,
              completeRequest: response =>
                resolveResponse(response ?? forwardRequest()),
            }),
          ),
      ),
    );
  }

  listRequests(pattern: RegExp): TestRequest[] {
    return this.requests.filter(({method, url}) =>
      pattern.test(`${method} ${url}`),
    );
  }

  async signIn(email: string): Promise<void> {
    await this.session.signIn({email, password: TEST_PASSWORD});
    await this.waitUntilIdle();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.dependencies.networkMonitor.setConnected(isConnected);
    await this.waitUntilIdle();
  }

  async advanceTime(durationMs: number): Promise<void> {
    this.dependencies.clock.advanceTime(durationMs);
    await this.waitUntilIdle();
  }

  /** Writes a JPEG of `width` × 8 pixels to the photo directory, as photo import does. */
  async createPhoto(width = 16): Promise<PhotoReference> {
    const photo = {id: this.dependencies.crypto.randomUUID(), width, height: 8};
    const jpeg = jpegsByWidth.get(width) ?? (await createPhotoFixture(photo));
    jpegsByWidth.set(width, jpeg);
    for (const size of ['full', 'thumbnail'] as const) {
      this.dependencies.fileSystem.photoFiles.set(
        getPhotoFileName(photo.id, size),
        jpeg,
      );
    }
    return photo;
  }

  /** Resolves with the new record's id, before it syncs. */
  async saveObservation(
    overrides?: Partial<ObservationInput>,
  ): Promise<string> {
    const input = createObservationInput(overrides);
    await this.observations.saveObservation(input);
    return input.id;
  }

  editObservation(
    id: string,
    changes: Partial<ObservationInput>,
  ): Promise<void> {
    const initialInput = this.getObservation(id);
    return this.observations.saveObservation(
      {...initialInput, ...changes} as ObservationInput,
      initialInput,
    );
  }

  getObservation(id: string): LocalObservation {
    const observation = this.observations.observationsById.get(id);
    if (!observation) {
      throw new Error(`observation ${id} is not visible on the device`);
    }
    return observation;
  }

  listObservationIds(): string[] {
    return this.observations.observationList.map(({id}) => id);
  }

  /** After a kill, no call from the old process has an effect or returns. */
  private createProcessDependencies(): ServiceDependencies {
    const {process, dependencies, server} = this;
    const waitForever = () => new Promise<never>(() => {});

    const wrapStorage = <Storage extends object>(storage: Storage): Storage =>
      new Proxy(storage, {
        get:
          (target, methodName: string) =>
          async (...parameters: unknown[]) => {
            if (process.isKilled) {
              return waitForever();
            }
            const callMethod = () =>
              Reflect.apply(
                Reflect.get(target, methodName) as () => unknown,
                target,
                parameters,
              );
            if (
              !WRITE_METHOD_NAMES.includes(methodName) ||
              this.remainingWriteCount-- > 0
            ) {
              return callMethod();
            }
            if (this.killTiming === 'after') {
              callMethod();
            }
            this.killApp();
            return waitForever();
          },
      });

    const httpAdapter = createTestHttpAdapter(async request => {
      this.activeOperationCount--;
      if (process.isKilled) {
        throw new Error('the app is killed');
      }
      this.requests.push(request);
      if (!server || !dependencies.networkMonitor.isConnected) {
        throw new Error('no connection');
      }
      const forwardRequest = () => server.sendRequest(request);
      const interceptor = this.interceptors.find(({pattern}) =>
        pattern.test(`${request.method} ${request.url}`),
      );
      return interceptor
        ? interceptor.handler(forwardRequest, request)
        : forwardRequest();
    });

    const trackOperation = <Result>(
      operation: Promise<Result>,
    ): Promise<Result> => {
      this.activeOperationCount++;
      return operation.finally(() => this.activeOperationCount--);
    };
    const {subtle} = dependencies.crypto;

    return {
      ...dependencies,
      keyValueStorage: wrapStorage(dependencies.keyValueStorage),
      tokenStorage: wrapStorage(dependencies.tokenStorage),
      fileSystem: wrapStorage(dependencies.fileSystem),
      httpAdapter: config => {
        this.activeOperationCount++;
        return httpAdapter(config);
      },
      crypto: {
        ...dependencies.crypto,
        subtle: {
          importKey: (...parameters) =>
            trackOperation(subtle.importKey(...parameters)),
          encrypt: (...parameters) =>
            trackOperation(subtle.encrypt(...parameters)),
          digest: (...parameters) =>
            trackOperation(subtle.digest(...parameters)),
        },
      },
    };
  }
}
