import type { ComponentType } from 'react';

import type { AppLifecycleService } from './app-lifecycle-service';
import type { ArchiverService } from './archiver-service';
import type { BillingService } from './billing-service';
import type { ClockService } from './clock-service';
import type { DatabaseService } from './database-service';
import type { DateTimeFieldProps } from './date-time-field-props';
import type { DeviceAuthService } from './device-auth-service';
import type { DocumentPickerService } from './document-picker-service';
import type { FileSystemService } from './file-system-service';
import type { HapticsService } from './haptics-service';
import type { ImageCompressorService } from './image-compressor-service';
import type { ImagePickerService } from './image-picker-service';
import type { LocaleService } from './locale-service';
import type { NotificationService } from './notification-service';
import type { PrinterService } from './printer-service';
import type { ScreenPrivacyService } from './screen-privacy-service';
import type { SecureStorageService } from './secure-storage-service';
import type { ShareSheetService } from './share-sheet-service';
import type { SystemSettingsService } from './system-settings-service';
import type { ToastService } from './toast-service';

/** Everything that differs off the phone. An entry point builds it and passes it to `App`. */
export interface Services {
  database: DatabaseService;
  clock: ClockService;
  appLifecycle: AppLifecycleService;
  locale: LocaleService;
  generateId: () => string;
  billing: BillingService;
  notifications: NotificationService;
  secureStorage: SecureStorageService;
  fileSystem: FileSystemService;
  imagePicker: ImagePickerService;
  imageCompressor: ImageCompressorService;
  archiver: ArchiverService;
  documentPicker: DocumentPickerService;
  shareSheet: ShareSheetService;
  printer: PrinterService;
  deviceAuth: DeviceAuthService;
  screenPrivacy: ScreenPrivacyService;
  systemSettings: SystemSettingsService;
  toast: ToastService;
  haptics: HapticsService;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}
