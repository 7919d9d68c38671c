import committedDocument from '../../docs/openapi.json';
import {startTestServer} from '../support/test-server';

test('docs/openapi.json matches the routes; regenerate it with scripts/generate-openapi.ts', async () => {
  const server = await startTestServer();
  const currentDocument = JSON.parse(JSON.stringify(server.app.swagger()));
  await server.stop();

  expect(committedDocument).toEqual(currentDocument);
});
