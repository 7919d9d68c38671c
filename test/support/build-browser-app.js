const {execFile} = require('node:child_process');
const {mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const timers = require('node:timers/promises');
const {promisify} = require('node:util');

const VITE_CLI = path.join(
  require.resolve('vite/package.json'),
  '../bin/vite.js',
);
const VITE_CONFIG = path.join(__dirname, '../../dev/vite.config.mts');
const LOCK_ERROR_TEXT = 'Found another Vite build process';
const LOCK_RETRY_DELAY_MS = 1000;
const LOCK_TIMEOUT_MS = 120_000;

/** Vite allows one build of a project at a time, so this waits for a concurrent one. */
async function runViteBuild(outputDirectory) {
  const deadlineMs = Date.now() + LOCK_TIMEOUT_MS;
  for (;;) {
    try {
      return await promisify(execFile)(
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
    } catch (error) {
      if (!error.message.includes(LOCK_ERROR_TEXT) || Date.now() > deadlineMs) {
        throw error;
      }
      await timers.setTimeout(LOCK_RETRY_DELAY_MS);
    }
  }
}

/**
 * Builds the browser preview into a temporary directory, which lasts until this
 * process exits, and publishes its path as `BROWSER_APP_DIRECTORY`.
 */
module.exports = async function buildBrowserApp() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'honulog-app-'));
  process.once('exit', () =>
    rmSync(outputDirectory, {recursive: true, force: true}),
  );
  await runViteBuild(outputDirectory);
  process.env.BROWSER_APP_DIRECTORY = outputDirectory;
};
