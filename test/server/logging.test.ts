import {spawnSync} from 'node:child_process';
import {closeSync, openSync} from 'node:fs';

test('a log that cannot be written, as on a full disk, neither ends nor hangs the process', () => {
  const script = `
    const {createLoggerOptions} = require('../../server/logging');
    const {log} = require('fastify')({logger: createLoggerOptions()});
    log.info('first');
    setImmediate(() => log.info('second'));`;
  const readOnlyDescriptor = openSync(__filename, 'r');

  const {status} = spawnSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script],
    {
      cwd: __dirname,
      stdio: ['ignore', readOnlyDescriptor, 'inherit'],
      timeout: 60_000,
      killSignal: 'SIGKILL',
    },
  );
  closeSync(readOnlyDescriptor);

  expect(status).toBe(0);
});
