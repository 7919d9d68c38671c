/** Checks the output of `npm run bundle`. Arguments go to `react-native bundle`. */
import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {TEST_LOGINS} from '../../dev/seed/test-logins';
import {
  getBundlePaths,
  PLATFORMS,
  PROJECT_DIRECTORY,
  runReactNativeCli,
} from '../../scripts/release-bundle';
import {checkRuntime} from './check-runtime';

const autolinkedPackages = JSON.parse(
  runReactNativeCli(['config']),
).dependencies;

function listNativePackages(modules: string[]) {
  const packageNames = modules.flatMap(
    file => /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? [],
  );
  return [...new Set(packageNames)].filter(
    name =>
      name !== 'react-native' &&
      existsSync(path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android')),
  );
}

for (const platform of PLATFORMS) {
  const {script, sourceMap} = getBundlePaths(platform);
  const modules = JSON.parse(readFileSync(sourceMap, 'utf8')).sources.map(
    file => path.relative(PROJECT_DIRECTORY, file).replaceAll(path.sep, '/'),
  );

  test(`${platform}: the bundle holds no development or server module`, () => {
    assert.ok(modules.includes('App.tsx'));
    assert.deepEqual(
      modules.filter(file => /^(bench|dev|scripts|server|test)\//.test(file)),
      [],
    );
  });

  test(`${platform}: the bundle holds no test login and no private key`, () => {
    const code = readFileSync(script, 'utf8');
    const secrets = TEST_LOGINS.flatMap(login => [login.email, login.password]);
    assert.deepEqual(
      secrets.filter(secret => code.includes(secret)),
      [],
    );
    assert.deepEqual(code.match(/\w+ KEY(?=-----(\\n|\s)+MII)/g), [
      'PUBLIC KEY',
    ]);
  });

  test(`${platform}: the bundled and the autolinked native libraries are the same`, () => {
    assert.deepEqual(
      listNativePackages(modules).sort(),
      Object.keys(autolinkedPackages)
        .filter(name => autolinkedPackages[name].platforms[platform])
        .sort(),
    );
  });
}

test("a photo is read, stored and dated in four languages under React Native's globals", () =>
  checkRuntime(process.argv.slice(2)));
