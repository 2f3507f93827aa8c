import { screen } from '@testing-library/react-native';

import { listComponentDoses } from '@/db/dose-rows';
import { markDosesSkipped, markDosesTaken, undoDose } from '@/db/dose-writes';
import { saveVial } from '@/db/vial-writes';

import { buildVialInput } from '../../../dev/sample-data/sample-vials';
import { takeDoseAndShift } from '../../../test/archives/create-phone-pair';
import { exportArchive } from '../../../test/archives/transfer-actions';
import { chooseFile, waitForTask } from '../../../test/archives/transfer-screens';
import { createTestCycle, WEEKLY } from '../../../test/create-test-cycle';
import { createOnboardedApp, renderApp } from '../../../test/render-app';
import { pressButton, selectOption } from '../../../test/screen-actions';

let replacedArchive: Uint8Array;
let shiftedArchive: Uint8Array;
let vialArchive: Uint8Array;

/** Returns an app whose one component has its doses of 01-06 and 01-07 taken at `time`. */
async function createLoggedApp(componentId: string, time: string) {
  const components = [{ id: componentId, durationDays: 2, timesOfDay: [time] }];
  const app = await createOnboardedApp({ cycles: [{ startDate: '2027-01-06', components }] });
  const doseIds = listComponentDoses(app.database, componentId).map(({ id }) => id);
  app.commitWrite(markDosesTaken, { doseIds, takenAt: 'plannedTime' });
  return app;
}

/** Returns an app that plans 300 mcg a day from a vial of `amount` mg in 2 mL. */
async function createVialApp(amount: number, mixedDate: string) {
  const cycles = [{ startDate: '2027-01-08', components: [{ amount: 300 }] }];
  const app = await createOnboardedApp({ cycles });
  app.commitWrite(saveVial, buildVialInput({ id: `vial-${amount}`, amount, mixedDate }));
  return app;
}

beforeAll(async () => {
  replacedArchive = await exportArchive(await createLoggedApp('replaced', '08:00'));
  vialArchive = await exportArchive(await createVialApp(5, '2027-01-07'));
  const shiftedPhone = await createTestCycle(WEEKLY);
  takeDoseAndShift(shiftedPhone, '2027-02-01T08:00', '2027-02-04T09:00');
  shiftedArchive = await exportArchive(shiftedPhone);
});

it('names the days that Merge may leave logged twice', async () => {
  const app = await createLoggedApp('replacement', '09:00');
  await renderApp(app, '/import');

  await chooseFile(app, replacedArchive);

  expect(screen.getByText(/^Jan 6 – Jan 7: .* each logged a dose\./)).toBeOnTheScreen();
});

it('says how a plan differs', async () => {
  const app = await createLoggedApp('replacement', '09:00');
  await renderApp(app, '/import');

  await chooseFile(app, replacedArchive);

  expect(screen.getByText('This phone: 9:00 AM The file: 8:00 AM')).toBeOnTheScreen();
});

it('names a skipped dose that becomes taken', async () => {
  const app = await createLoggedApp('replaced', '08:00');
  const [{ id }] = listComponentDoses(app.database, 'replaced');
  app.commitWrite(undoDose, id);
  app.commitWrite(markDosesSkipped, [id]);
  await renderApp(app, '/import');

  await chooseFile(app, replacedArchive);

  expect(screen.getByText('BPC-157 becomes taken')).toBeOnTheScreen();
  expect(screen.getByText('Jan 6: skipped on this phone, taken in the file.')).toBeOnTheScreen();
});

it('warns that the next dose follows sooner than planned', async () => {
  const app = await createOnboardedApp({ cycles: [{ id: 'cycle-1', components: [WEEKLY] }] });
  app.services.clock.setDateTime('2027-02-04T10:00');
  await renderApp(app, '/import');

  await chooseFile(app, shiftedArchive);

  expect(screen.getByText(/^It is due 4\sdays after the last one taken\./)).toBeOnTheScreen();
});

describe('a vial with half the concentration', () => {
  beforeEach(async () => {
    const app = await createVialApp(10, '2027-01-01');
    await renderApp(app, '/import');
    await chooseFile(app, vialArchive);
  });

  async function confirmMerge() {
    await pressButton('Merge');
    await pressButton('Merge and switch');
    await waitForTask();
  }

  it.each(['Merge', 'Replace'])('previews the old and new units for %s', async (mode) => {
    await selectOption(mode);

    expect(screen.getByText('Now 12 units, was 6')).toBeOnTheScreen();
  });

  it.each(['Merge', 'Replace'])('confirms the units before %s starts', async (mode) => {
    await selectOption(mode);

    await pressButton(mode);

    expect(screen.getByText(/BPC-157 switches .* Now 12 units, was 6\./)).toBeOnTheScreen();
  });

  it('repeats the units in the result', async () => {
    await confirmMerge();

    expect(screen.getByText('Import complete')).toBeOnTheScreen();
    expect(screen.getByText('Now 12 units, was 6')).toBeOnTheScreen();
  });

  it('counts only what was added', async () => {
    await confirmMerge();

    expect(screen.getByLabelText('1 vial')).toBeOnTheScreen();
    expect(screen.queryByLabelText('0 doses')).toBeNull();
  });
});
