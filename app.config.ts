import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';
import releaseSettings from './release.json';

export interface ReleaseSettings {
  iosBundleId: string;
  androidPackage: string;
  subscriptionProductId: string;
  /** Null builds the app without iCloud sync and its entitlements. */
  iCloudContainerId: string | null;
  appleTeamId: string | null;
  easProjectId: string | null;
}

const DARK_BACKGROUND = '#11130F';
const LIGHT_BACKGROUND = '#F3F1E7';

const UNUSED_ANDROID_PERMISSIONS = [
  // From Expo's template, expo-file-system and expo-network.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  // From the Maven dependencies of expo-notifications: push, install referrer and icon badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const PLUGINS: ExpoConfig['plugins'] = [
  // Listed first so that it runs last, after expo-notifications has added the entitlement.
  './plugins/withoutPushEntitlement',
  ['expo-notifications', { icon: './assets/notification-icon.png' }],
  ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } }],
  ['expo-dev-client', { addGeneratedScheme: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-light.png',
      imageWidth: 160,
      backgroundColor: LIGHT_BACKGROUND,
      dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
    },
  ],
  [
    '@kingstinct/react-native-healthkit',
    {
      background: false,
      NSHealthUpdateUsageDescription:
        'Saves the caffeine you log to Health, and removes it when you delete a log.',
      NSHealthShareUsageDescription:
        'This app reads nothing from Health. It only saves the caffeine you log.',
    },
  ],
  'react-native-health-connect',
  'expo-iap',
];

/** One value sets the entitlement and the module's container, because a mismatch crashes. */
function createICloudConfig(containerId: string | null): ExpoConfig['ios'] {
  if (!containerId) return {};
  // eas.json sets this, because an ad hoc export fails without it. Local builds use Development.
  const environment = process.env.ICLOUD_CONTAINER_ENVIRONMENT;
  return {
    infoPlist: { CloudZoneContainerIdentifier: containerId },
    entitlements: {
      'com.apple.developer.icloud-container-identifiers': [containerId],
      'com.apple.developer.icloud-services': ['CloudKit'],
      ...(environment && { 'com.apple.developer.icloud-container-environment': environment }),
    },
  };
}

export function createAppConfig(settings: ReleaseSettings): ExpoConfig {
  return {
    name: 'Caffeine Quit Coach',
    slug: packageJson.name,
    version: packageJson.version,
    scheme: 'caffeinequit',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: settings.iosBundleId,
      appleTeamId: settings.appleTeamId ?? undefined,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      ...createICloudConfig(settings.iCloudContainerId),
    },
    android: {
      package: settings.androidPackage,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: DARK_BACKGROUND,
      },
      permissions: ['android.permission.health.WRITE_NUTRITION'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: PLUGINS,
    extra: {
      store: { productId: settings.subscriptionProductId, androidPackage: settings.androidPackage },
      ...(settings.easProjectId && { eas: { projectId: settings.easProjectId } }),
    },
  };
}

export default createAppConfig(releaseSettings);
