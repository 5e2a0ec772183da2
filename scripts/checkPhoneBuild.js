/**
 * Checks the parts of a phone build that need neither Xcode nor the Android SDK: the native projects that
 * `expo prebuild` generates, and the Hermes bundles. All output goes to app/.expo and is deleted afterwards.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';

const PLATFORMS = ['ios', 'android'];
const PREBUILD_INPUTS = ['app.config.js', 'assets', 'index.js', 'native', 'package.json', 'react-native.config.js'];
const BRAND_COLOR_RGB = [0x00, 0x33, 0xa0];

const appDirectory = path.resolve(import.meta.dirname, '../app');
const outputDirectory = path.join(appDirectory, '.expo', 'phone-check');
const { resolve: resolveFromApp } = createRequire(path.join(appDirectory, 'package.json'));

const runExpoTool = (tool, args, cwd, environment) =>
  execFileSync(process.execPath, [resolveFromApp(`expo/bin/${tool}`), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });

const findMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match).sort();

/** Runs `expo prebuild` on a copy of the app's configuration plus `extraFiles`, given as `{[fileName]: content}`. */
function generateProject(name, extraFiles = {}) {
  const getPath = (file) => path.join(outputDirectory, name, file);
  for (const input of PREBUILD_INPUTS) fs.cpSync(path.join(appDirectory, input), getPath(input), { recursive: true });
  for (const [file, content] of Object.entries(extraFiles)) fs.writeFileSync(getPath(file), content);
  runExpoTool('cli', ['prebuild', '--no-install'], getPath('.'));

  function listFirebaseModules(platform) {
    const output = runExpoTool('autolinking', ['react-native-config', '--json', '--platform', platform], getPath('.'));
    return Object.keys(JSON.parse(output).dependencies).filter((module) => module.includes('firebase'));
  }
  return { getPath, listFirebaseModules, readFile: (file) => fs.readFileSync(getPath(file), 'utf8') };
}

const removeOutput = () => fs.rmSync(outputDirectory, { recursive: true, force: true });

removeOutput();
after(removeOutput);

describe('the native projects without Firebase files', () => {
  let project, infoPlist, manifest;

  before(() => {
    project = generateProject('default');
    infoPlist = project.readFile('ios/Hawser/Info.plist');
    manifest = project.readFile('android/app/src/main/AndroidManifest.xml');
  });

  test('name the app Hawser', () => {
    assert.match(infoPlist, /CFBundleDisplayName<\/key>\s*<string>Hawser</);
    assert.match(project.readFile('android/app/src/main/res/values/strings.xml'), /"app_name">Hawser</);
  });

  test('register the hawser link scheme', () => {
    assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>hawser</);
    assert.match(manifest, /android:scheme="hawser"/);
  });

  for (const iconFile of [
    'ios/Hawser/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.webp',
  ]) {
    test(`have the brand colour behind the mark in ${path.basename(iconFile)}`, async () => {
      const pixels = await sharp(project.getPath(iconFile)).raw().toBuffer();
      assert.deepEqual([...pixels.subarray(0, 3)], BRAND_COLOR_RGB);
    });
  }

  test('request only the Android permissions that the app uses', () => {
    const permissions = findMatches(manifest, /android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g);
    assert.deepEqual(permissions, ['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  test('declare only the iOS permissions that the app uses', () => {
    // LocalNetwork belongs to the dev client, whose build phase removes it from a release build.
    assert.deepEqual(findMatches(infoPlist, /NS(\w+)UsageDescription/g), ['Camera', 'LocalNetwork', 'PhotoLibrary']);
  });

  test("explain the camera and the photo library in the app's own words", () => {
    const permissions = findMatches(infoPlist, /NS(\w+)UsageDescription<\/key>\s*<string>Hawser /g);
    assert.deepEqual(permissions, ['Camera', 'PhotoLibrary']);
  });

  test("raise Android's AsyncStorage limit", () => {
    assert.match(project.readFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
  });

  test('link no Firebase module', () => {
    assert.deepEqual(PLATFORMS.flatMap(project.listFirebaseModules), []);
  });
});

describe('the native projects with Firebase files', () => {
  let project;

  before(() => {
    project = generateProject('firebase', {
      'google-services.json': '{}',
      'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
    });
  });

  for (const platform of PLATFORMS) {
    test(`link Crashlytics on ${platform}`, () => {
      assert.ok(project.listFirebaseModules(platform).includes('@react-native-firebase/crashlytics'));
    });
  }

  test('use the dynamic linkage that Firebase requires on iOS', () => {
    assert.equal(JSON.parse(project.readFile('ios/Podfile.properties.json'))['ios.useFrameworks'], 'dynamic');
  });
});

test('a release build without EXPO_PUBLIC_SERVER_URL fails, and names the setting', () => {
  const args = ['export', '--platform', 'android', '--output-dir', path.join(outputDirectory, 'no-server-url')];
  assert.throws(
    () => runExpoTool('cli', args, appDirectory, { EXPO_PUBLIC_SERVER_URL: '' }),
    /A release build needs EXPO_PUBLIC_SERVER_URL/,
  );
});

describe('the release bundle', () => {
  const exportDirectory = path.join(outputDirectory, 'export');
  const readExportedJson = (file) => JSON.parse(fs.readFileSync(path.join(exportDirectory, file), 'utf8'));
  const getBundleFile = (platform) => readExportedJson('metadata.json').fileMetadata[platform].bundle;

  before(() => {
    const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    runExpoTool('cli', ['export', ...platformArgs, '--source-maps', '--output-dir', exportDirectory], appDirectory, {
      EXPO_PUBLIC_SERVER_URL: 'https://hawser.example.com',
    });
  });

  for (const platform of PLATFORMS) {
    test(`for ${platform} compiles to Hermes bytecode`, () => {
      assert.equal(path.extname(getBundleFile(platform)), '.hbc');
    });

    test(`for ${platform} has modules from app, domain and node_modules only`, () => {
      const { sources } = readExportedJson(`${getBundleFile(platform)}.map`);
      const topDirectories = new Set(findMatches(sources.join('\n'), /^\/([^/\n]+)\//gm));
      assert.deepEqual([...topDirectories], ['app', 'domain', 'node_modules']);
    });
  }
});
