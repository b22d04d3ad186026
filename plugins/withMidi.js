const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const BLUETOOTH_USAGE_DESCRIPTION =
  'Tonetile uses Bluetooth to find and connect to your MIDI instruments and controllers.';

const UNTIL_ANDROID_11 = { 'android:maxSdkVersion': '30' };

/** Attributes by permission. USB MIDI needs none. Android 12 replaced the last three. */
const PERMISSIONS = {
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
  'android.permission.BLUETOOTH_CONNECT': {},
  'android.permission.BLUETOOTH': UNTIL_ANDROID_11,
  'android.permission.BLUETOOTH_ADMIN': UNTIL_ANDROID_11,
  'android.permission.ACCESS_FINE_LOCATION': UNTIL_ANDROID_11,
};

/** Google Play hides the app from devices without a feature that a permission implies. */
const OPTIONAL_FEATURES = [
  'android.software.midi',
  'android.hardware.usb.host',
  'android.hardware.bluetooth',
  'android.hardware.bluetooth_le',
  'android.hardware.location',
];

/** Replaces or adds one `tagName` element for each name in `attributesByName`. */
function setElements(manifest, tagName, attributesByName) {
  const otherElements = (manifest[tagName] ?? []).filter(
    (element) => !(element.$['android:name'] in attributesByName)
  );
  const elements = Object.entries(attributesByName).map(([name, attributes]) => ({
    $: { 'android:name': name, ...attributes },
  }));
  manifest[tagName] = [...otherElements, ...elements];
}

function withBluetoothUsageDescription(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSBluetoothAlwaysUsageDescription = BLUETOOTH_USAGE_DESCRIPTION;
    return modConfig;
  });
}

function withMidiManifest(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const features = OPTIONAL_FEATURES.map((name) => [name, { 'android:required': 'false' }]);
    setElements(manifest, 'uses-permission', PERMISSIONS);
    setElements(manifest, 'uses-feature', Object.fromEntries(features));
    return modConfig;
  });
}

/** Declares what modules/midi needs in Info.plist and AndroidManifest.xml. */
module.exports = (config) => withMidiManifest(withBluetoothUsageDescription(config));
