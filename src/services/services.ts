import type { ComponentType } from 'react';

import type { AppLifecycleService } from './app-lifecycle-service';
import type { ClockService } from './clock-service';
import type { DatabaseService } from './database-service';
import type { DateTimeFieldProps } from './date-time-field-props';
import type { HapticsService } from './haptics-service';
import type { LocaleService } from './locale-service';
import type { ToastService } from './toast-service';

/** Everything that differs off the phone. An entry point builds it and passes it to `App`. */
export interface Services {
  database: DatabaseService;
  clock: ClockService;
  appLifecycle: AppLifecycleService;
  locale: LocaleService;
  generateId: () => string;
  toast: ToastService;
  haptics: HapticsService;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}
