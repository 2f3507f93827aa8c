import type { Dose } from '@/domain/dose';
import { isJsonEqual } from '@/domain/equality';
import type { VialDetail } from '@/domain/vial';
import { wasMixedBy } from '@/domain/vial-assignment';
import { getRemainingMl } from '@/domain/vial-supply';

import { assertProperty, listSampleTransitions } from './assert-property';
import type { PlanCommand } from './plan-command';

const VIAL_TYPES: PlanCommand['type'][] = [
  'openVial',
  'correctVial',
  'assignUncountedDoses',
  'closeVial',
  'reopenVial',
  'deleteVial',
];
const REASSIGNING_TYPES: PlanCommand['type'][] = [
  'correctVial',
  'assignUncountedDoses',
  'deleteVial',
  'correctAmount',
  'correctTime',
  'undoDose',
];

/** Returns the doses of `before` whose `field` has another value in `after`. */
function listDosesWithChangedField(before: Dose[], after: Dose[], field: keyof Dose) {
  return before.filter((dose) =>
    after.some((other) => other.id === dose.id && other[field] !== dose[field]),
  );
}

/** Works in mcg from the dose rows, without the conversion under test. */
function calculateExpectedMl(vial: VialDetail, doses: Dose[]) {
  const vialDoses = doses.filter(({ vialId }) => vialId === vial.id);
  if (vial.unit === 'IU' && vialDoses.length > 0) {
    return null;
  }
  let takenMcg = 0;
  for (const { amountTaken, unit } of vialDoses) {
    takenMcg += unit === 'mg' ? amountTaken * 1000 : amountTaken;
  }
  return Math.max(0, vial.volumeMl * (1 - takenMcg / (vial.amount * 1000)));
}

describe('after any command', () => {
  it('an item has at most one open vial', async () => {
    await assertProperty(({ after }) =>
      after.vials.filter(({ closedAt }) => closedAt === null).slice(1),
    );
  });

  it('only a taken dose has a site or a vial', async () => {
    await assertProperty(({ after }) =>
      after.doses.filter(
        ({ state, site, vialId }) => state !== 'taken' && (site !== null || vialId !== null),
      ),
    );
  });

  it("a dose's vial is of its item, and was mixed by the time it was taken", async () => {
    await assertProperty(({ after: { doses, vials } }) =>
      doses
        .filter(({ vialId }) => vialId !== null)
        .filter(
          ({ vialId, actualAt }) =>
            !vials.some((vial) => vial.id === vialId && wasMixedBy(vial, actualAt)),
        ),
    );
  });

  it('an open vial holds its content less the doses of all components', async () => {
    await assertProperty(({ openVials, cycleDoses }) =>
      openVials.filter(
        (vial) =>
          getRemainingMl(vial)?.toFixed(9) !== calculateExpectedMl(vial, cycleDoses)?.toFixed(9),
      ),
    );
  });
});

it('gives a dose that is taken now the open vial', async () => {
  await assertProperty(
    ({ before, after, now }) => {
      const openVial = after.vials.find(
        (vial) => vial.closedAt === null && wasMixedBy(vial, now.timestamp),
      );
      const takenDoses = listDosesWithChangedField(after.doses, before.doses, 'state');
      return takenDoses.filter(({ vialId }) => vialId !== (openVial?.id ?? null));
    },
    ({ command }) => command.type === 'takeDose' && command.takenAt === 'now',
  );
});

it('changes nothing of a dose but its vial through a vial command', async () => {
  await assertProperty(
    ({ before, after }) => {
      const [dosesBefore, dosesAfter] = [before, after].map(({ doses }) =>
        doses.map((dose) => ({ ...dose, vialId: null })),
      );
      return isJsonEqual(dosesBefore, dosesAfter) ? [] : [{ dosesBefore, dosesAfter }];
    },
    ({ command }) => VIAL_TYPES.includes(command.type),
  );
});

it('moves a taken dose to another vial only through a correction', async () => {
  await assertProperty(
    ({ before, after }) =>
      listDosesWithChangedField(before.doses, after.doses, 'vialId').filter(
        ({ state }) => state === 'taken',
      ),
    ({ command }) => !REASSIGNING_TYPES.includes(command.type),
  );
});

it('changes a site only through the picker or Undo', async () => {
  await assertProperty(
    ({ before, after }) => listDosesWithChangedField(before.doses, after.doses, 'site'),
    ({ command }) => command.type !== 'setSite' && command.type !== 'undoDose',
  );
});

it('generates scenarios in which doses are counted in vials and released again', async () => {
  const transitions = await listSampleTransitions();

  const reassignments = transitions.filter(
    ({ before, after }) =>
      listDosesWithChangedField(before.doses, after.doses, 'vialId').length > 0,
  );

  expect(new Set(reassignments.map(({ command }) => command.type))).toEqual(
    new Set([...REASSIGNING_TYPES, 'takeDose']),
  );
});
