import axios, {type AxiosAdapter} from 'axios';
import type {TestRequest, TestResponse} from './sync-server';

/** Serialises each request to bytes for `sendRequest`, whose rejection is a network error. */
export function createTestHttpAdapter(
  sendRequest: (request: TestRequest) => Promise<TestResponse>,
): AxiosAdapter {
  return async config => {
    const {pathname, search} = new URL(axios.getUri(config));
    const headers = Object.fromEntries(
      Object.entries(config.headers.toJSON(true)).map(([name, value]) => [
        name.toLowerCase(),
        String(value),
      ]),
    );
    let body: Buffer | undefined;
    if (config.data instanceof FormData) {
      const multipart = new Response(config.data);
      headers['content-type'] = String(multipart.headers.get('content-type'));
      body = Buffer.from(await multipart.arrayBuffer());
    } else if (config.data !== undefined) {
      body = Buffer.from(config.data);
    }
    const response = await sendRequest({
      method: String(config.method).toUpperCase() as TestRequest['method'],
      url: pathname + search,
      headers,
      body,
    });
    return {
      config,
      status: response.status,
      statusText: '',
      headers: response.headers ?? {},
      data:
        config.responseType === 'arraybuffer'
          ? Uint8Array.from(response.body).buffer
          : response.body.toString(),
    };
  };
}
