/** The native projects are generated from this file. The server's address decides every link setting. */
import type { ExpoConfig } from 'expo/config';

const server = new URL(process.env.PUBLIC_URL || 'http://localhost:4000');
const secure = server.protocol === 'https:';
const appId = process.env.APP_ID || 'app.musicsocial';
const mapsKeys = { android: process.env.GOOGLE_MAPS_ANDROID_KEY, ios: process.env.GOOGLE_MAPS_IOS_KEY };

// A dot is any one character. A prefix would also take a meetup's calendar file away from the browser.
const MEETUP_PATH = `/m/${'.'.repeat(22)}`;

const ourLinks = [{ pathPrefix: '/u/' }, { pathPrefix: '/t/' }, { pathPattern: MEETUP_PATH }].map((path) => ({
  scheme: secure ? 'https' : 'http',
  host: server.hostname,
  ...(server.port && { port: server.port }),
  ...path,
}));

const PAGE = { light: '#F0F4F8', dark: '#06080F' };

const REASONS = {
  camera: 'Scan the code of someone you meet.',
  nfc: "Tap someone's tag to connect, or write your own.",
  location: 'Find your city, the show you are at, and the spot for a meetup.',
  calendar: 'Add a meetup to your calendar, and update it when the plan changes.',
  photos: 'Choose your profile photo.',
};

const config: ExpoConfig = {
  name: 'Music Social',
  slug: 'music-social',
  scheme: 'musicsocial',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    // Both systems verify links over HTTPS only.
    associatedDomains: secure ? [`applinks:${server.host}`] : undefined,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: !secure,
        NSAllowsLocalNetworking: secure || undefined,
      },
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE.dark,
    },
    intentFilters: [
      { action: 'VIEW', autoVerify: secure, category: ['BROWSABLE', 'DEFAULT'], data: ourLinks },
    ],
    permissions: ['POST_NOTIFICATIONS'],
    // Libraries and Expo's template ask for these, for features that the app does not use.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'FOREGROUND_SERVICE',
      'ACCESS_NOTIFICATION_POLICY',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['./plugins/withTagLinks', ourLinks],
    // The App Store refuses the older NDEF entitlement; the TAG one covers the same tags.
    ['react-native-nfc-manager', { nfcPermission: REASONS.nfc, includeNdefEntitlement: false }],
    [
      'expo-camera',
      { cameraPermission: REASONS.camera, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      { photosPermission: REASONS.photos, cameraPermission: REASONS.camera, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: REASONS.calendar,
        remindersPermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: PAGE.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: PAGE.dark },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: !secure,
          // Notifee ships its Android core inside its npm package. The path starts at android/app.
          extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
  ],
  // A base URL would also move a phone build's assets, so only the web build sets one.
  experiments: { baseUrl: process.env.WEB_BASE_URL, reactCompiler: true },
  extra: {
    serverUrl: server.origin,
    googleMaps: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) },
  },
};

export default config;
