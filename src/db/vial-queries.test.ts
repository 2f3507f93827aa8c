import { sql } from 'drizzle-orm';

import { buildDose } from '../../test/build-dose';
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
  const { database, services, saveVial } = await createVialCycle();
  saveVial();
  const prepareSpy = jest.spyOn(services.database.client, 'prepareSync');
  runQuery(database, ...parameters);
  const queries = prepareSpy.mock.calls.map(([query]) => query);

  const steps = queries.flatMap((query) => database.all(sql.raw(`EXPLAIN QUERY PLAN ${query}`)));

  expect(steps.filter(({ detail }) => detail.startsWith('SCAN'))).toEqual([]);
});
