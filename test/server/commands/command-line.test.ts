import {readdirSync} from 'node:fs';
import {pathToFileURL} from 'node:url';
import {runCli} from '../server-process';
import {directory, postObservation, server} from './command-harness';

/** The variables that `npm run cli` sets when it is started in `directory`. */
function buildEnvironment() {
  return {
    DATA_DIR: server.dataDirectory,
    npm_lifecycle_event: 'cli',
    INIT_CWD: directory,
  };
}

test('resolves a relative path against the directory in which npm was started', () => {
  runCli(['export-observations', '--output', 'export.csv'], buildEnvironment());

  expect(readdirSync(directory)).toEqual(['export.csv']);
});

test.each([
  ['export-observations --output a.zip', 'dwca requires --metadata-file'],
  [
    'export-observations --output a.zip --photo-directory b',
    'a public archive has no photos',
  ],
  ['export-observations --output a --species green', 'Expected one of Cm, Cc'],
  ['export-observations --output a --end-date 2025-02-30', 'YYYY-MM-DD'],
  [
    'export-observations --output a --start-date 2025-02-02 --end-date 2025-02-01',
    'is after --end-date',
  ],
  ['generate-report --output a --input b', 'There is no file at'],
  ['export-observations --output a/', 'Expected a file, not a directory'],
  ['export-observations --output a.XLSX', 'writes .csv or .zip, not .XLSX'],
  ['decrypt-locations --output a.kml', 'not .kml'],
  ['generate-report --output private.pem', 'writes .html, not .pem'],
])('refuses "%s" in one line', (commandLine, message) => {
  const {status, stderr} = runCli(commandLine.split(' '), buildEnvironment());

  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
  expect(readdirSync(directory)).toEqual([]);
});

test('says that -- is missing when npm has consumed an option', () => {
  expect(
    runCli(['export-observations'], {npm_config_output: 'a.csv'}).stderr,
  ).toContain('npm run cli -- export-observations');
});

test.each([
  'export-observations --output export.csv',
  'create-backup --output-directory backup',
])('SIGINT during "%s" leaves no partial output', async commandLine => {
  await postObservation('live');

  const {status} = runCli(commandLine.split(' '), {
    ...buildEnvironment(),
    NODE_OPTIONS: `--import ${pathToFileURL(require.resolve('./interrupt-on-output.js'))}`,
  });

  expect(status).toBe(130);
  expect(readdirSync(directory)).toEqual([]);
});
