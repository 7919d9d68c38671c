import {rmSync} from 'node:fs';
import sharp from 'sharp';
import {
  countMissingWrites,
  runCrashScenario,
  writeUntilFailure,
} from '../../bench/crash-scenario';
import {startMailInbox} from '../../dev/mail-inbox';
import {buildPayload} from '../support/observation-payloads';
import {createTemporaryDirectory} from '../support/test-server';
import {ApiClient, buildPhotoForm, createJpeg, signUpUser} from './api-client';
import {listPhotoFileKeys} from './data-files';
import {startPartialRequest} from './partial-request';
import {startServerProcess} from './server-process';

test('keeps every acknowledged record and photo across two SIGKILLs under load', async () => {
  const report = await runCrashScenario(2);

  expect(report).toMatchObject({
    missingRecordCount: 0,
    missingPhotoCount: 0,
    orphanFileCount: 0,
    integrityCheck: 'ok',
  });
  expect(report.recordCount).toBeGreaterThan(200);
  expect(report.photoCount).toBeGreaterThan(0);
});

describe('the server process', () => {
  let environment;
  let inbox;
  let server;

  beforeEach(async () => {
    inbox = await startMailInbox();
    environment = {
      DATA_DIR: createTemporaryDirectory(),
      SMTP_URL: inbox.smtpUrl,
    };
  });

  afterEach(async () => {
    await server.stop('SIGKILL');
    await inbox.stop();
    rmSync(environment.DATA_DIR, {recursive: true});
  });

  test('finishes the requests in flight on SIGTERM, and exits with 0', async () => {
    server = await startServerProcess(environment);
    const user = await signUpUser(server);
    const {payload, photoId} = await user.createObservation();
    const requests = [
      await startPartialRequest(user, '/observations', buildPayload()),
      await startPartialRequest(
        user,
        '/photos',
        buildPhotoForm(payload.id, photoId, await createJpeg()),
      ),
    ];

    const exitCodePromise = server.stop('SIGTERM');
    await server.waitForLog(/Server stopping/);

    for (const request of requests) {
      expect(await request.finishRequest()).toMatchObject({status: 201});
    }
    expect(await exitCodePromise).toBe(0);
  });

  test('answers 503 when its files cannot grow, and keeps every acknowledged write', async () => {
    server = await startServerProcess(environment, 512 * 1024);
    const user = await signUpUser(server);
    const {payload, photoId} = await user.createObservation();
    const largeJpeg = await sharp({
      create: {
        width: 1600,
        height: 1600,
        channels: 3,
        background: 'black',
        noise: {type: 'gaussian', mean: 128, sigma: 60},
      },
    })
      .jpeg()
      .toBuffer();

    const upload = await user.uploadPhoto(payload.id, photoId, largeJpeg);
    expect(upload.errorCode).toBe('unavailable');
    expect(upload.headers.get('retry-after')).toBe('60');
    expect(listPhotoFileKeys(environment.DATA_DIR)).toEqual([]);

    const writes = {payloads: [], remoteKeys: []};
    const expectedResult = {missingRecordCount: 0, missingPhotoCount: 0};
    expect(new Set(await writeUntilFailure(user, writes))).toEqual(
      new Set([503]),
    );
    expect(writes.payloads.length).toBeGreaterThan(5);
    expect(await countMissingWrites(user, writes)).toEqual(expectedResult);

    await server.stop('SIGKILL');
    server = await startServerProcess(environment);
    const client = new ApiClient(server, user.token);
    expect(await countMissingWrites(client, writes)).toEqual(expectedResult);
    expect(
      (await client.uploadPhoto(payload.id, photoId, largeJpeg)).status,
    ).toBe(201);
  });
});
