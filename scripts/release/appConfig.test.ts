import { expect, test } from 'vitest';
import { createAppConfig } from '../../app.config';
import releaseSettings from '../../release.json';
import { APP_LINK_PREFIX } from '../../src/services/links';

test('the scheme matches the prefix of app links', () => {
  expect(`${createAppConfig(releaseSettings).scheme}://`).toBe(APP_LINK_PREFIX);
});

test('the module and the entitlement get the same iCloud container', () => {
  expect(
    createAppConfig({ ...releaseSettings, iCloudContainerId: 'iCloud.test' }).ios,
  ).toMatchObject({
    infoPlist: { CloudZoneContainerIdentifier: 'iCloud.test' },
    entitlements: { 'com.apple.developer.icloud-container-identifiers': ['iCloud.test'] },
  });
});

test('a null container id removes every iCloud key', () => {
  const { ios } = createAppConfig({ ...releaseSettings, iCloudContainerId: null });
  expect(Object.keys({ ...ios.infoPlist, ...ios.entitlements }).join()).not.toMatch(/cloud/i);
});
