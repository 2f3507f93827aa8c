import { buildComponent } from '../../dev/sample-data/plan-builders';
import { createPhonePair, describeAllDoses } from '../../test/archives/create-phone-pair';
import { readTables } from './all-tables';
import { endCycle } from './cycle-writes';
import { listDosesOnDate } from './dose-queries';
import { markDosesTaken, rescheduleDose } from './dose-writes';

const FIRST_DOSE = '2027-02-01T08:00';

describe('a component that only the archive has', () => {
  const added = buildComponent({ id: 'added', sortIndex: 1, timesOfDay: ['20:00'] });

  it('joins the local cycle with its plan', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    other.editPlan({ components: [other.getComponent(), added] });

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toEqual(['08:00 pending', '20:00 pending']);
  });

  it('adds no planned dose if a local component of the same item has replaced it', async () => {
    const { local, mergeOther } = await createPhonePair();
    local.editPlan({ components: [added] });

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toEqual(['20:00 pending']);
  });

  it("puts its taken dose in place of the replacement's pending one", async () => {
    const { local, other, mergeOther } = await createPhonePair();
    local.editPlan({ components: [added] });
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toEqual(['08:00 taken']);
  });

  it("removes the replacement's moved dose if it has that dose as taken", async () => {
    const { local, other, mergeOther } = await createPhonePair({ durationDays: 1 });
    local.editPlan({ components: [{ ...added, durationDays: 1 }] });
    const [{ id: doseId }] = readTables(local.database).doses;
    local.commitWrite(rescheduleDose, { doseId, scheduledAt: '2027-02-01T22:00' });
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toEqual(['08:00 taken']);
  });

  it("keeps the replacement's evening dose if both phones took the morning one", async () => {
    const timesOfDay = ['08:00', '20:00'];
    const { local, other, mergeOther } = await createPhonePair({ durationDays: 1, timesOfDay });
    local.editPlan({ components: [{ ...added, durationDays: 1, timesOfDay }] });
    const [{ id: doseId }] = listDosesOnDate(local.database, '2027-02-01');
    local.commitWrite(markDosesTaken, { doseIds: [doseId], takenAt: 'now' });
    other.takeDose(FIRST_DOSE);

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toContain('20:00 pending');
  });

  it('adds no planned dose to a cycle that was ended locally', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    local.commitWrite(endCycle, local.cycleId);
    other.editPlan({ components: [other.getComponent(), added] });

    mergeOther();

    expect(describeAllDoses(local, '2027-02-01')).toEqual([]);
  });

  it('does not become the 21st component', async () => {
    const { local, other, mergeOther } = await createPhonePair();
    const localComponents = Array.from({ length: 19 }, (_, index) =>
      buildComponent({ id: `local-${index}`, customName: `Item ${index}`, durationDays: 1 }),
    );
    local.editPlan({ components: [local.getComponent(), ...localComponents] });
    other.editPlan({ components: [other.getComponent(), added] });

    mergeOther();

    expect(local.getPlan().components).toHaveLength(20);
  });
});
