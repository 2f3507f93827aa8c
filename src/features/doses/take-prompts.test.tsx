import { screen } from '@testing-library/react-native';

import { saveCycle } from '@/db/cycle-writes';
import { editDose } from '@/db/dose-edits';
import { listComponentDoses } from '@/db/dose-rows';
import { markDosesTaken } from '@/db/dose-writes';

import { buildCyclePlan } from '../../../dev/sample-data/plan-builders';
import type { TestApp } from '../../../test/create-test-app';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { doublePressButton, fillField, moveClock, pressButton } from '../../../test/screen-actions';

const NIGHTLY = { timesOfDay: ['22:00'] };
const TAKE_TONIGHT = 'Mark taken: BPC-157, 10:00 PM';
const TAKE_LAST_NIGHT = `${TAKE_TONIGHT}, Planned for yesterday`;

function listTakenDoses({ database }: TestApp, componentId = 'cycle-1-0') {
  return listComponentDoses(database, componentId).filter(({ state }) => state === 'taken');
}

function startAfterMidnight(components = [NIGHTLY], path?: string) {
  return startApp({ now: '2027-02-02T00:30', cycles: [{ components }], path });
}

describe("last night's pending dose on the Calendar", () => {
  it('is listed under its date', async () => {
    await startAfterMidnight();

    expect(screen.getByRole('heading', { name: 'Yesterday, Mon, Feb 1' })).toBeOnTheScreen();
  });

  it('is taken with one tap', async () => {
    const app = await startAfterMidnight();

    await pressButton(TAKE_LAST_NIGHT);

    expect(listTakenDoses(app)).toMatchObject([{ scheduledAt: '2027-02-01T22:00' }]);
  });

  it('stays the first row once it is taken', async () => {
    await startAfterMidnight();

    await pressButton(TAKE_LAST_NIGHT);

    expect(screen.getAllByRole('button', { name: /^BPC-157/ })[0]).toHaveTextContent(/Taken today/);
  });

  it.each([
    ['09:59', 1],
    ['10:00', 0],
  ])('has, at %s, %i rows', async (time, expectedRowCount) => {
    const app = await startAfterMidnight();

    await moveClock(app, `2027-02-02T${time}`);

    expect(screen.queryAllByLabelText(TAKE_LAST_NIGHT)).toHaveLength(expectedRowCount);
  });
});

describe("taking tonight's dose while last night's is pending", () => {
  it.each([
    ['/', /^Yesterday, 10:00 PM/, '2027-02-01T22:00'],
    ['/', /^Today, 10:00 PM/, '2027-02-02T22:00'],
    ['/day/2027-02-02', /^Yesterday, 10:00 PM/, '2027-02-01T22:00'],
  ])('at %s records, after the choice %s, the dose of %s', async (path, choice, scheduledAt) => {
    const app = await startAfterMidnight([NIGHTLY], path);

    await pressButton(TAKE_TONIGHT);
    await pressButton(choice);

    expect(listTakenDoses(app)).toMatchObject([
      { scheduledAt, actualAt: '2027-02-02T00:30:00-05:00' },
    ]);
  });

  it('writes once after a double tap on a choice', async () => {
    const app = await startAfterMidnight();
    await pressButton(TAKE_TONIGHT);

    await doublePressButton(/^Yesterday, 10:00 PM/);

    expect(app.services.toast.messages).toEqual(['Dose marked taken']);
  });

  it('offers the same choice for Take all', async () => {
    const app = await startAfterMidnight([NIGHTLY, { ...NIGHTLY, catalogId: 'kpv' }]);

    await pressButton('Take all at 10:00 PM');
    await pressButton(/^Yesterday, 10:00 PM/);

    expect([...listTakenDoses(app), ...listTakenDoses(app, 'cycle-1-1')]).toMatchObject([
      { scheduledAt: '2027-02-01T22:00' },
      { scheduledAt: '2027-02-01T22:00' },
    ]);
  });

  it('offers both doses of an item that two components plan for one time', async () => {
    const app = await startAfterMidnight([NIGHTLY, { ...NIGHTLY, amount: 500 }]);

    await pressButton('Take all at 10:00 PM');
    await pressButton(/^Yesterday, 10:00 PM/);

    expect([...listTakenDoses(app), ...listTakenDoses(app, 'cycle-1-1')]).toMatchObject([
      { scheduledAt: '2027-02-01T22:00', amountTaken: 250 },
      { scheduledAt: '2027-02-01T22:00', amountTaken: 500 },
    ]);
  });

  it("records the chosen dose's own amount if none was typed in Dose Edit", async () => {
    const amountSteps = [{ startDayIndex: 1, amount: 500 }];
    const app = await startAfterMidnight([{ ...NIGHTLY, amountSteps }], '/day/2027-02-02');
    await pressButton(/^BPC-157/);
    await pressButton('Other amount, time or note');

    await pressButton('Mark taken');
    await pressButton(/^Yesterday, 10:00 PM/);

    expect(listTakenDoses(app)).toMatchObject([{ amountTaken: 250 }]);
  });

  it('gives the chosen dose the values typed in Dose Edit', async () => {
    const app = await startAfterMidnight([NIGHTLY], '/day/2027-02-02');
    await pressButton(/^BPC-157/);
    await pressButton('Other amount, time or note');
    await fillField('Amount taken', '300');

    await pressButton('Mark taken');
    await pressButton(/^Yesterday, 10:00 PM/);

    expect(listTakenDoses(app)).toMatchObject([
      { scheduledAt: '2027-02-01T22:00', amountTaken: 300 },
    ]);
  });

  it("keeps the chosen dose's note after Dose Edit", async () => {
    const app = await startAfterMidnight([NIGHTLY], '/day/2027-02-02');
    const [{ id: doseId }] = listComponentDoses(app.database, 'cycle-1-0');
    app.commitWrite(editDose, { doseId, outcome: { state: 'pending' }, note: 'Home late' });
    await pressButton(/^BPC-157/);
    await pressButton('Other amount, time or note');

    await pressButton('Mark taken');
    await pressButton(/^Yesterday, 10:00 PM/);

    expect(listTakenDoses(app)).toMatchObject([{ note: 'Home late' }]);
  });

  it("opens the chosen dose's own form if its unit differs", async () => {
    const cycles = [{ components: [NIGHTLY] }];
    const app = await createOnboardedApp({ now: '2027-02-02T00:30', cycles });
    const plan = buildCyclePlan({ components: [{ ...NIGHTLY, amount: 0.5, unit: 'mg' }] });
    app.commitWrite(saveCycle, { plan });
    await renderApp(app, '/day/2027-02-02');
    await pressButton(/^BPC-157/);
    await pressButton('Other amount, time or note');

    await pressButton('Mark taken');
    await pressButton(/^Yesterday, 10:00 PM/);

    expect(screen.getByLabelText('Amount taken')).toHaveDisplayValue('250');
  });
});

describe('taking the evening dose after the morning dose', () => {
  async function takeBothDoses(secondTime: string) {
    const components = [{ timesOfDay: ['08:00', '20:00'] }];
    const app = await startApp({ now: '2027-02-01T08:05', cycles: [{ components }] });
    await pressButton('Mark taken: BPC-157, 8:00 AM');
    await moveClock(app, `2027-02-01T${secondTime}`);
    await pressButton('Mark taken: BPC-157, 8:00 PM');
    return app;
  }

  it('asks first if the morning dose was just taken', async () => {
    await takeBothDoses('08:06');

    expect(screen.getByText(/BPC-157 was last taken today, 8:05 AM/)).toBeOnTheScreen();
  });

  it('records it once confirmed', async () => {
    const app = await takeBothDoses('08:06');

    await pressButton('Mark taken now');

    expect(listTakenDoses(app)).toHaveLength(2);
  });

  it('needs one tap when it is due', async () => {
    const app = await takeBothDoses('20:00');

    expect(listTakenDoses(app)).toHaveLength(2);
  });
});

it("takes today's only dose early with one tap", async () => {
  const app = await startApp({ now: '2027-02-01T22:00', cycles: [{ components: [NIGHTLY] }] });
  await pressButton(TAKE_TONIGHT);
  await moveClock(app, '2027-02-02T07:00');

  await pressButton(TAKE_TONIGHT);

  expect(listTakenDoses(app)).toHaveLength(2);
});

it("asks before tonight's dose if tomorrow's was just taken", async () => {
  const cycles = [{ components: [NIGHTLY] }];
  const app = await createOnboardedApp({ now: '2027-02-01T09:00', cycles });
  const [, tomorrowDose] = listComponentDoses(app.database, 'cycle-1-0');
  app.commitWrite(markDosesTaken, { doseIds: [tomorrowDose.id], takenAt: 'now' });
  await renderApp(app);

  await pressButton(TAKE_TONIGHT);

  expect(screen.getByText(/BPC-157 was last taken today, 9:00 AM/)).toBeOnTheScreen();
});
