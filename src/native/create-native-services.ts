import { randomUUID } from 'expo-crypto';

import { createIdGenerator } from '@/services/id-generator';
import type { Services } from '@/services/services';

import { createAppLifecycleAdapter } from './app-lifecycle-adapter';
import { createArchiverAdapter } from './archiver-adapter';
import { createBillingAdapter } from './billing-adapter';
import { createClockAdapter } from './clock-adapter';
import { createDatabaseAdapter } from './database-adapter';
import { createDeviceAuthAdapter } from './device-auth-adapter';
import { createDocumentPickerAdapter } from './document-picker-adapter';
import { createFileSystemAdapter } from './file-system-adapter';
import { createHapticsAdapter } from './haptics-adapter';
import { createImageCompressorAdapter } from './image-compressor-adapter';
import { createImagePickerAdapter } from './image-picker-adapter';
import { createLocaleAdapter } from './locale-adapter';
import { NativeDateTimeField } from './native-date-time-field';
import { createNotificationAdapter } from './notification-adapter';
import { createPrinterAdapter } from './printer-adapter';
import { createScreenPrivacyAdapter } from './screen-privacy-adapter';
import { createSecureStorageAdapter } from './secure-storage-adapter';
import { createShareSheetAdapter } from './share-sheet-adapter';
import { createSystemSettingsAdapter } from './system-settings-adapter';
import { createToastAdapter } from './toast-adapter';

export function createNativeServices(): Services {
  const appLifecycle = createAppLifecycleAdapter();
  const fileSystem = createFileSystemAdapter();
  return {
    database: createDatabaseAdapter(),
    clock: createClockAdapter(appLifecycle),
    appLifecycle,
    locale: createLocaleAdapter(),
    generateId: createIdGenerator(randomUUID),
    billing: createBillingAdapter(),
    notifications: createNotificationAdapter(),
    secureStorage: createSecureStorageAdapter(),
    fileSystem,
    imagePicker: createImagePickerAdapter(),
    imageCompressor: createImageCompressorAdapter(),
    archiver: createArchiverAdapter(fileSystem),
    documentPicker: createDocumentPickerAdapter(),
    shareSheet: createShareSheetAdapter(),
    printer: createPrinterAdapter(),
    deviceAuth: createDeviceAuthAdapter(),
    screenPrivacy: createScreenPrivacyAdapter(),
    systemSettings: createSystemSettingsAdapter(),
    toast: createToastAdapter(),
    haptics: createHapticsAdapter(),
    DateTimeField: NativeDateTimeField,
  };
}
