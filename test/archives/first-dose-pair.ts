import { editDose, type DoseOutcome } from '@/db/dose-edits';

import type { TestCycle } from '../create-test-cycle';
import { createPhonePair } from './create-phone-pair';

export const DATE = '2027-02-01';
export const FIRST_DOSE = '2027-02-01T08:00';
const EXPORTED_AT = '2027-02-01T12:00';
export const AFTER_EXPORT = '2027-02-01T13:00';
export const SKIPPED = { state: 'skipped' } as const;
export const TAKEN = { state: 'taken', takenAt: FIRST_DOSE, amount: 250, unit: 'mcg' } as const;

/** The local clock reads a time between the first dose and the export. */
export async function createPair() {
  const pair = await createPhonePair();
  pair.local.clock.setDateTime('2027-02-01T09:00');
  pair.other.clock.setDateTime(EXPORTED_AT);
  return pair;
}

export function editFirstDose(phone: TestCycle, outcome: DoseOutcome, note: string | null = null) {
  phone.commitWrite(editDose, { doseId: phone.getDoseAt(FIRST_DOSE).id, outcome, note });
}
