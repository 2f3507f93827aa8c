import { createTestCycle } from '../../test/create-test-cycle';

const TWICE_DAILY = { timesOfDay: ['08:00', '20:00'] };

describe('a change of times', () => {
  it('lets a taken dose consume the nearest new time', async () => {
    const cycle = await createTestCycle(TWICE_DAILY);
    cycle.takeDosesUntil('2027-02-05T09:00');

    cycle.editComponent({ timesOfDay: ['10:00', '22:00'] });

    expect(cycle.describeDay('2027-02-05')).toEqual(['08:00 taken', '22:00 pending']);
  });

  it('applies every new time to later days', async () => {
    const cycle = await createTestCycle(TWICE_DAILY);
    cycle.takeDosesUntil('2027-02-05T09:00');

    cycle.editComponent({ timesOfDay: ['10:00', '22:00'] });

    expect(cycle.describeDay('2027-02-06')).toEqual(['10:00 pending', '22:00 pending']);
  });

  it('lets a missed dose consume a new time', async () => {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-05T12:00');

    cycle.editComponent({ timesOfDay: ['20:00'] });

    expect(cycle.describeDay('2027-02-05')).toEqual(['08:00 pending']);
  });

  it.each([
    ['the earlier time of a tie', ['06:00', '10:00'], ['08:00 skipped', '10:00 pending']],
    ['the later time if it is nearer', ['05:00', '10:00'], ['05:00 pending', '08:00 skipped']],
  ])('consumes %s', async (_description, timesOfDay, expectedDoses) => {
    const cycle = await createTestCycle();
    cycle.skipDose('2027-02-05T08:00');

    cycle.editComponent({ timesOfDay });

    expect(cycle.describeDay('2027-02-05')).toEqual(expectedDoses);
  });

  it('lets a rescheduled dose consume a time on its original date only', async () => {
    const cycle = await createTestCycle();
    cycle.rescheduleDose('2027-02-05T08:00', '2027-02-06T20:00');

    cycle.editComponent({ timesOfDay: ['10:00'] });

    expect(cycle.describeDay('2027-02-05')).toEqual(['08:00 rescheduled']);
    expect(cycle.describeDay('2027-02-06')).toEqual(['10:00 pending', '20:00 pending']);
  });

  it('does not let an extra dose consume a time', async () => {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-05T07:00');
    cycle.logExtraDose('2027-02-05T06:00');

    cycle.editComponent({ timesOfDay: ['10:00'] });

    expect(cycle.describeDay('2027-02-05')).toEqual(['06:00 taken', '10:00 pending']);
  });

  it('keeps the id of a dose whose time is unchanged', async () => {
    const cycle = await createTestCycle(TWICE_DAILY);
    const { id } = cycle.getDoseAt('2027-02-05T20:00');

    cycle.editComponent({ timesOfDay: ['20:00', '22:00'] });

    expect(cycle.getDoseAt('2027-02-05T20:00').id).toBe(id);
  });

  it("keeps today's old time if the new time has passed", async () => {
    const cycle = await createTestCycle({ timesOfDay: ['20:00'] });
    cycle.takeDosesUntil('2027-02-05T09:00');

    cycle.editComponent({ timesOfDay: ['08:00'] });

    expect(cycle.describeDay('2027-02-05')).toEqual(['20:00 pending']);
  });

  it("keeps no more of today's old times than the plan has times", async () => {
    const cycle = await createTestCycle({ timesOfDay: ['12:00', '20:00'], amount: 250 });
    cycle.takeDosesUntil('2027-02-05T09:00');

    cycle.editComponent({ timesOfDay: ['08:00'], amount: 500 });

    expect(cycle.describeDay('2027-02-05')).toEqual(['12:00 pending']);
  });

  it('adds no dose to today over repeated edits', async () => {
    const cycle = await createTestCycle(TWICE_DAILY);
    cycle.takeDosesUntil('2027-02-05T09:00');

    cycle.editComponent({ timesOfDay: ['10:00', '22:00'] });
    cycle.editComponent({ timesOfDay: ['21:00'] });
    cycle.editComponent(TWICE_DAILY);

    expect(cycle.describeDay('2027-02-05')).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('adds no dose to a date that repeats after westward travel', async () => {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-05T08:00', 'Asia/Tokyo');
    cycle.takeDose('2027-02-05T08:00');
    cycle.clock.setTimeZone('Pacific/Honolulu');

    cycle.editComponent({ timesOfDay: ['20:00'] });

    expect(cycle.describeDay('2027-02-04')).toEqual(['08:00 pending']);
    expect(cycle.describeDay('2027-02-05')).toEqual(['08:00 taken']);
  });

  it('moves a dose in the hour that DST skips until it is due', async () => {
    const cycle = await createTestCycle({ timesOfDay: ['02:30'] }, { startDate: '2027-03-14' });
    cycle.clock.setDateTime('2027-03-14T03:10');

    cycle.editComponent({ timesOfDay: ['08:00'] });

    expect(cycle.describeDay('2027-03-14')).toEqual(['08:00 pending']);
  });
});

describe('a new frequency that starts after today', () => {
  it('keeps the remaining dose of a day that has begun', async () => {
    const cycle = await createTestCycle(TWICE_DAILY);
    cycle.takeDosesUntil('2027-02-05T09:00');

    cycle.editComponent({ frequency: 'everyNDays', everyN: 2, anchorDate: '2027-02-07' });

    expect(cycle.describeDay('2027-02-05')).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('keeps no more doses today than the plan has times', async () => {
    const cycle = await createTestCycle(TWICE_DAILY);
    cycle.takeDosesUntil('2027-02-05T09:00');

    cycle.editComponent({
      frequency: 'everyNDays',
      everyN: 2,
      anchorDate: '2027-02-07',
      timesOfDay: ['08:00'],
      amount: 1000,
    });

    expect(cycle.describeDay('2027-02-05')).toEqual(['08:00 taken']);
  });
});

describe('a change of duration', () => {
  it('leaves a corrected past dose as it is', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-05T12:00');
    cycle.recordAmount('2027-02-03T08:00', 200);
    const correctedDose = cycle.getDoseAt('2027-02-03T08:00');

    cycle.editComponent({ durationDays: 14 });

    expect(cycle.getDoseAt('2027-02-03T08:00')).toEqual(correctedDose);
  });

  it('retains the past, recorded and moved doses after the new end', async () => {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-02T12:00');
    cycle.skipDose('2027-02-06T08:00');
    cycle.rescheduleDose('2027-02-08T08:00', '2027-02-12T08:00');

    cycle.editComponent({ durationDays: 1 });

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-02', '02-06', '02-08', '02-12']);
  });

  it('adds no past dose when a completed component is extended', async () => {
    const cycle = await createTestCycle({ durationDays: 2 });
    cycle.takeDosesUntil('2027-02-05T12:00');

    cycle.editComponent({ durationDays: 7 });

    expect(cycle.listDoseDates()).toEqual(['02-01', '02-02', '02-06', '02-07']);
  });
});

describe('a change of amount', () => {
  it('changes the pending doses and not the taken ones', async () => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-05T12:00');

    cycle.editComponent({ amount: 0.5, unit: 'mg' });

    expect(cycle.listDoses().map((dose) => `${dose.plannedAmount} ${dose.unit}`)).toEqual([
      ...Array(5).fill('250 mcg'),
      ...Array(5).fill('0.5 mg'),
    ]);
  });

  it("changes today's missed dose and not yesterday's", async () => {
    const cycle = await createTestCycle({ durationDays: 3 });
    cycle.clock.setDateTime('2027-02-02T12:00');

    cycle.editComponent({ amount: 300 });

    expect(cycle.listAmounts()).toEqual([250, 300, 300]);
  });

  it("gives a moved dose the amount of its original's date", async () => {
    const cycle = await createTestCycle();
    cycle.rescheduleDose('2027-02-02T08:00', '2027-02-06T20:00');

    cycle.editComponent({ amount: 300, amountSteps: [{ startDayIndex: 3, amount: 500 }] });

    expect(cycle.getDoseAt('2027-02-06T20:00').plannedAmount).toBe(300);
  });

  it('does not regenerate the schedule', async () => {
    const cycle = await createTestCycle({ timesOfDay: ['12:00'] });
    cycle.clock.setDateTime('2027-02-05T09:00');
    cycle.editComponent({ timesOfDay: ['08:00', '22:00'] });
    cycle.takeDosesUntil('2027-02-05T13:00');

    cycle.editComponent({ amount: 300 });

    expect(cycle.describeDay('2027-02-05')).toEqual(['12:00 taken']);
  });
});
