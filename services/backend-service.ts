import axios, {type AxiosInstance, type AxiosRequestConfig} from 'axios';
import qs from 'qs';
import {z} from 'zod';
import {
  type Authentication,
  authenticationSchema,
  type Credentials,
  type PendingRequest,
  pendingRequestListSchema,
  type Preferences,
  type Profile,
  profileSchema,
  type ResetConfirmation,
  type ScientistRequest,
  type ScientistRequestBody,
  scientistRequestSchema,
} from '../models/account';
import type {Language} from '../models/language';
import {DEFAULT_PAGE_SIZE} from '../models/limits';
import {
  type ObservationPage,
  observationPageSchema,
  type ObservationPayload,
  type StoredObservation,
  storedObservationSchema,
  tombstoneSchema,
  type UploadedPhoto,
  uploadedPhotoSchema,
} from '../models/observation-api';
import {BackendError, createResponseError} from './backend-errors';
import type {ServiceDependencies} from './dependencies';

interface Authorization {
  getToken(): Promise<string>;
  /** Once aborted, every request rejects, including one whose response has arrived. */
  signal?: AbortSignal;
  onUnauthenticated?(): Promise<void>;
}

const REQUEST_TIMEOUT_MS = 20_000;
const BULK_TIMEOUT_MS = 60_000;
const PHOTO_TIMEOUT_MS = 300_000;
const MAX_ERROR_BODY_BYTES = 4096;

const jpegSchema = z
  .instanceof(Uint8Array)
  .refine(bytes => bytes[0] === 0xff && bytes[1] === 0xd8);

/** A refusal of a binary request arrives as bytes too; only its ASCII `code` is used. */
function decodeBinaryBody(
  data: ArrayBuffer,
  _headers: unknown,
  status?: number,
): unknown {
  const bytes = new Uint8Array(data);
  if (status === 200) {
    return bytes;
  }
  try {
    return JSON.parse(
      String.fromCharCode(...bytes.subarray(0, MAX_ERROR_BODY_BYTES)),
    );
  } catch {
    return null;
  }
}

function requireId<Body extends {id: string}>(
  schema: z.ZodType<Body>,
  id: string,
): (data: unknown) => Body | undefined {
  return data => {
    const body = schema.safeParse(data).data;
    return body?.id === id ? body : undefined;
  };
}

/** The HTTP API. A call succeeds only if the response is the one that the API defines. */
export class Backend {
  private readonly client: AxiosInstance;
  private readonly authorization: Authorization | undefined;

  constructor(
    {config, httpAdapter}: Pick<ServiceDependencies, 'config' | 'httpAdapter'>,
    authorization?: Authorization,
  ) {
    this.authorization = authorization;
    this.client = axios.create({
      adapter: httpAdapter,
      baseURL: config.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      paramsSerializer: params => qs.stringify(params, {skipNulls: true}),
      validateStatus: () => true,
    });
  }

  signUp(data: Credentials & {language: Language}): Promise<Authentication> {
    return this.requestBody(
      {method: 'POST', url: '/auth/signup', data},
      authenticationSchema,
    );
  }

  signIn(data: Credentials): Promise<Authentication> {
    return this.requestBody(
      {method: 'POST', url: '/auth/login', data},
      authenticationSchema,
    );
  }

  signOut(): Promise<void> {
    return this.requestNoContent({method: 'POST', url: '/auth/logout'});
  }

  requestPasswordReset(email: string): Promise<void> {
    return this.requestNoContent({
      method: 'POST',
      url: '/auth/reset',
      data: {email},
    });
  }

  confirmPasswordReset(data: ResetConfirmation): Promise<void> {
    return this.requestNoContent({
      method: 'POST',
      url: '/auth/reset/confirm',
      data,
    });
  }

  getProfile(): Promise<Profile> {
    return this.requestBody({method: 'GET', url: '/me'}, profileSchema);
  }

  updatePreferences(data: Preferences): Promise<Profile> {
    return this.requestBody({method: 'PATCH', url: '/me', data}, profileSchema);
  }

  deleteAccount(): Promise<void> {
    return this.requestNoContent({
      method: 'DELETE',
      url: '/me',
      timeout: BULK_TIMEOUT_MS,
    });
  }

  requestScientistRole(data: ScientistRequestBody): Promise<ScientistRequest> {
    return this.requestBody(
      {method: 'POST', url: '/scientist-requests', data},
      scientistRequestSchema,
    );
  }

  async listPendingRequests(): Promise<PendingRequest[]> {
    const {items} = await this.requestBody(
      {method: 'GET', url: '/admin/requests'},
      pendingRequestListSchema,
    );
    return items;
  }

  async decideRequest(
    id: string,
    decision: 'approve' | 'reject',
  ): Promise<void> {
    await this.sendRequest(
      {
        method: 'POST',
        url: `/admin/requests/${encodeURIComponent(id)}/${decision}`,
      },
      requireId(scientistRequestSchema, id),
    );
  }

  /**
   * Creates the observation if `baseRevision` is null, and updates it otherwise.
   * `isWritten` is false for a POST with an id that the server already has.
   */
  writeObservation(
    payload: ObservationPayload,
    baseRevision: number | null,
  ): Promise<{stored: StoredObservation; isWritten: boolean}> {
    const isUpdate = baseRevision !== null;
    return this.sendRequest(
      isUpdate
        ? {
            method: 'PUT',
            url: `/observations/${payload.id}`,
            data: {...payload, baseRevision},
          }
        : {method: 'POST', url: '/observations', data: payload},
      (data, status) => {
        const stored = requireId(storedObservationSchema, payload.id)(data);
        return stored && {stored, isWritten: isUpdate || status === 201};
      },
    );
  }

  async deleteObservation(id: string): Promise<void> {
    await this.sendRequest(
      {method: 'DELETE', url: `/observations/${id}`},
      requireId(tombstoneSchema, id),
    );
  }

  /** Lists the records and tombstones that changed after `cursor`. */
  listObservations(cursor: string | null): Promise<ObservationPage> {
    return this.requestBody(
      {
        method: 'GET',
        url: '/observations',
        params: {mine: 1, includeDeleted: 1, limit: DEFAULT_PAGE_SIZE, cursor},
        timeout: BULK_TIMEOUT_MS,
      },
      observationPageSchema,
    );
  }

  /** `data` has the parts `id`, `observationId` and `file`. */
  uploadPhoto(photoId: string, data: FormData): Promise<UploadedPhoto> {
    return this.sendRequest(
      {method: 'POST', url: '/photos', data, timeout: PHOTO_TIMEOUT_MS},
      requireId(uploadedPhotoSchema, photoId),
    );
  }

  downloadPhoto(remoteKey: string): Promise<Uint8Array> {
    return this.requestBody(
      {
        method: 'GET',
        url: `/photos/${encodeURIComponent(remoteKey)}`,
        responseType: 'arraybuffer',
        transformResponse: decodeBinaryBody,
        timeout: PHOTO_TIMEOUT_MS,
      },
      jpegSchema,
    );
  }

  private requestBody<Body>(
    config: AxiosRequestConfig,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    return this.sendRequest(config, data => schema.safeParse(data).data);
  }

  private async requestNoContent(config: AxiosRequestConfig): Promise<void> {
    await this.sendRequest(
      config,
      (_data, status) => status === 204 || undefined,
    );
  }

  /** `parseSuccess` returns undefined for a 2xx response that is not the expected one. */
  private async sendRequest<Result>(
    config: AxiosRequestConfig,
    parseSuccess: (data: unknown, status: number) => Result | undefined,
  ): Promise<Result> {
    const requestName = `${config.method} ${config.url}`;
    const token = await this.authorization?.getToken();
    const response = await this.client
      .request<unknown>({
        ...config,
        signal: this.authorization?.signal,
        headers: {
          ...(token !== undefined && {Authorization: `Bearer ${token}`}),
          // axios would label a POST without a body as a URL-encoded form.
          ...(config.data === undefined && {'Content-Type': false}),
        },
      })
      .catch((error: unknown) => {
        const reason = axios.isAxiosError(error) ? error.code : 'adapter error';
        throw new BackendError(
          'network_unreachable',
          `${requestName} received no response: ${reason}`,
        );
      });

    const {data, status} = response;
    const result =
      status >= 200 && status < 300 ? parseSuccess(data, status) : undefined;
    if (result !== undefined) {
      return result;
    }
    const error = createResponseError(requestName, response);
    if (error.code === 'unauthenticated') {
      await this.authorization?.onUnauthenticated?.();
    }
    throw error;
  }
}
