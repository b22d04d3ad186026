/** Checks what can be checked of the iOS and Android projects without a platform SDK. */
const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');
const { AndroidConfig } = require('expo/config-plugins');
const { scheme } = require('../app.json').expo;
const jamFileType = require('../src/constants/jamFileType.json');
const {
  readAsyncFunctionNames,
  readJavaScriptInterface,
  readNativeInterface,
} = require('./native/bridgeInterfaces');
const { findSyntaxErrors } = require('./native/findSyntaxErrors');
const {
  getAutolinkedClassNames,
  prebuildProject,
  readAndroidManifest,
  readInfoPlist,
} = require('./native/prebuildProject');
const { readSourceFiles } = require('./native/sourceFiles');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const LOCAL_MODULES = [
  { name: 'midi', className: 'TonetileMidiModule' },
  { name: 'billing', className: 'TonetileBillingModule' },
];

const LANGUAGES = [
  { language: 'swift', suffix: '.swift' },
  { language: 'kotlin', suffix: '.kt' },
];

/** Keys that libraries need, for permissions that a release never requests. See docs/release.md. */
const LIBRARY_USAGE_DESCRIPTION_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
];

/** Play Billing's own manifest adds com.android.vending.BILLING when Gradle merges manifests. */
const EXPECTED_PERMISSIONS = {
  'android.permission.ACCESS_FINE_LOCATION': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_ADMIN': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_CONNECT': {},
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
  // A development build loads its JavaScript over the network.
  'android.permission.INTERNET': {},
  'android.permission.VIBRATE': {},
};

/** Returns the other attributes of XML `elements`, by their android:name. */
function getAttributesByName(elements) {
  return Object.fromEntries(
    elements.map(({ $: { 'android:name': name, ...attributes } }) => [name, attributes])
  );
}

for (const { name, className } of LOCAL_MODULES) {
  const moduleDirectory = path.join(ROOT_DIRECTORY, 'modules', name);
  const serviceDirectory = path.join(ROOT_DIRECTORY, 'src/services', name);

  describe(`modules/${name}`, () => {
    for (const { language, suffix } of LANGUAGES) {
      test(`its ${language} has no syntax error`, () => {
        const files = readSourceFiles(moduleDirectory, suffix);

        assert.deepEqual(
          files.flatMap((file) => findSyntaxErrors(language, file)),
          []
        );
      });

      test(`its ${language} defines the class that autolinking names`, () => {
        const [{ text }] = readSourceFiles(moduleDirectory, `${className}${suffix}`);

        assert.match(text, new RegExp(`class ${className} ?: Module`));
      });

      test(`its ${language} has the module, function and event names that JavaScript uses`, () => {
        assert.deepEqual(
          readNativeInterface(moduleDirectory, suffix),
          readJavaScriptInterface({ moduleDirectory, serviceDirectory })
        );
      });
    }

    test('the same functions are asynchronous on both platforms', () => {
      assert.deepEqual(
        readAsyncFunctionNames(moduleDirectory, '.swift'),
        readAsyncFunctionNames(moduleDirectory, '.kt')
      );
    });
  });
}

describe('the prebuilt projects', () => {
  let projectDirectory;
  let infoPlist;
  let androidManifest;

  before(async () => {
    projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tonetile-prebuild-'));
    prebuildProject(ROOT_DIRECTORY, projectDirectory);
    infoPlist = readInfoPlist(projectDirectory);
    androidManifest = await readAndroidManifest(projectDirectory);
  });

  after(() => fs.rmSync(projectDirectory, { recursive: true }));

  function getIntentFilterValues(attributeName) {
    return AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest)
      ['intent-filter'].flatMap((filter) => filter.data ?? [])
      .map((data) => data.$[attributeName]);
  }

  test('iOS links both local modules', () => {
    const classNames = getAutolinkedClassNames(projectDirectory, 'apple');

    for (const { className } of LOCAL_MODULES) {
      assert.ok(classNames.includes(className), `${className} is not in ${classNames}`);
    }
  });

  test('Android links both local modules', () => {
    const classNames = getAutolinkedClassNames(projectDirectory, 'android');

    for (const { name, className } of LOCAL_MODULES) {
      const qualifiedName = `app.tonetile.${name}.${className}`;
      assert.ok(classNames.includes(qualifiedName), `${qualifiedName} is not in ${classNames}`);
    }
  });

  test('iOS has a usage description for Bluetooth, the only permission that the app requests', () => {
    const keys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && !LIBRARY_USAGE_DESCRIPTION_KEYS.includes(key)
    );

    assert.deepEqual(keys, ['NSBluetoothAlwaysUsageDescription']);
  });

  test('iOS declares no background mode', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);
  });

  test('iOS registers the link scheme', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    assert.ok(schemes.includes(scheme), `${scheme} is not in ${schemes}`);
  });

  test('iOS declares and opens the jam file type', () => {
    const [declaration] = infoPlist.UTExportedTypeDeclarations;

    assert.equal(declaration.UTTypeIdentifier, jamFileType.uti);
    assert.deepEqual(declaration.UTTypeTagSpecification['public.filename-extension'], [
      jamFileType.extension,
    ]);
    assert.deepEqual(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes, [jamFileType.uti]);
  });

  test('Android asks for the permissions that the app uses, and no others', () => {
    const permissions = androidManifest.manifest['uses-permission'].filter(
      (element) => element.$['tools:node'] !== 'remove'
    );

    assert.deepEqual(getAttributesByName(permissions), EXPECTED_PERMISSIONS);
  });

  test('Android requires no MIDI or Bluetooth hardware', () => {
    const features = getAttributesByName(androidManifest.manifest['uses-feature']);

    for (const name of ['android.software.midi', 'android.hardware.bluetooth_le']) {
      assert.deepEqual(features[name], { 'android:required': 'false' });
    }
  });

  test('Android registers the link scheme', () => {
    const schemes = getIntentFilterValues('android:scheme');

    assert.ok(schemes.includes(scheme), `${scheme} is not in ${schemes}`);
  });

  test('Android opens the jam file type', () => {
    const mimeTypes = getIntentFilterValues('android:mimeType');

    assert.ok(mimeTypes.includes(jamFileType.mimeType), `mimeTypes are ${mimeTypes}`);
  });
});
