import axios, {type AxiosAdapter} from 'axios';
import {ApiError} from '../../models/api-errors';
import {MAX_PHOTO_DIMENSION_PX} from '../../models/limits';
import {seedAccount} from '../seed/seed-account';
import {TEST_LOGINS} from '../seed/test-logins';
import {encodeJpeg} from '../stand-ins/image-resizer';
import {createFakeApi} from '.';
import {loadFakeApiState, saveFakeApiState} from './persisted-state';

async function sanitizePhoto(file: Blob): Promise<Uint8Array<ArrayBuffer>> {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new ApiError('invalid_photo', 'file is not a decodable image');
  });
  if (Math.max(bitmap.width, bitmap.height) > MAX_PHOTO_DIMENSION_PX) {
    throw new ApiError(
      'photo_too_large',
      `file exceeds ${MAX_PHOTO_DIMENSION_PX} pixels per side`,
    );
  }
  return new Uint8Array(await (await encodeJpeg(bitmap)).arrayBuffer());
}

/** Runs the fake API in the page, with the test logins. Its state survives a reload. */
export async function createBrowserFakeAdapter(): Promise<AxiosAdapter> {
  const {adapter, state, setRole, assertNoPlaintextCoordinates} = createFakeApi(
    sanitizePhoto,
    {state: await loadFakeApiState()},
  );
  for (const login of TEST_LOGINS) {
    await seedAccount({client: axios.create({adapter}), setRole}, login);
  }
  return async config => {
    try {
      return await adapter(config);
    } finally {
      // A leak is reported as uncaught, because the app would handle a rejection.
      await saveFakeApiState(state)
        .then(assertNoPlaintextCoordinates)
        .catch(reportError);
    }
  };
}
