import { listDosesById } from '@/db/dose-queries';
import { addSearchMargin } from '@/db/dose-rows';
import { getDosesByItemKey } from '@/db/recent-item-doses';
import type { LocalDateTime } from '@/domain/dates';
import { getDoseDate, isEarly, type DoseDetail } from '@/domain/dose';
import { getTakePrompt } from '@/domain/dose-actions';
import { findCloserDose, findJustTakenAt } from '@/domain/item-doses';
import { convertToInstant, createNow } from '@/domain/time';
import { useServices } from '@/services/services-context';
import { useConfirmation } from '@/state/confirmation';
import { useDatabase } from '@/state/database-context';
import { useFormatter } from '@/state/formatter-context';
import { useOpenWithRequest } from '@/state/screen-request';

import { doseChoiceRequestAtom } from './dose-choice-sheet';
import { preventTimeBreak } from './dose-text';
import { formatTakenAt } from './dose-warnings';

interface EarlyDoseCheck {
  /** The doses to mark taken, which share one `scheduledAt`. */
  doses: DoseDetail[];
  /** Defaults to now. */
  takenAt?: LocalDateTime;
  /** Receives `doses`, or the earlier doses that the user chose instead. */
  onConfirm: (confirmedDoses: DoseDetail[]) => void;
}

/**
 * Returns a function that asks before doses are marked taken early: if an earlier dose of an item
 * is closer, if an item was just taken, or if they are on a later day. Otherwise it calls
 * `onConfirm` at once.
 */
export function useEarlyDoseCheck(): (check: EarlyDoseCheck) => void {
  const database = useDatabase();
  const { clock } = useServices();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const requestChoice = useOpenWithRequest(doseChoiceRequestAtom, '/choose-dose');

  return ({ doses, takenAt, onConfirm }) => {
    const now = clock.getNow();
    const takenTime =
      takenAt === undefined
        ? now
        : createNow(convertToInstant(takenAt, now.timeZone), now.timeZone);
    const [firstDose] = doses;
    if (!firstDose) {
      return;
    }
    const isOnLaterDay = getTakePrompt(firstDose, takenTime) === 'confirmEarly';
    if (!isOnLaterDay && !isEarly(firstDose, takenTime)) {
      onConfirm(doses);
      return;
    }

    const range = addSearchMargin({ startDate: takenTime.date, endDate: getDoseDate(firstDose) });
    const dosesByItemKey = getDosesByItemKey(database, range);
    const closerDoseIds: string[] = [];
    const warnings = new Set<string>();
    for (const dose of doses) {
      const itemDoses = dosesByItemKey.get(dose.itemKey) ?? [];
      const closerDose = findCloserDose(dose, itemDoses, takenTime);
      if (closerDose) {
        closerDoseIds.push(closerDose.id);
      }
      const justTakenAt = findJustTakenAt(itemDoses, takenTime);
      if (justTakenAt !== undefined) {
        const takenText = preventTimeBreak(formatTakenAt(justTakenAt, formatter, now));
        warnings.add(`${dose.itemName} was last taken ${takenText}.`);
      }
    }

    if (closerDoseIds.length > 0) {
      requestChoice({
        doses: listDosesById(database, [...closerDoseIds, ...doses.map(({ id }) => id)]),
        warnings: [...warnings],
        onSelect: onConfirm,
      });
    } else if (isOnLaterDay || warnings.size > 0) {
      const subject = doses.length === 1 ? 'This dose is' : 'These doses are';
      const plannedText = formatter.formatInlineDateTime(firstDose.scheduledAt, now.date);
      const planSentence = `${subject} planned for ${preventTimeBreak(plannedText)}.`;
      requestConfirmation({
        title: 'Taken early?',
        message: [...warnings, planSentence].join(' '),
        confirmTitle: takenAt === undefined ? 'Mark taken now' : 'Mark taken early',
        onConfirm: () => onConfirm(doses),
      });
    } else {
      onConfirm(doses);
    }
  };
}
