import { assertValid } from '@/domain/field-schemas';
import type { Locale } from '@/domain/locale';
import {
  getDefaultSettings,
  preferencesSchema,
  type Preferences,
  type Settings,
} from '@/domain/settings';

import type { Database, WriteContext } from './database';
import { prepareOnce } from './prepared-query';
import { settings } from './schema/settings';

const SETTINGS_ROW_ID = 1;

const getSettingsQuery = prepareOnce((database) => database.select().from(settings));

export function getSettings(database: Database): Settings {
  const row = getSettingsQuery(database).get();
  if (!row) {
    throw new Error('The settings row is missing; expected insertDefaultSettings at launch.');
  }
  return row;
}

/** Does nothing if the settings row exists. */
export function insertDefaultSettings(database: Database, locale: Locale): void {
  const row = { id: SETTINGS_ROW_ID, ...getDefaultSettings(locale) };
  database.insert(settings).values(row).onConflictDoNothing().run();
}

export function updatePreferences({ database }: WriteContext, changes: Partial<Preferences>): void {
  assertValid(preferencesSchema.prefs({ presence: 'optional' }), changes);
  database.update(settings).set(changes).run();
}

export function acceptDisclaimer({ database, now }: WriteContext): void {
  database.update(settings).set({ disclaimerAcceptedAt: now.timestamp }).run();
}

export function setAppLock({ database }: WriteContext, appLockOn: boolean): void {
  database.update(settings).set({ appLockOn }).run();
}
