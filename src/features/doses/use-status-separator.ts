import { getDatePart } from '@/domain/dates';
import { getDoseDate, isRecorded, type DoseDetail } from '@/domain/dose';
import { NO_BREAK_SPACE } from '@/ui/no-break-space';

import { useWideWindow } from './use-wide-window';

/** Returns the text before a dose's status: a newline where the status would wrap, or else a dot. */
export function useStatusSeparator(dose: DoseDetail): string {
  const isWideWindow = useWideWindow();
  const isTakenOnOtherDate =
    dose.actualAt !== null && getDatePart(dose.actualAt) !== getDoseDate(dose);
  const includesDate = isTakenOnOtherDate || dose.movedDose !== null;
  const needsOwnLine = includesDate || (isRecorded(dose) && !isWideWindow);
  return needsOwnLine ? '\n' : `${NO_BREAK_SPACE}· `;
}
