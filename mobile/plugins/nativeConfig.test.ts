/** Reads what Expo would write into the native projects. */
import { APP_NAME, APP_SCHEME, palettes } from '@music-social/core';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { newSlug } from '../../server/src/features/meetups/links';

const MOBILE = path.join(import.meta.dirname, '..');
const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

async function introspect(settings) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO, 'config', '--type', 'introspect', '--json'],
    { cwd: MOBILE, env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...settings } },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, ...ios, gradle: android.gradleProperties, manifest, app: manifest.application[0] };
}

const nameOf = ({ $ }) => $['android:name'];

const linkFilters = ({ app }) =>
  app.activity[0]['intent-filter']
    .filter(({ data }) => data?.some(({ $ }) => $['android:host']))
    .map(({ $, action, data }) => ({
      action: nameOf(action[0]),
      verified: String($?.['android:autoVerify']) === 'true',
      links: data.map(({ $: link }) =>
        ['scheme', 'host', 'port', 'pathPrefix', 'pathPattern']
          .flatMap((part) => link[`android:${part}`] ?? [])
          .join(' '),
      ),
    }))
    .sort((a, b) => a.action.localeCompare(b.action));

const mapsKey = ({ app }) =>
  app['meta-data'].find((item) => nameOf(item) === 'com.google.android.geo.API_KEY')?.$['android:value'];

let release, local;
beforeAll(async () => {
  [release, local] = await Promise.all([
    introspect({
      PUBLIC_URL: 'https://fans.example/',
      APP_ID: 'example.fans',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
    }),
    introspect({ PUBLIC_URL: 'http://fans.test:4000' }),
  ]);
});

test('one origin decides the server, the associated domain, App Links and the tag filter', () => {
  // A meetup's link is matched whole, which leaves its calendar file and its card to the browser.
  const meetup = `/m/${newSlug().replace(/./g, '.')}`;
  const links = ['/u/', '/t/', meetup].map((path) => `https fans.example ${path}`);
  expect(release.config.extra.serverUrl).toBe('https://fans.example');
  expect(release.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:fans.example']);
  expect(linkFilters(release)).toEqual([
    { action: 'android.intent.action.VIEW', verified: true, links },
    { action: 'android.nfc.action.NDEF_DISCOVERED', verified: false, links },
  ]);
  expect(release.entitlements['com.apple.developer.nfc.readersession.formats']).toEqual(['TAG']);
});

test('plain HTTP is allowed only for an http origin', () => {
  expect(release.app.$['android:usesCleartextTraffic']).toBe('false');
  expect(release.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(local.app.$['android:usesCleartextTraffic']).toBe('true');
  expect(local.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  expect(local.entitlements['com.apple.developer.associated-domains']).toBeUndefined();
  expect(linkFilters(local)[0]).toMatchObject({
    verified: false,
    links: expect.arrayContaining(['http fans.test 4000 /t/']),
  });
});

/** Gradle adds the permissions of each library's own manifest to the app's. */
function librariesPermissions() {
  const { dependencies } = JSON.parse(fs.readFileSync(`${MOBILE}/package.json`, 'utf8'));
  return Object.keys(dependencies)
    .map((name) => path.join(MOBILE, '../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => [
      ...fs.readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

test('Android asks only for the permissions that the app uses', () => {
  const declared = release.manifest['uses-permission'];
  const blocked = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const asked = [...new Set([...declared.map(nameOf), ...librariesPermissions()])]
    .filter((name) => !blocked.includes(name))
    .map((name) => name.replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'NFC',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
  expect(release.manifest['uses-feature'].map(({ $ }) => $['android:required'])).toEqual(['false', 'false']);
});

test('iOS asks only for those too, each with a reason of our own', () => {
  // The development client adds the local network, and takes it out of release builds.
  const { NSLocalNetworkUsageDescription, ...plist } = release.infoPlist;
  const reasons = Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(reasons.map(([key]) => key.replace('UsageDescription', '')).sort()).toEqual([
    'NFCReader',
    'NSCalendars',
    'NSCalendarsFullAccess',
    'NSCamera',
    'NSLocationWhenInUse',
    'NSPhotoLibrary',
  ]);
  for (const [, reason] of reasons) expect(reason).toMatch(/^(?!Allow).+\.$/);
});

test('the app knows which platforms have a Maps key', () => {
  expect(release.config.extra.googleMaps).toEqual({ android: true, ios: true });
  expect([mapsKey(release), release.infoPlist.GMSApiKey]).toEqual(['android-key', 'ios-key']);
  expect(local.config.extra.googleMaps).toEqual({ android: false, ios: false });
  expect([mapsKey(local), local.infoPlist.GMSApiKey]).toEqual([undefined, undefined]);
});

test('names and colours agree with the rest of the product', () => {
  expect(release.config).toMatchObject({
    ios: { bundleIdentifier: 'example.fans' },
    android: { package: 'example.fans' },
  });
  expect(local.config).toMatchObject({
    name: APP_NAME,
    scheme: APP_SCHEME,
    android: { package: 'app.musicsocial', adaptiveIcon: { backgroundColor: palettes.dark.page } },
  });
  expect(local.config.plugins.find(([name]) => name === 'expo-splash-screen')[1]).toMatchObject({
    backgroundColor: palettes.light.page,
    dark: { backgroundColor: palettes.dark.page },
  });
});

test("Gradle is pointed at Notifee's own repository", () => {
  const [{ url }] = JSON.parse(release.gradle.find(({ key }) => key === 'android.extraMavenRepos').value);
  expect(fs.existsSync(path.resolve(MOBILE, 'android/app', url, 'app/notifee/core'))).toBe(true);
});
