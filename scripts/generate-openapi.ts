// Writes docs/openapi.json from the route schemas: npx tsx scripts/generate-openapi.ts
import {randomUUID} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {readServerSettings} from '../server/config';
import {createServer} from '../server/create-server';

async function writeOpenApiDocument(outputPath: string): Promise<void> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'honulog-'));
  try {
    // The server never listens, so it sends no mail.
    const app = await createServer(
      readServerSettings({
        DATA_DIR: dataDirectory,
        OWNER_ID_SECRET: randomUUID(),
        SMTP_URL: 'smtp://unused.invalid',
        MAIL_FROM: 'honulog@unused.invalid',
      }),
      {logStream: {write: () => undefined}},
    );
    await writeFile(outputPath, `${JSON.stringify(app.swagger(), null, 2)}\n`);
    await app.close();
  } finally {
    await rm(dataDirectory, {recursive: true});
  }
}

writeOpenApiDocument(path.join(__dirname, '../docs/openapi.json'));
