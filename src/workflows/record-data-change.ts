import type { Write, WriteContext } from '@/db/database';
import { scheduleExportPrompt } from '@/db/export-dates';
import { acceptDisclaimer, setAppLock, updatePreferences } from '@/db/settings';

import { logError } from './log-error';

const SETTINGS_WRITES = new Set<Write<never, unknown>>([
  acceptDisclaimer,
  setAppLock,
  updatePreferences,
]);

/**
 * Follows the commit of `write`, and starts the delay of the export prompt. A failure is only
 * logged: `write` has succeeded, and the next one tries again.
 */
export function recordDataChange(context: WriteContext, write: Write<never, unknown>): void {
  if (SETTINGS_WRITES.has(write)) {
    return;
  }
  try {
    scheduleExportPrompt(context);
  } catch (error) {
    logError('Scheduling the export prompt failed.', error);
  }
}
