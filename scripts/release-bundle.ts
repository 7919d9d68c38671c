import {spawnSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const PLATFORMS = ['android', 'ios'] as const;

interface BundlePaths {
  directory: string;
  script: string;
  sourceMap: string;
  bytecode: string;
}

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export function getBundlePaths(bundleName: string): BundlePaths {
  const directory = path.join(PROJECT_DIRECTORY, 'build', bundleName);
  const script = path.join(directory, 'index.bundle');
  return {
    directory,
    script,
    sourceMap: `${script}.map`,
    bytecode: `${script}.hbc`,
  };
}

/** Returns the standard output. Throws when the program fails. */
function runProgram(program: string, programArguments: string[]): string {
  const {status, stdout, error} = spawnSync(program, programArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    throw error ?? new Error(`${program} exited with status ${status}`);
  }
  return stdout;
}

export function runReactNativeCli(cliArguments: string[]): string {
  return runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    ...cliArguments,
  ]);
}

/** Runs Metro and hermesc as the release builds of Gradle and Xcode do. */
export function buildReleaseBundle(options: {
  bundleName: string;
  entryFile: string;
  platform: (typeof PLATFORMS)[number];
  metroArguments: string[];
}): BundlePaths {
  const paths = getBundlePaths(options.bundleName);
  rmSync(paths.directory, {recursive: true, force: true});
  mkdirSync(paths.directory, {recursive: true});
  runReactNativeCli([
    'bundle',
    `--entry-file=${options.entryFile}`,
    `--platform=${options.platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${paths.script}`,
    `--sourcemap-output=${paths.sourceMap}`,
    `--assets-dest=${paths.directory}`,
    ...options.metroArguments,
  ]);
  const hermesc = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMESC_BY_HOST[process.platform] ?? 'linux64-bin/hermesc',
  );
  runProgram(hermesc, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${paths.bytecode}`,
    paths.script,
  ]);
  return paths;
}
