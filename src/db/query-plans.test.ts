import { buildNow } from '../../test/build-now';
import { createTestApp } from '../../test/create-test-app';
import { listQueryPlanSteps } from '../../test/list-query-plan-steps';
import { isRecipeFixed } from './blends';
import { listCycleComponents, listUnfinishedComponents } from './components';
import {
  countCycleDoses,
  countUpcomingDoses,
  findNextDoseTime,
  listBackdatedDoseIds,
  listDoseBuckets,
  listDoseTicks,
} from './cycle-doses';
import { findCycle, findEndingCycle } from './cycle-queries';
import {
  findNextPendingDose,
  getDosePosition,
  listDosesById,
  listDosesOnDate,
  listDosesPlannedOrTakenOn,
  listNextPendingDoses,
  listDoseStates,
  listUnloggedDoseIds,
} from './dose-queries';
import { deleteDoseRows, listComponentDoses } from './dose-rows';

const NOW = buildNow('2027-02-05T12:00');
const RANGE = { startDate: '2027-02-01', endDate: '2027-02-28' };

it.each([
  [listDoseStates, [RANGE]],
  [listDosesOnDate, [NOW.date]],
  [listDosesPlannedOrTakenOn, [NOW.date]],
  [listNextPendingDoses, [NOW.dateTime]],
  [listDosesById, [['dose-1']]],
  [listUnloggedDoseIds, [NOW.date]],
  [findNextPendingDose, [NOW.dateTime]],
  [getDosePosition, ['component-1', NOW.dateTime]],
  [listComponentDoses, ['component-1']],
  [deleteDoseRows, [['dose-1']]],
  [listCycleComponents, ['cycle-1']],
  [listUnfinishedComponents, [NOW.date]],
  [findCycle, ['cycle-1']],
  [findEndingCycle, [NOW.date]],
  [countCycleDoses, ['cycle-1', NOW]],
  [countUpcomingDoses, ['cycle-1', NOW]],
  [findNextDoseTime, ['cycle-1', NOW]],
  [listDoseTicks, ['cycle-1', RANGE]],
  [listDoseBuckets, [{ cycleId: 'cycle-1', startDate: NOW.date, daysPerBucket: 7, now: NOW }]],
  [listBackdatedDoseIds, ['cycle-1', NOW.date]],
  [isRecipeFixed, ['blend-1']],
])('%p scans no table', async (runQuery, parameters) => {
  const app = await createTestApp();

  const steps = listQueryPlanSteps(app, () => runQuery(app.database, ...parameters));

  expect(steps.filter((step) => /^SCAN (?!json_each)/.test(step))).toEqual([]);
});
