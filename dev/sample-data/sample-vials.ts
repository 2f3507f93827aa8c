import type { WriteContext } from '@/db/database';
import { listComponentDoses, updateDoseRows } from '@/db/dose-rows';
import { saveVial, type VialInput } from '@/db/vial-writes';
import { combineDateAndTime } from '@/domain/dates';
import type { Site } from '@/domain/site';

import { moveClock } from './sample-cycles';

/** Defaults to 5 mg of BPC-157 in 2 mL, mixed on 2027-02-01, with a 0.3 mL syringe. */
export function buildVialInput(overrides: Partial<VialInput> = {}): VialInput {
  const { blendId = null, customName = null } = overrides;
  return {
    id: 'vial-1',
    catalogId: blendId === null && customName === null ? 'bpc-157' : null,
    blendId,
    customName,
    amount: blendId === null ? 5 : null,
    unit: blendId === null ? 'mg' : null,
    volumeMl: 2,
    syringeCapacity: 30,
    mixedDate: '2027-02-01',
    discardDate: null,
    ...overrides,
  };
}

/** Opens a vial at the start of the day on which it was mixed. */
export function writeVial(context: WriteContext, overrides: Partial<VialInput>): void {
  const vial = buildVialInput(overrides);
  saveVial(moveClock(context, combineDateAndTime(vial.mixedDate, '00:00')), vial);
}

/** Assigns `sites` in rotation to the doses of a component. Only the taken ones store theirs. */
export function writeSites(
  { database }: WriteContext,
  componentId: string,
  sites: readonly Site[],
): void {
  const takenDoses = listComponentDoses(database, componentId)
    .map((dose, index) => ({ ...dose, site: sites[index % sites.length] ?? null }))
    .filter(({ state }) => state === 'taken');
  updateDoseRows(database, takenDoses);
}
