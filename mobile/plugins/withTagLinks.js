/** Up to Android 15, a tapped tag arrives as NDEF_DISCOVERED, an action that Expo's `intentFilters` cannot name. */
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TAPPED = 'android.nfc.action.NDEF_DISCOVERED';
// A phone with neither can still install the app and show its code.
const OPTIONAL_HARDWARE = ['android.hardware.nfc', 'android.hardware.camera'];

const element = (attributes) => ({
  $: Object.fromEntries(Object.entries(attributes).map(([name, value]) => [`android:${name}`, value])),
});

/** Prebuild may run again on its own output, so earlier copies are dropped. */
const without = (names, elements = [], nameOf = (item) => item.$['android:name']) =>
  elements.filter((item) => !names.includes(nameOf(item)));

module.exports = (config, links) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity['intent-filter'] = [
      ...without([TAPPED], activity['intent-filter'], ({ action }) => action?.[0].$['android:name']),
      {
        action: [element({ name: TAPPED })],
        category: [element({ name: 'android.intent.category.DEFAULT' })],
        data: links.map(element),
      },
    ];
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = [
      ...without(OPTIONAL_HARDWARE, manifest['uses-feature']),
      ...OPTIONAL_HARDWARE.map((name) => element({ name, required: 'false' })),
    ];
    return mod;
  });
