// Checks the iOS and Android bundles and native projects, offline and without either SDK.
// Everything is generated in a temporary folder. Name `bundles` or `projects` to run only that half.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const LANGUAGES = ['de', 'en', 'fr', 'it'];
const TEST_STORE_TOKEN = 'scripted-store-token';
const ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];
const BLOCKED_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const read = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function expo(cwd, ...args) {
  execFileSync(process.execPath, [path.join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundles(output) {
  assert(
    read(ROOT, 'app/platform/billing/scriptedBilling.ts').includes(TEST_STORE_TOKEN),
    'The test store has another token now, so searching for this one proves nothing',
  );
  expo(ROOT, 'export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', output);
  const { fileMetadata } = JSON.parse(read(output, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const bundle = read(output, fileMetadata[platform].bundle);
    assert(!bundle.includes(TEST_STORE_TOKEN), `The ${platform} bundle contains the test store`);
    console.log(`${platform} bundle: ${(Buffer.byteLength(bundle) / 1e6).toFixed(2)} MB, no test store`);
  }
}

function checkAndroid(project) {
  const manifest = read(project, 'app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /expo\.modules\.updates\.ENABLED" android:value="false"/);
  assert.match(read(project, 'gradle.properties'), /^AsyncStorage_db_size_in_MB=1024$/m);

  const asked = captures(manifest, /<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g);
  const removed = captures(manifest, /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g);
  assert.deepEqual(asked, ANDROID_PERMISSIONS);
  for (const name of BLOCKED_PERMISSIONS) {
    assert(removed.includes(name), `${name} is not blocked`);
  }
  assert.deepEqual(
    captures(read(project, 'app/src/main/res/xml/locales_config.xml'), /name="(\w+)"/g),
    LANGUAGES,
  );
  console.log('android project: backup and updates off, storage cap raised, only the needed permissions');
}

function checkIos(project) {
  const target = path.join(project, 'TimesheetServiceReport');
  const info = read(target, 'Info.plist');
  assert.deepEqual(captures(info, /<key>(\w+UsageDescription)<\/key>/g), IOS_USAGE_KEYS);
  assert.match(info, /<key>UIApplicationSceneManifest<\/key>/);
  assert.doesNotMatch(info, /LSApplicationQueriesSchemes/, 'The app asks which other apps are installed');
  assert.match(read(target, 'Supporting/Expo.plist'), /<key>EXUpdatesEnabled<\/key>\s*<false\/>/);
  for (const language of LANGUAGES) {
    const texts = JSON.parse(read(ROOT, `assets/permissions/${language}.json`)).ios;
    const strings = read(target, `Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of IOS_USAGE_KEYS) {
      assert(texts[key] && strings.includes(texts[key]), `${key} is missing in ${language}`);
    }
  }
  console.log('ios project: updates off, scene support, usage texts in four languages');
}

function checkProjects(copy) {
  // Prebuild rewrites package.json, so it runs on a copy.
  for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins', 'tsconfig.json']) {
    fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  expo(copy, 'prebuild', '--no-install', '--template', path.join(ROOT, 'node_modules/expo/template.tgz'));
  checkAndroid(path.join(copy, 'android'));
  checkIos(path.join(copy, 'ios'));
}

const CHECKS = { projects: checkProjects, bundles: checkBundles };
const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(CHECKS)) {
  assert(Object.hasOwn(CHECKS, name), `Unknown check "${name}". Choose projects or bundles.`);
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-builds-'));
  try {
    CHECKS[name](folder);
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
