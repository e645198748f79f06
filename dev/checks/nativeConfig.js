// Generates the native projects in a temporary directory and checks that they ask for exactly what the app uses.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { difference, partition, uniq } from 'es-toolkit';
import configPlugins from 'expo/config-plugins.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  // Restores the weekly reminder after the phone restarts.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  // expo-image-picker needs this to take a photo on Android 8 and 9.
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.health.READ_WEIGHT',
  'android.permission.health.WRITE_WEIGHT',
  'com.android.vending.BILLING',
];
const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  // The development client adds this, and its build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ENTITLEMENTS = ['com.apple.developer.healthkit'];

const projectDirectory = createTemporaryDirectory();
const getProjectPath = (name) => path.join(projectDirectory, name);
const readProjectFile = (name) => readFileSync(getProjectPath(name), 'utf8');

/** Gradle merges each library's manifest into the app's, so their permissions count too. */
async function listAndroidPermissions() {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  const directories = ['android/app', ...Object.keys(dependencies).map((name) => `node_modules/${name}/android`)];
  const manifestPaths = directories
    .map((name) => getProjectPath(`${name}/src/main/AndroidManifest.xml`))
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync));

  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const [removed, requested] = partition(declarations, (attributes) => attributes['tools:node'] === 'remove');
  const listNames = (group) => uniq(group.map((attributes) => attributes['android:name']));
  return difference(listNames(requested), listNames(removed)).sort();
}

function listPropertyListKeys(name) {
  return [...readProjectFile(`ios/Plateline/${name}`).matchAll(/<key>(.+)<\/key>/g)].map(([, key]) => key).sort();
}

for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
  cpSync(name, getProjectPath(name), { recursive: true });
symlinkSync(path.resolve('node_modules'), getProjectPath('node_modules'));
execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
  cwd: projectDirectory,
  env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

assert.deepEqual(
  {
    androidPermissions: await listAndroidPermissions(),
    usageDescriptions: listPropertyListKeys('Info.plist').filter((key) => key.endsWith('UsageDescription')),
    entitlements: listPropertyListKeys('Plateline.entitlements'),
  },
  {
    androidPermissions: EXPECTED_ANDROID_PERMISSIONS,
    usageDescriptions: EXPECTED_USAGE_DESCRIPTIONS,
    entitlements: EXPECTED_ENTITLEMENTS,
  },
);
assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
console.log('Native projects: permissions, usage descriptions and entitlements are as expected');
