import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {type ErrorResponse, STATUS_BY_ERROR_CODE} from '../models/api-errors';

export const NETWORK_MODES = ['online', 'slow', 'offline', 'refusing'] as const;

export type NetworkMode = (typeof NETWORK_MODES)[number];

export const SLOW_LATENCY_MS = 3000;

/** Returns the response, or throws it if `config.validateStatus` rejects `status`. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
  contentType = 'application/json',
): AxiosResponse {
  const headers = {'content-type': contentType};
  const response = {config, status, statusText: '', headers, data};
  if (config.validateStatus && !config.validateStatus(status)) {
    throw new AxiosError(
      `Request failed with status code ${status}`,
      status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  }
  return response;
}

/** Wraps `adapter` so that each request is subject to the current network mode. */
export function applyNetworkMode(
  adapter: AxiosAdapter,
  getNetworkMode: () => NetworkMode,
): AxiosAdapter {
  return async config => {
    if (getNetworkMode() === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_LATENCY_MS));
    }
    switch (getNetworkMode()) {
      case 'offline':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'refusing':
        return settleResponse(config, STATUS_BY_ERROR_CODE.unavailable, {
          error: {code: 'unavailable', message: 'networkMode is "refusing"'},
        } satisfies ErrorResponse);
      default:
        return adapter(config);
    }
  };
}
