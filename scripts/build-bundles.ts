/** Builds both release bundles into build/. Arguments go to `react-native bundle`. */
import {statSync} from 'node:fs';
import path from 'node:path';
import {resolveBuildSettings} from './build-settings';
import {
  buildReleaseBundle,
  PLATFORMS,
  PROJECT_DIRECTORY,
} from './release-bundle';

function formatFileSize(file: string): string {
  return `${(statSync(file).size / 1e6).toFixed(2)} MB`;
}

// Metro makes the same check, but reports it with a stack trace.
const result = resolveBuildSettings('release', PROJECT_DIRECTORY, process.env);
if ('errorMessage' in result) {
  console.error(result.errorMessage);
  process.exit(1);
}

for (const platform of PLATFORMS) {
  const {script, bytecode} = buildReleaseBundle({
    bundleName: platform,
    entryFile: 'index.js',
    platform,
    metroArguments: process.argv.slice(2),
  });
  console.log(
    `${path.relative(PROJECT_DIRECTORY, bytecode)}: ${formatFileSize(bytecode)} of Hermes bytecode, from ${formatFileSize(script)} of JavaScript`,
  );
}
