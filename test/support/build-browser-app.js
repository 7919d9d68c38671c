const {execFile} = require('node:child_process');
const {mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {promisify} = require('node:util');

const VITE_CLI = path.join(
  require.resolve('vite/package.json'),
  '../bin/vite.js',
);
const VITE_CONFIG = path.join(__dirname, '../../dev/vite.config.mts');

/**
 * Builds the browser preview into a temporary directory, which lasts until this
 * process exits, and publishes its path as `BROWSER_APP_DIRECTORY`.
 */
module.exports = async function buildBrowserApp() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'honulog-app-'));
  process.once('exit', () =>
    rmSync(outputDirectory, {recursive: true, force: true}),
  );
  await promisify(execFile)(
    process.execPath,
    [
      VITE_CLI,
      'build',
      '--config',
      VITE_CONFIG,
      '--outDir',
      outputDirectory,
      '--emptyOutDir',
    ],
    {env: {...process.env, NODE_ENV: 'production'}},
  );
  process.env.BROWSER_APP_DIRECTORY = outputDirectory;
};
