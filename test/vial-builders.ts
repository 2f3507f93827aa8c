import { getVial } from '@/db/vial-queries';
import { saveVial, type VialInput } from '@/db/vial-writes';
import type { Unit } from '@/domain/amount';
import { Formatter } from '@/domain/formatter';
import { listVialIngredients, type VialDetail } from '@/domain/vial';
import { getRemainingMl } from '@/domain/vial-supply';

import type { ComponentOverrides, CycleOverrides } from '../dev/sample-data/plan-builders';
import { buildVialInput } from '../dev/sample-data/sample-vials';
import { FakeLocaleService } from '../dev/stand-ins/fake-locale-service';
import { createTestCycle } from './create-test-cycle';

export const TEST_FORMATTER = new Formatter(new FakeLocaleService().getLocale());

/** Parses "250 mcg". */
export function parseQuantity(text: string) {
  const [amount, unit] = text.split(' ');
  return { amount: Number(amount), unit: unit as Unit };
}

/** Parses "5 mg + 10 IU" into ingredients named A, B and so on. */
export function parseIngredients(text: string) {
  return text.split(' + ').map((quantityText, index) => ({
    catalogId: null,
    customName: 'ABCD'.charAt(index),
    ...parseQuantity(quantityText),
  }));
}

/** Defaults to a full, open vial of 5 mg in 2 mL that was mixed and added on 2027-02-01 at 07:00. */
export function buildVial(overrides: Partial<VialDetail> = {}): VialDetail {
  const input = buildVialInput(overrides);
  return {
    itemName: 'BPC-157',
    createdAt: `${input.mixedDate}T07:00:00-05:00`,
    closedAt: null,
    ingredients: listVialIngredients(input),
    takenQuantities: [],
    ...input,
  };
}

/** Parses "5 mg in 2 mL" into a vial. */
export function parseVial(text: string, overrides: Partial<VialDetail> = {}) {
  const [contentText, volumeText] = text.split(' in ');
  const volumeMl = parseQuantity(volumeText).amount;
  return buildVial({ ingredients: parseIngredients(contentText), volumeMl, ...overrides });
}

/** Like `createTestCycle`, with functions that act on vials. */
export async function createVialCycle(
  component?: ComponentOverrides,
  cycleOverrides?: CycleOverrides,
) {
  const cycle = await createTestCycle(component, cycleOverrides);
  cycle.clock.setDateTime('2027-02-01T07:00');

  return {
    ...cycle,
    /** The vial is mixed today unless `overrides` says otherwise. */
    saveVial(overrides: Partial<VialInput> = {}) {
      const mixedDate = cycle.clock.getNow().date;
      cycle.commitWrite(saveVial, buildVialInput({ mixedDate, ...overrides }));
    },
    getVial: (vialId = 'vial-1') => getVial(cycle.database, vialId),
    getRemainingMl: (vialId = 'vial-1') => getRemainingMl(getVial(cycle.database, vialId)),
    /** Returns the `vialId` of each taken dose of the first component. */
    listVialIds: () =>
      cycle
        .listDoses()
        .filter(({ state }) => state === 'taken')
        .map(({ vialId }) => vialId),
  };
}
