import {randomUUID} from 'node:crypto';
import type {StoredObservation} from '../../models/observation-api';
import {
  buildPayload,
  buildPhotoReference,
} from '../support/observation-payloads';
import {createPhotoFixture} from '../support/photo-fixtures';

export const TEST_PASSWORD = 'correct horse battery';
export const SCIENTIST_REQUEST_BODY = {
  institution: 'Lagoon Research Station',
  justification: 'I excavate nests for the atoll monitoring programme.',
};

export function createJpeg(width = 64, height = 48): Promise<Buffer> {
  return createPhotoFixture({width, height});
}

export function buildPhotoForm(
  observationId: string,
  id: string,
  content: Uint8Array,
): FormData {
  const form = new FormData();
  form.append('id', id);
  form.append('observationId', observationId);
  form.append(
    'file',
    new Blob([new Uint8Array(content)], {type: 'image/jpeg'}),
    'photo.jpg',
  );
  return form;
}

/** An HTTP client that returns refusals instead of throwing them. */
export class ApiClient {
  constructor(
    readonly server: {url: string},
    readonly token?: string,
  ) {}

  /** Sends a plain object as JSON, and a string, a buffer or a form unchanged. */
  async sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isForm = body instanceof FormData;
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(this.token && {authorization: `Bearer ${this.token}`}),
        ...(!isForm && {'content-type': 'application/json'}),
        ...headers,
      },
      body:
        isForm || Buffer.isBuffer(body) || typeof body === 'string'
          ? (body as BodyInit)
          : JSON.stringify(body),
    });
    const content = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const json = isJson ? JSON.parse(content.toString()) : undefined;
    return {
      status: response.status,
      headers: response.headers,
      content,
      body: json,
      errorCode: json?.error?.code,
    };
  }

  uploadPhoto(observationId: string, id: string, content: Uint8Array) {
    return this.sendRequest(
      'POST',
      '/photos',
      buildPhotoForm(observationId, id, content),
    );
  }

  /** Stores an observation that lists one photo, which is not uploaded yet. */
  async createObservation(notes = '') {
    const photo = buildPhotoReference();
    const payload = buildPayload('live', {notes, photos: [photo]});
    const {status} = await this.sendRequest('POST', '/observations', payload);
    return {status, payload, photoId: photo.id};
  }

  async uploadNewPhoto(content: Uint8Array) {
    const {payload, photoId} = await this.createObservation();
    return this.uploadPhoto(payload.id, photoId, content);
  }

  async createObservationWithPhoto(notes = '') {
    const {payload, photoId} = await this.createObservation(notes);
    const {body} = await this.uploadPhoto(
      payload.id,
      photoId,
      await createJpeg(),
    );
    return {payload, photoId, remoteKey: body.remoteKey as string};
  }

  async listObservations(): Promise<StoredObservation[]> {
    const items: StoredObservation[] = [];
    let page = {items: [], nextCursor: '0', hasMore: true};
    while (page.hasMore) {
      page = (
        await this.sendRequest(
          'GET',
          `/observations?mine=1&limit=1000&cursor=${page.nextCursor}`,
        )
      ).body;
      items.push(...page.items);
    }
    return items;
  }
}

async function authenticateUser(
  server: {url: string},
  path: string,
  fields: {email: string; language?: string},
) {
  const {status, body} = await new ApiClient(server).sendRequest('POST', path, {
    ...fields,
    password: TEST_PASSWORD,
  });
  if (!body.token) {
    throw new Error(`POST ${path} returned status ${status}`);
  }
  return Object.assign(new ApiClient(server, body.token), {
    email: fields.email,
    userId: body.user.id as string,
  });
}

export type TestUser = Awaited<ReturnType<typeof authenticateUser>>;

export function signUpUser(
  server: {url: string},
  {email = `${randomUUID()}@example.org`, language = 'en'} = {},
) {
  return authenticateUser(server, '/auth/signup', {email, language});
}

export function logInUser(server: {url: string}, email: string) {
  return authenticateUser(server, '/auth/login', {email});
}
