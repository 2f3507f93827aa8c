import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

/** Permissions that the template or a library's manifest declares, and that the app never uses. */
const UNUSED_PERMISSIONS = [
  // The system photo picker needs no permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // React Native's debug overlay. The debug manifest declares it again.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Firebase Cloud Messaging and the Play install referrer, which expo-notifications links.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, which expo-notifications links for launcher badges.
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
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const FIREBASE_FLAGS = [
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_auto_init_enabled',
];

const BACKUP_EXCLUSIONS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
].map((domain) => ({ $: { domain, path: '.' } }));

/** XML documents by their path under android/app/src/. */
const ANDROID_XML_FILES: Record<string, XML.XMLObject> = {
  // From Android 12, allowBackup="false" no longer prevents a device-to-device transfer.
  'main/res/xml/data_extraction_rules.xml': {
    'data-extraction-rules': {
      'cloud-backup': { exclude: BACKUP_EXCLUSIONS },
      'device-transfer': { exclude: BACKUP_EXCLUSIONS },
    },
  },
  // Debug builds keep INTERNET to load the bundle from Metro.
  'release/AndroidManifest.xml': {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': {
        $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
      },
    },
  },
};

function withoutUnusedPermissions(config: ExpoConfig): ExpoConfig {
  return AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);
}

// expo-image-picker requires this permission for the camera only up to Android 9 (API level 28).
function withLimitedStoragePermission(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(attributes, { 'android:maxSdkVersion': '28' });
      }
    }
    return modConfig;
  });
}

function withoutAndroidBackup(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    // A dependency of react-native-compressor sets allowBackup="true", which would fail the merge.
    application.$['tools:replace'] = 'android:allowBackup';
    return modConfig;
  });
}

function withoutFirebaseAutoInit(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });
}

function withAndroidXmlFiles(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const [filePath, xml] of Object.entries(ANDROID_XML_FILES)) {
        await XML.writeXMLAsync({ path: path.join(sourceDirectory, filePath), xml });
      }
      return modConfig;
    },
  ]);
}

// expo-notifications always adds the entitlement, although local notifications do not need it.
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

export default function withPrivacy(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [
    withoutUnusedPermissions,
    withLimitedStoragePermission,
    withoutAndroidBackup,
    withoutFirebaseAutoInit,
    withAndroidXmlFiles,
    withoutPushEntitlement,
  ]);
}
