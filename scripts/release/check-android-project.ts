import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

// docs/release.md gives the reason for each.
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

const EXPECTED_APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  'tools:replace': 'android:allowBackup',
};

const EXPECTED_DISABLED_FLAGS = [
  'expo.modules.updates.ENABLED',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_auto_init_enabled',
];

const EXPECTED_EXCLUDED_DOMAINS = [
  ...['root', 'file', 'database', 'sharedpref', 'external'],
  ...['device_root', 'device_file', 'device_database', 'device_sharedpref'],
];

/** Covers npm packages only; the manifests of Maven dependencies exist only in a Gradle build. */
function findLibraryManifestPaths(): string[] {
  const lockFile = JSON.parse(readFileSync('package-lock.json', 'utf8')) as { packages: object };
  return Object.keys(lockFile.packages)
    .map((packageDirectory) => path.join(packageDirectory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** Returns the sorted permissions that some manifest declares and no manifest removes. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const declaredNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const { manifest } of manifests) {
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const names = attributes['tools:node'] === 'remove' ? removedNames : declaredNames;
      names.add(attributes['android:name']);
    }
  }
  return [...declaredNames].filter((name) => !removedNames.has(name)).sort();
}

async function checkPermissions(sourceDirectory: string): Promise<void> {
  const manifestPaths = [
    path.join(sourceDirectory, 'release/AndroidManifest.xml'),
    path.join(sourceDirectory, 'main/AndroidManifest.xml'),
    ...findLibraryManifestPaths(),
  ];
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  assert.deepEqual(mergePermissions(manifests), EXPECTED_PERMISSIONS);
}

async function checkApplication(sourceDirectory: string): Promise<void> {
  const manifestPath = path.join(sourceDirectory, 'main/AndroidManifest.xml');
  const manifest = await readAndroidManifestAsync(manifestPath);

  for (const [name, expected] of Object.entries(EXPECTED_APPLICATION_ATTRIBUTES)) {
    const actual = getMainApplicationOrThrow(manifest).$[name];
    assert.equal(actual, expected, `Attribute ${name} is "${actual}"; expected "${expected}".`);
  }
  for (const name of EXPECTED_DISABLED_FLAGS) {
    const actual = getMainApplicationMetaDataValue(manifest, name);
    assert.equal(actual, 'false', `Metadata ${name} is "${actual}"; expected "false".`);
  }
}

async function checkDataExtractionRules(sourceDirectory: string): Promise<void> {
  const rulesPath = path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml');
  const rules = await XML.readXMLAsync({ path: rulesPath });
  const section = [
    { exclude: EXPECTED_EXCLUDED_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) },
  ];
  // The parser's objects have no prototype, which a strict comparison would report.
  assert.deepEqual(structuredClone(rules), {
    'data-extraction-rules': { 'cloud-backup': section, 'device-transfer': section },
  });
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const sourceDirectory = path.join(androidDirectory, 'app/src');
  await checkPermissions(sourceDirectory);
  await checkApplication(sourceDirectory);
  await checkDataExtractionRules(sourceDirectory);
}
