import type { TrialAccess } from '@/domain/entitlement';
import type { Formatter } from '@/domain/formatter';
import { createNow, type Now } from '@/domain/time';
import { preventTimeBreak } from '@/features/doses/dose-text';

/** Returns "tomorrow, 9:41 AM". */
export function formatTrialEnd(trial: TrialAccess, formatter: Formatter, now: Now): string {
  const { dateTime } = createNow(trial.endInstant, now.timeZone);
  return preventTimeBreak(formatter.formatInlineDateTime(dateTime, now.date));
}
