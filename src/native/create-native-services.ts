import { randomUUID } from 'expo-crypto';

import { createIdGenerator } from '@/services/id-generator';
import type { Services } from '@/services/services';

import { createAppLifecycleAdapter } from './app-lifecycle-adapter';
import { createClockAdapter } from './clock-adapter';
import { createDatabaseAdapter } from './database-adapter';
import { createHapticsAdapter } from './haptics-adapter';
import { createLocaleAdapter } from './locale-adapter';
import { NativeDateTimeField } from './native-date-time-field';
import { createToastAdapter } from './toast-adapter';

export function createNativeServices(): Services {
  const appLifecycle = createAppLifecycleAdapter();
  return {
    database: createDatabaseAdapter(),
    clock: createClockAdapter(appLifecycle),
    appLifecycle,
    locale: createLocaleAdapter(),
    generateId: createIdGenerator(randomUUID),
    toast: createToastAdapter(),
    haptics: createHapticsAdapter(),
    DateTimeField: NativeDateTimeField,
  };
}
