import type {IncomingMessage, ServerResponse} from 'node:http';

/** Returns middleware that answers each listed path with its getter's result as JSON. */
export function createJsonMiddleware(
  getterByPath: Record<string, () => unknown>,
): (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void {
  const getters = new Map(Object.entries(getterByPath));
  return (request, response, next) => {
    const getBody = getters.get(request.url ?? '');
    if (!getBody) {
      next();
      return;
    }
    response
      .writeHead(200, {
        'content-type': 'application/json',
        'cache-control': 'no-store',
      })
      .end(JSON.stringify(getBody()));
  };
}
