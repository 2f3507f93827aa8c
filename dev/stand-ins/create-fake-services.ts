import type { Database as SqlJsDatabase } from 'sql.js';

import { addResumeListener } from '@/services/app-lifecycle-service';
import { createIdGenerator } from '@/services/id-generator';
import type { Services } from '@/services/services';

import { FailureInjector } from './failure-injector';
import { FakeAppLifecycleService } from './fake-app-lifecycle-service';
import { FakeArchiverService } from './fake-archiver-service';
import { FakeBillingService } from './fake-billing-service';
import { FakeClockService } from './fake-clock-service';
import { FakeDatabaseService } from './fake-database-service';
import { FakeDeviceAuthService } from './fake-device-auth-service';
import { FakeDocumentPickerService } from './fake-document-picker-service';
import { FakeFileSystemService } from './fake-file-system-service';
import { FakeImageCompressorService } from './fake-image-compressor-service';
import { FakeImagePickerService } from './fake-image-picker-service';
import { FakeLocaleService } from './fake-locale-service';
import { FakeNotificationService } from './fake-notification-service';
import { FakePrinterService } from './fake-printer-service';
import { FakeScreenPrivacyService } from './fake-screen-privacy-service';
import { FakeSecureStorageService } from './fake-secure-storage-service';
import { FakeShareSheetService } from './fake-share-sheet-service';
import { FakeSystemSettingsService } from './fake-system-settings-service';
import { FakeToastService } from './fake-toast-service';
import type { FileStore } from './file-store';

export interface FakeServices extends Omit<Services, 'DateTimeField'> {
  failures: FailureInjector;
  database: FakeDatabaseService;
  clock: FakeClockService;
  appLifecycle: FakeAppLifecycleService;
  locale: FakeLocaleService;
  billing: FakeBillingService;
  notifications: FakeNotificationService;
  secureStorage: FakeSecureStorageService;
  fileSystem: FakeFileSystemService;
  imagePicker: FakeImagePickerService;
  imageCompressor: FakeImageCompressorService;
  archiver: FakeArchiverService;
  documentPicker: FakeDocumentPickerService;
  shareSheet: FakeShareSheetService;
  printer: FakePrinterService;
  deviceAuth: FakeDeviceAuthService;
  screenPrivacy: FakeScreenPrivacyService;
  systemSettings: FakeSystemSettingsService;
  toast: FakeToastService;
}

export interface DeviceStorage {
  sqlJsDatabase: SqlJsDatabase;
  files: FileStore;
  keychainEntries: FileStore;
}

/** Builds the stand-ins that the preview and the tests share. None needs React or a DOM. */
export function createFakeServices(storage: DeviceStorage): FakeServices {
  const { sqlJsDatabase, files, keychainEntries } = storage;
  const failures = new FailureInjector();
  const clock = new FakeClockService();
  const fileSystem = new FakeFileSystemService(files, clock, failures);
  const appLifecycle = new FakeAppLifecycleService();
  addResumeListener(appLifecycle, () => clock.notifyListeners());

  return {
    failures,
    database: new FakeDatabaseService(sqlJsDatabase, failures),
    clock,
    appLifecycle,
    locale: new FakeLocaleService(),
    generateId: createIdGenerator(() => crypto.randomUUID()),
    billing: new FakeBillingService(),
    notifications: new FakeNotificationService(clock),
    secureStorage: new FakeSecureStorageService(keychainEntries),
    fileSystem,
    imagePicker: new FakeImagePickerService(fileSystem),
    imageCompressor: new FakeImageCompressorService(fileSystem),
    archiver: new FakeArchiverService(fileSystem),
    documentPicker: new FakeDocumentPickerService(fileSystem),
    shareSheet: new FakeShareSheetService(fileSystem),
    printer: new FakePrinterService(fileSystem),
    deviceAuth: new FakeDeviceAuthService(),
    screenPrivacy: new FakeScreenPrivacyService(),
    systemSettings: new FakeSystemSettingsService(),
    toast: new FakeToastService(),
    haptics: { playSuccess: () => undefined, playSelection: () => undefined },
  };
}
