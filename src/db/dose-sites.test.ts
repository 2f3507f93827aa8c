import { createTestCycle } from '../../test/create-test-cycle';
import { countDaysSinceSiteUse, setDoseSite } from './dose-sites';

const TODAY = '2027-02-05';

/** The doses of 02-01 and 02-04 are in the left thigh, and that of 02-02 in the right arm. */
async function createCycleWithSites() {
  const cycle = await createTestCycle();
  cycle.takeDosesUntil(`${TODAY}T09:00`);
  const doses = cycle.listDoses();
  cycle.commitWrite(setDoseSite, { doseId: doses[0].id, site: 'leftThigh' });
  cycle.commitWrite(setDoseSite, { doseId: doses[1].id, site: 'rightArm' });
  cycle.commitWrite(setDoseSite, { doseId: doses[3].id, site: 'leftThigh' });
  return cycle;
}

it('counts the days since the latest use of each site', async () => {
  const { database } = await createCycleWithSites();

  const dayCounts = countDaysSinceSiteUse(database, TODAY);

  expect(Object.fromEntries(dayCounts)).toEqual({ leftThigh: 1, rightArm: 3 });
});

it('does not count the dose that is being edited', async () => {
  const { database, getDoseAt } = await createCycleWithSites();

  const dayCounts = countDaysSinceSiteUse(database, TODAY, getDoseAt('2027-02-04T08:00').id);

  expect(dayCounts.get('leftThigh')).toBe(4);
});

it('clears the site on Undo', async () => {
  const cycle = await createCycleWithSites();

  cycle.undoDose('2027-02-04T08:00');

  expect(cycle.getDoseAt('2027-02-04T08:00').site).toBeNull();
});

it('keeps the site when the amount is corrected', async () => {
  const cycle = await createCycleWithSites();

  cycle.recordAmount('2027-02-04T08:00', 300);

  expect(cycle.getDoseAt('2027-02-04T08:00').site).toBe('leftThigh');
});

it('refuses a site for a dose that is not taken', async () => {
  const cycle = await createTestCycle();
  const input = { doseId: cycle.listDoses()[0].id, site: 'leftArm' };

  expect(() => cycle.commitWrite(setDoseSite, input)).toThrow('expected "taken"');
});
