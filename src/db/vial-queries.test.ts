import { buildDose } from '../../test/build-dose';
import { listQueryPlanSteps } from '../../test/list-query-plan-steps';
import { createVialCycle } from '../../test/vial-builders';
import { countDaysSinceSiteUse } from './dose-sites';
import { listOtherDateDoses } from './other-date-doses';
import { assignOpenVials, listVialDoses } from './vial-doses';
import { listAssignableVials, listOpenVials } from './vial-queries';
import { closeVials } from './vial-writes';

it.each([
  [listOpenVials, []],
  [assignOpenVials, [[buildDose({ actualAt: '2027-02-01T08:00:00-05:00' })]]],
  [listVialDoses, ['vial-1']],
  [listOtherDateDoses, [[buildDose()]]],
  [countDaysSinceSiteUse, ['2027-02-01', 'dose-1']],
])('%p scans no table', async (runQuery, parameters) => {
  const app = await createVialCycle();
  app.saveVial();

  const steps = listQueryPlanSteps(app, () => runQuery(app.database, ...parameters));

  expect(steps.filter((step) => step.startsWith('SCAN'))).toEqual([]);
});

describe('listAssignableVials for a vial closed on 02-01', () => {
  const LATE_TIMESTAMP = '2027-04-03T08:00:00-04:00';

  it.each([
    ['taken 60 days later', { actualAt: '2027-04-02T08:00:00-04:00' }, ['vial-1']],
    ['taken 61 days later', { actualAt: LATE_TIMESTAMP }, []],
    [
      'that has the vial',
      { actualAt: LATE_TIMESTAMP, savedDose: { actualAt: LATE_TIMESTAMP, vialId: 'vial-1' } },
      ['vial-1'],
    ],
    [
      'moved from its period',
      {
        actualAt: LATE_TIMESTAMP,
        savedDose: { actualAt: '2027-02-01T08:00:00-05:00', vialId: null },
      },
      ['vial-1'],
    ],
  ])('and a dose %s', async (_description, assignment, expectedIds) => {
    const app = await createVialCycle();
    app.saveVial();
    const [vial] = listOpenVials(app.database);
    app.commitWrite(closeVials, [vial.id]);

    const vials = listAssignableVials(app.database, vial, assignment);

    expect(vials.map(({ id }) => id)).toEqual(expectedIds);
  });
});
