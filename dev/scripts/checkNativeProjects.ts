import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { EXPO_ENVIRONMENT } from './expoCli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'index.ts', 'assets', 'modules', 'plugins'];

/** Libraries add notifications, boot, billing and screen-capture permissions from their own manifests. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
];
const EXPECTED_IOS_USAGES = ['Camera', 'FaceID', 'LocalNetwork', 'PhotoLibrary'];
const EXPECTED_IOS_ENTITLEMENTS = ['com.apple.developer.usernotifications.time-sensitive'];
const EXPECTED_LOCAL_MODULES = {
  android: ['exact-alarm', 'pdf-pages', 'store-billing'],
  apple: ['pdf-pages', 'store-billing', 'sync-directory'],
};

const projectDirectory = mkdtempSync(join(tmpdir(), 'vialnote-prebuild-'));
process.on('exit', () => rmSync(projectDirectory, { recursive: true, force: true }));

function runExpoScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(scriptPath), ...args], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, CI: '1' },
    encoding: 'utf8',
  });
}

/** The first capture group of each match of `pattern` in a generated file, sorted. */
function findInFile(filePath: string, pattern: RegExp) {
  const text = readFileSync(join(projectDirectory, filePath), 'utf8');
  return Array.from(text.matchAll(pattern), (match) => match[1]).sort();
}

for (const name of PREBUILD_INPUTS) cpSync(name, join(projectDirectory, name), { recursive: true });
symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
runExpoScript('expo/bin/cli', ['prebuild', '--no-install']);

const manifestPath = 'android/app/src/main/AndroidManifest.xml';
assert.deepEqual(
  findInFile(manifestPath, /<uses-permission android:name="[\w.]*\.(\w+)"(?![^>]*"remove")/g),
  EXPECTED_ANDROID_PERMISSIONS,
);
assert.deepEqual(findInFile(manifestPath, /(?:fullBackupContent|dataExtractionRules)="(.*?)"/g), [
  '@xml/backup_rules',
  '@xml/data_extraction_rules',
]);

const infoPlistPath = 'ios/Vialnote/Info.plist';
assert.deepEqual(findInFile(infoPlistPath, /<key>NS(\w+)UsageDescription/g), EXPECTED_IOS_USAGES);
assert.deepEqual(
  findInFile(infoPlistPath, /<key>NS(\w+)UsageDescription<\/key>\s*<string>Vialnote /g),
  EXPECTED_IOS_USAGES,
  'each iOS permission must have its own wording',
);
assert.deepEqual(
  findInFile('ios/Vialnote/Vialnote.entitlements', /<key>(.*)<\/key>/g),
  EXPECTED_IOS_ENTITLEMENTS,
);

for (const [platform, expectedModules] of Object.entries(EXPECTED_LOCAL_MODULES)) {
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(
    runExpoScript('expo/bin/autolinking', ['resolve', '--platform', platform, '--json']),
  );
  const linkedNames = modules.map(({ packageName }) => packageName);
  const missingNames = expectedModules.filter((name) => !linkedNames.includes(name));
  assert.deepEqual(missingNames, [], `autolinking must find every local module on ${platform}`);
}

console.log('The generated iOS and Android projects have the expected permissions and modules.');
