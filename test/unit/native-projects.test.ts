import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {FONTS} from '../../stylesheets/metrics';

const APPLICATION_ID = 'org.honulog.app';

function resolvePath(...segments) {
  return path.resolve(__dirname, '../..', ...segments);
}

function readText(file) {
  return readFileSync(resolvePath(file), 'utf8');
}

describe('Android', () => {
  function parseXml(file) {
    const parser = new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      removeNSPrefix: true,
    });
    return parser.parse(readText(`android/app/src/main/${file}`), true);
  }
  const {manifest} = parseXml('AndroidManifest.xml');

  test('requests only the permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter(permission => permission.node !== 'remove')
      .map(permission => permission.name.replace('android.permission.', ''));
    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
    ]);
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes its files from %s',
    channel => {
      expect(manifest.application).toMatchObject({
        allowBackup: 'false',
        dataExtractionRules: '@xml/data_extraction_rules',
      });
      const rules = parseXml('res/xml/data_extraction_rules.xml');
      expect(rules['data-extraction-rules'][channel].exclude).toEqual(
        expect.arrayContaining(
          ['root', 'file', 'database'].map(domain => ({domain, path: '.'})),
        ),
      );
    },
  );

  test('stays in portrait, because pages apply no left or right inset', () => {
    expect(manifest.application.activity.screenOrientation).toBe('portrait');
  });

  test('starts the registered component under the application id', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `applicationId "${APPLICATION_ID}"`,
    );
    expect(
      readText('android/app/src/main/java/org/honulog/app/MainActivity.kt'),
    ).toContain(`String = "${appName}"`);
  });
});

describe('iOS', () => {
  const info = plist.parse(readText('ios/Honulog/Info.plist'));
  const {objects} = xcode
    .project(resolvePath('ios/Honulog.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;

  function listObjects(type) {
    return Object.values(objects[type]).filter(object => object.isa === type);
  }

  /** The paths of a file reference, or of each localisation of a variant group. */
  function resolveReference(id) {
    const variants = objects.PBXVariantGroup[id]?.children;
    if (variants) {
      return variants.flatMap(variant => resolveReference(variant.value));
    }
    const group = listObjects('PBXGroup').find(({children}) =>
      children.some(child => child.value === id),
    );
    const file = objects.PBXFileReference[id].path.replaceAll('"', '');
    return [resolvePath('ios', group?.path ?? '', file)];
  }

  const builtFiles = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase']
    .flatMap(type => listObjects(type)[0].files)
    .flatMap(({value}) =>
      resolveReference(objects.PBXBuildFile[value].fileRef),
    );
  const builtFileNames = builtFiles.map(file => path.basename(file));

  test('every file of the target exists', () => {
    expect(builtFiles.filter(file => !existsSync(file))).toEqual([]);
    expect(builtFileNames).toEqual(
      expect.arrayContaining([
        'BackupExclusion.swift',
        'PrivacyInfo.xcprivacy',
      ]),
    );
  });

  test('bundles and registers every font of the theme', () => {
    const fontFiles = Object.values(FONTS).map(name => `${name}.ttf`);
    expect(builtFileNames).toEqual(expect.arrayContaining(fontFiles));
    expect(info.UIAppFonts).toEqual(expect.arrayContaining(fontFiles));
  });

  test('both configurations have the application id and the package version', () => {
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: expect.stringContaining(APPLICATION_ID),
      MARKETING_VERSION: version,
    };
    expect(
      listObjects('XCBuildConfiguration')
        .map(configuration => configuration.buildSettings)
        .filter(settings => settings.INFOPLIST_FILE),
    ).toMatchObject([expectedSettings, expectedSettings]);
  });

  test('starts the registered component from a scene', () => {
    expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain(
      '.SceneDelegate',
    );
    expect(builtFileNames).toContain('SceneDelegate.swift');
    expect(readText('ios/Honulog/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test.each(['en', 'fr', 'es'])('explains each permission in %s', language => {
    const file = `ios/Honulog/${language}.lproj/InfoPlist.strings`;
    const keys = readText(file)
      .trim()
      .split('\n')
      .map(line => /^"(\w+)" = "[^"]+";$/.exec(line)?.[1]);
    expect(keys).toEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    );
    expect(builtFiles).toContain(resolvePath(file));
  });

  test('declares no tracking', () => {
    expect(
      plist.parse(readText('ios/Honulog/PrivacyInfo.xcprivacy')),
    ).toMatchObject({NSPrivacyTracking: false});
  });

  test('has an opaque 1024 px icon', async () => {
    const file = 'ios/Honulog/Images.xcassets/AppIcon.appiconset/icon.png';
    expect(await sharp(resolvePath(file)).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});
