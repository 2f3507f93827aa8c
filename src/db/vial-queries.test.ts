import { buildDose } from '../../test/build-dose';
import { listQueryPlanSteps } from '../../test/list-query-plan-steps';
import { createVialCycle } from '../../test/vial-builders';
import { countDaysSinceSiteUse } from './dose-sites';
import { listOtherDateDoses } from './other-date-doses';
import { assignOpenVials, listVialDoses } from './vial-doses';
import { listOpenVials } from './vial-queries';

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
