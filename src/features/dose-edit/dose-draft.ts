import { atom } from 'jotai';

import type { Unit } from '@/domain/amount';
import { joinNotes, type Dose } from '@/domain/dose';
import { useScreenRequest } from '@/state/screen-request';

import type { DoseFormValues } from './dose-form';

/** The values of an extra-dose form, to be used for the planned dose `doseId` instead. */
interface DoseDraft {
  doseId: string;
  values: DoseFormValues;
  /** The unit of `values.amount`. */
  unit: Unit;
}

export const doseDraftAtom = atom<DoseDraft | null>(null);

/** Returns the draft that the calling screen was opened with, if it is for `doseId`. */
export function useDoseDraft(doseId: string): DoseDraft | null {
  const draft = useScreenRequest(doseDraftAtom);
  return draft?.doseId === doseId ? draft : null;
}

/** Returns the initial form values for `dose`. A typed amount is never used under another unit. */
export function getDraftValues(
  { values, unit }: DoseDraft,
  dose: Dose,
  defaultAmount: string,
): DoseFormValues {
  const typedAmount = unit === dose.unit ? values.amount : '';
  return {
    ...values,
    amount: values.amount === '' ? defaultAmount : typedAmount,
    note: joinNotes(dose.note, values.note === '' ? null : values.note) ?? '',
  };
}
