import {
  createErrorResponse,
  createHtmlResponse,
  type TestResponse,
} from '../../support/sync-server';
import type {TestDevice} from '../../support/test-device';
import type {NetworkFault} from './steps';

interface HeldRequest {
  forwardRequest: () => Promise<TestResponse>;
  resolve: (response: TestResponse) => void;
  reject: (error: Error) => void;
}

/** Holds a device's sync requests until a step answers them, which makes a run repeatable. */
export class SimulatedLink {
  private readonly heldRequests: HeldRequest[] = [];
  /** Requests that timed out on the device and have yet to reach the server. */
  private readonly delayedRequests: HeldRequest[] = [];

  constructor(device: TestDevice) {
    device.interceptRequests(
      /^(?!POST \/auth\/login)/,
      forwardRequest =>
        new Promise((resolve, reject) =>
          this.heldRequests.push({forwardRequest, resolve, reject}),
        ),
    );
  }

  /** Resolves with false if there is no such request. */
  async deliverDelayedRequest(): Promise<boolean> {
    return Boolean(await this.delayedRequests.shift()?.forwardRequest());
  }

  /** Handles the oldest request in flight. Resolves with false if there is none. */
  async answerRequest(fault: NetworkFault): Promise<boolean> {
    const request = this.heldRequests.shift();
    if (!request) {
      return false;
    }
    const {forwardRequest, resolve, reject} = request;
    switch (fault) {
      case 'none':
        resolve(await forwardRequest());
        break;
      case 'lost_request':
        reject(new Error(fault));
        break;
      case 'lost_response':
        await forwardRequest();
        reject(new Error(fault));
        break;
      case 'delayed_request':
        this.delayedRequests.push(request);
        reject(new Error(fault));
        break;
      case 'delayed_response': {
        const response = await forwardRequest();
        this.heldRequests.push({
          ...request,
          forwardRequest: async () => response,
        });
        break;
      }
      case 'server_error':
        resolve(createErrorResponse(500, 'internal_error'));
        break;
      case 'gateway_error_after_commit':
        await forwardRequest();
        resolve(createHtmlResponse(504));
        break;
      case 'captive_portal':
        resolve(createHtmlResponse(200));
        break;
      case 'rate_limit':
        resolve(
          createErrorResponse(429, 'rate_limited', {'retry-after': '45'}),
        );
        break;
    }
    return true;
  }
}
