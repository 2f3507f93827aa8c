import { DAYS_PER_WEEK } from '@/domain/dates';
import type { Locale } from '@/domain/locale';

import type { FakeServices } from '../stand-ins/create-fake-services';
import { DEFAULT_FREE_BYTE_COUNT } from '../stand-ins/fake-file-system-service';
import type { PreviewOptions } from './preview-options';

function buildLocale(languageTag: string): Locale {
  const intlLocale = new Intl.Locale(languageTag).maximize();
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' });
  return {
    languageTag,
    decimalSeparator: new Intl.NumberFormat(languageTag).format(0.5).charAt(1),
    uses24HourClock: timeFormat.resolvedOptions().hour12 === false,
    // Intl numbers Sunday 7; the app numbers it 0.
    firstWeekday: intlLocale.getWeekInfo().firstDay % DAYS_PER_WEEK,
    usesMetricSystem: intlLocale.region !== 'US',
  };
}

export function applyClockAndLocale(services: FakeServices, options: PreviewOptions): void {
  const { now, zone, locale } = options;
  services.locale.setLocale(locale === '' ? {} : buildLocale(locale));

  const timeZone = zone === '' ? new Intl.DateTimeFormat().resolvedOptions().timeZone : zone;
  if (now === '') {
    services.clock.setInstant(Date.now(), timeZone);
  } else {
    services.clock.setDateTime(now, timeZone);
  }
}

/** Applies only the given options, so that a permission granted in the app stays granted. */
export function applyDeviceOptions(services: FakeServices, options: Partial<PreviewOptions>): void {
  if (options.notifications !== undefined) {
    services.notifications.permission = options.notifications;
  }
  if (options.alarms !== undefined) {
    services.notifications.allowsExactAlarms = options.alarms === 'exact';
  }
  if (options.camera !== undefined) {
    services.imagePicker.permissions.camera = options.camera;
  }
  if (options.library !== undefined) {
    services.imagePicker.permissions.library = options.library;
  }
  if (options.store !== undefined) {
    services.billing.setResponse(options.store);
  }
  if (options.account === 'empty') {
    services.billing.purchases = [];
  } else if (options.account !== undefined) {
    services.billing.setPurchaseState(options.account);
  }
  if (options.passcode !== undefined) {
    services.deviceAuth.isPasscodeSet = options.passcode !== 'none';
    services.deviceAuth.acceptsUser = options.passcode === 'accepted';
  }
  if (options.keychain !== undefined) {
    services.secureStorage.isReadable = options.keychain === 'readable';
  }
  if (options.disk !== undefined) {
    services.fileSystem.freeByteCount = options.disk === 'full' ? 0 : DEFAULT_FREE_BYTE_COUNT;
  }
  if (options.database !== undefined) {
    services.database.isAvailable = options.database === 'available';
  }
}
