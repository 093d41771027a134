import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import releaseSettings from '../../release.json';
import { compareLists } from './compareLists';
import { listAndroidLibraryDirectories, runExpoBinary } from './expoCommands';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.health.WRITE_NUTRITION',
  'com.android.vending.BILLING',
];

const EXPECTED_ENTITLEMENTS = [
  'com.apple.developer.healthkit',
  ...(releaseSettings.iCloudContainerId
    ? ['com.apple.developer.icloud-container-identifiers', 'com.apple.developer.icloud-services']
    : []),
];

const EXPECTED_INFO_PLIST_PERMISSIONS = [
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  // expo-dev-launcher adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'release.json'];
const IOS_PROJECT_NAME = 'CaffeineQuitCoach';

function readPlistKeys(path: string): string[] {
  return readFileSync(path, 'utf8').match(/(?<=<key>)[^<]+/g) ?? [];
}

/** Merges as Gradle does: every declared permission, except those marked `tools:node="remove"`. */
async function mergeAndroidPermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const elements = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const removedNames = elements
    .filter((element) => element.$['tools:node'] === 'remove')
    .map((element) => element.$['android:name']);
  return elements
    .map((element) => element.$['android:name'])
    .filter((name) => !removedNames.includes(name));
}

async function checkAndroidProject(projectDirectory: string): Promise<string[]> {
  const manifestPaths = [join(projectDirectory, 'android/app'), ...listAndroidLibraryDirectories()]
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const permissions = await mergeAndroidPermissions(manifestPaths);
  return compareLists('Android permission', permissions, EXPECTED_ANDROID_PERMISSIONS);
}

function checkIosProject(projectDirectory: string): string[] {
  const targetDirectory = join(projectDirectory, 'ios', IOS_PROJECT_NAME);
  const entitlements = readPlistKeys(join(targetDirectory, `${IOS_PROJECT_NAME}.entitlements`));
  const permissionKeys = readPlistKeys(join(targetDirectory, 'Info.plist')).filter(
    (key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes',
  );
  return [
    ...compareLists('entitlement', entitlements, EXPECTED_ENTITLEMENTS),
    ...compareLists('Info.plist key', permissionKeys, EXPECTED_INFO_PLIST_PERMISSIONS),
  ];
}

/** Generates the native projects in a temporary directory, so the working tree stays unchanged. */
export async function checkPermissions(): Promise<string[]> {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'caffeine-prebuild-'));
  try {
    for (const path of PREBUILD_INPUTS) {
      cpSync(path, join(projectDirectory, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
    runExpoBinary('cli', ['prebuild', projectDirectory, '--no-install']);
    return [...checkIosProject(projectDirectory), ...(await checkAndroidProject(projectDirectory))];
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
