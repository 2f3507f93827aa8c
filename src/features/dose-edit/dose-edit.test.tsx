import { screen } from '@testing-library/react-native';

import { saveCycle } from '@/db/cycle-writes';
import { listDosesOnDate } from '@/db/dose-queries';
import { markDosesSkipped } from '@/db/dose-writes';

import { buildCyclePlan } from '../../../dev/sample-data/plan-builders';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import {
  doublePressButton,
  fillField,
  moveClock,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../test/screen-actions';

const OPTIONS = { now: '2027-02-08T08:05', cycles: [{}], path: '/day/2027-02-08' };

async function openRecordedDose(action: 'Mark taken' | 'Skip') {
  const app = await startApp(OPTIONS);
  await pressButton(`${action}: BPC-157, 8:00 AM`);
  await moveClock(app, '2027-02-08T11:40');
  await pressButton(/^BPC-157/);
  return app;
}

describe('Dose Edit for a pending dose', () => {
  const TAKE = 'Mark taken: BPC-157, 8:00 AM';

  async function openForm() {
    const app = await startApp(OPTIONS);
    await pressButton(/^BPC-157/);
    await pressButton('Other amount, time or note');
    return app;
  }

  it.each(['07:30', '08:05', '15:00'])('marks the dose taken with one tap at %s', async (time) => {
    const { database } = await startApp({ ...OPTIONS, now: `2027-02-08T${time}` });
    await pressButton(/^BPC-157/);

    await pressButton(TAKE);

    expect(listDosesOnDate(database, '2027-02-08')[0].state).toBe('taken');
  });

  it("closes once the time of an earlier day's dose is chosen", async () => {
    await startApp({ ...OPTIONS, path: '/day/2027-02-06' });
    await pressButton(/^BPC-157/);

    await pressButton(TAKE);
    await pressButton(/^As planned/);

    expect(screen.getByRole('button', { name: 'Undo: BPC-157, 8:00 AM' })).toBeOnTheScreen();
  });

  it('records another amount and time, with a note', async () => {
    const { database } = await openForm();

    await fillField('Amount taken', '200');
    await fillField('Time taken', '07:45');
    await fillField('Note', 'Left side');
    await pressButton('Mark taken');

    expect(listDosesOnDate(database, '2027-02-08')).toMatchObject([
      { amountTaken: 200, actualAt: '2027-02-08T07:45:00-05:00', note: 'Left side' },
    ]);
  });

  it.each([
    ['', []],
    ['Out of syringes', ['Note saved']],
  ])('left unlogged with the note "%s" shows the toasts %j', async (note, expectedMessages) => {
    const { services } = await openForm();

    await selectOption('Not logged');
    await fillField('Note', note);
    await pressButton('Save');

    expect(services.toast.messages).toEqual(expectedMessages);
  });
});

describe('Dose Edit', () => {
  it('shows no toast for Save when nothing changed', async () => {
    const { services } = await openRecordedDose('Mark taken');

    await pressButton('Save');

    expect(services.toast.messages).toEqual(['Dose marked taken']);
  });

  it('keeps an unsaved note when Undo is cancelled', async () => {
    await openRecordedDose('Mark taken');
    await fillField('Note', 'Left side');

    await pressButton('Undo');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Left side');
  });

  it('returns a dose with unsaved changes to pending once Undo is confirmed', async () => {
    await openRecordedDose('Mark taken');
    await fillField('Note', 'Left side');

    await pressButton('Undo');
    await pressButton('Undo and discard');

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  it('offers the three actions for a future dose', async () => {
    await startApp({ ...OPTIONS, path: '/day/2027-02-09' });

    await pressButton(/^BPC-157/);

    expect(screen.getAllByRole('button', { name: /^(Mark taken|Skip|Reschedule):/ })).toHaveLength(
      3,
    );
  });

  it('records the current time when a skipped dose becomes taken', async () => {
    await openRecordedDose('Skip');

    await selectOption('Taken');
    await pressButton('Save');

    expect(screen.getByText('Taken 11:40 AM')).toBeOnTheScreen();
  });

  it("gives a skipped dose that becomes taken the plan's newer amount and unit", async () => {
    const app = await createOnboardedApp(OPTIONS);
    app.commitWrite(markDosesSkipped, [listDosesOnDate(app.database, '2027-02-08')[0].id]);
    app.commitWrite(saveCycle, {
      plan: buildCyclePlan({ components: [{ amount: 0.5, unit: 'mg' }] }),
    });
    await renderApp(app, OPTIONS.path);

    await pressButton(/^BPC-157/);
    await selectOption('Taken');
    await pressButton('Save');

    expect(listDosesOnDate(app.database, '2027-02-08')).toMatchObject([
      { amountTaken: 0.5, unit: 'mg' },
    ]);
  });

  it('returns a dose to pending with Undo', async () => {
    await openRecordedDose('Mark taken');

    await pressButton('Undo');

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  it('does not save a time in the future', async () => {
    const { database } = await openRecordedDose('Mark taken');

    await fillField('Time taken', '11:41');
    await pressButton('Save');

    expect(listDosesOnDate(database, '2027-02-08')[0].actualAt).toBe('2027-02-08T08:05:00-05:00');
  });

  it('keeps a typed note when the user chooses to keep editing', async () => {
    await openRecordedDose('Mark taken');
    await fillField('Note', 'Left side');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Left side');
  });

  it('leaves later doses alone when the amount is corrected', async () => {
    const { database } = await openRecordedDose('Mark taken');

    await fillField('Amount taken', '300');
    await pressButton('Save');

    expect(listDosesOnDate(database, '2027-02-09')[0].plannedAmount).toBe(250);
  });

  it('gives later doses the corrected amount when asked to', async () => {
    const { database } = await openRecordedDose('Mark taken');

    await fillField('Amount taken', '300');
    await setSwitch('Use for later doses too', true);
    await pressButton('Save');
    await pressButton('Use for later doses too');

    expect(listDosesOnDate(database, '2027-02-09')[0].plannedAmount).toBe(300);
  });
});

describe('an extra dose', () => {
  async function fillExtraDose(options = OPTIONS) {
    const app = await startApp(options);
    await pressButton('Log an extra dose');
    await fillField('Amount taken', '100');
    return app;
  }

  it('is logged once after a double tap', async () => {
    const { database } = await fillExtraDose();

    await doublePressButton('Log dose');

    expect(listDosesOnDate(database, '2027-02-08')).toMatchObject([
      { origin: 'plan', state: 'pending' },
      { origin: 'unplanned', state: 'taken', amountTaken: 100, unit: 'mcg' },
    ]);
  });

  it('is saved to the day that its form was opened for, after midnight too', async () => {
    const app = await fillExtraDose({ ...OPTIONS, now: '2027-02-08T23:58' });
    await moveClock(app, '2027-02-09T00:03');

    await pressButton('Log dose');

    expect(listDosesOnDate(app.database, '2027-02-08')[1].scheduledAt).toBe('2027-02-08T23:58');
  });

  it('can be deleted', async () => {
    const { database } = await fillExtraDose();
    await pressButton('Log dose');

    await pressButton(/^BPC-157, 8:05 AM/);
    await pressButton('Delete');
    await pressButton('Delete dose');

    expect(listDosesOnDate(database, '2027-02-08')).toMatchObject([{ origin: 'plan' }]);
  });
});
