import { screen } from '@testing-library/react-native';

import { getCyclePlan } from '@/db/cycle-queries';
import { saveCycle } from '@/db/cycle-writes';
import { listComponentDoses } from '@/db/dose-rows';
import { saveVial } from '@/db/vial-writes';

import { buildCyclePlan } from '../../../dev/sample-data/plan-builders';
import { buildVialInput } from '../../../dev/sample-data/sample-vials';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { fillField, pressButton, selectOption, setSwitch } from '../../../test/screen-actions';
import { startRunningCycle } from '../../../test/start-running-cycle';

const EDITOR_PATH = '/editor/cycle?cycleId=cycle-1';

async function previewEdit(editComponent: () => Promise<void>) {
  const app = await startRunningCycle({ path: EDITOR_PATH });
  await pressButton(/^BPC-157/);
  await editComponent();
  await pressButton('Done');
  await pressButton('Save cycle');
  return app;
}

describe('an edit of a running cycle', () => {
  it('says why the start date is fixed', async () => {
    await startRunningCycle({ path: EDITOR_PATH });

    expect(
      screen.getByText('The start date is fixed, because doses are logged.'),
    ).toBeOnTheScreen();
  });

  it('previews the doses added, removed and changed', async () => {
    await previewEdit(async () => {
      await fillField('Lasts', '17');
      await fillField('Amount per dose', '300');
    });

    expect(screen.getAllByLabelText(/^(7 doses added|0 removed|5 changed)$/)).toHaveLength(3);
  });

  it('previews the last and the next dose', async () => {
    await previewEdit(() => fillField('Time', '10:00'));

    expect(screen.getAllByText(/^(Today, 8:00 AM|Tomorrow, 10:00 AM)$/)).toHaveLength(2);
  });

  it('previews the amount of the next dose', async () => {
    await previewEdit(() => fillField('Amount per dose', '300'));

    expect(screen.getByText('300 mcg')).toBeOnTheScreen();
  });

  it('changes nothing until the preview is confirmed', async () => {
    const { database } = await previewEdit(() => fillField('Lasts', '17'));

    await pressButton('Keep editing');

    expect(listComponentDoses(database, 'cycle-1-0')).toHaveLength(10);
  });

  it('says that the same number in mg is 1,000 times larger', async () => {
    await previewEdit(() => selectOption('mg'));

    expect(screen.getByText('250 mg is 1,000 times larger than before')).toBeOnTheScreen();
  });

  it('leaves the unit of past doses by default', async () => {
    const { database } = await previewEdit(() => selectOption('mg'));

    await pressButton('Save changes');

    expect(listComponentDoses(database, 'cycle-1-0')[0].unit).toBe('mcg');
  });

  it('corrects the unit of past doses when asked to', async () => {
    const { database } = await previewEdit(() => selectOption('mg'));

    await setSwitch('Correct past doses too', true);
    await pressButton('Save changes');

    expect(listComponentDoses(database, 'cycle-1-0')[0].unit).toBe('mg');
  });

  it('starts an added component today', async () => {
    await startRunningCycle({ path: EDITOR_PATH });

    await pressButton('Add peptide or blend');
    await pressButton(/^AOD-9604/);

    expect(screen.getByLabelText('Starts on')).toHaveDisplayValue('5');
  });

  it('stops a removed component that has logged doses', async () => {
    const { database } = await startRunningCycle({
      path: EDITOR_PATH,
      components: [{}, { catalogId: 'kpv' }],
    });

    await pressButton(/^BPC-157/);
    await pressButton('Stop and keep its history');
    await pressButton('Save cycle');
    await pressButton('Save changes');

    expect(getCyclePlan(database, 'cycle-1').components[0].stoppedAt).toBe(
      '2027-02-05T12:00:00-05:00',
    );
  });

  it('stops its only component', async () => {
    const { database } = await startRunningCycle({ path: EDITOR_PATH });

    await pressButton(/^BPC-157/);
    await pressButton('Stop and keep its history');
    await pressButton('Save cycle');
    await pressButton('Save changes');

    expect(listComponentDoses(database, 'cycle-1-0')).toHaveLength(5);
  });

  it('previews a draft that would revert a change saved since the editor opened', async () => {
    const { commitWrite } = await startRunningCycle({ path: EDITOR_PATH });
    commitWrite(saveCycle, { plan: buildCyclePlan({ components: [{ amount: 300 }] }) });

    await fillField('Name', 'Shoulder');
    await pressButton('Save cycle');

    expect(screen.getByText('300 mcg → 250 mcg')).toBeOnTheScreen();
  });

  it('previews that reminders are turned off', async () => {
    await previewEdit(() => setSwitch('Remind me', false));

    expect(screen.getByText('reminders on → reminders off')).toBeOnTheScreen();
  });
});

it('says that a new custom name closes a vial', async () => {
  const app = await createOnboardedApp({ cycles: [{ components: [{ customName: 'Mxi' }] }] });
  app.commitWrite(saveVial, buildVialInput({ customName: 'Mxi', mixedDate: '2027-01-08' }));
  await renderApp(app, EDITOR_PATH);
  await pressButton(/^Mxi/);

  await fillField('Name', 'Mix');
  await pressButton('Done');
  await pressButton('Save cycle');

  expect(screen.getByText('The new name closes your open vial of Mxi')).toBeOnTheScreen();
});

it('shows the weekday that a new start date gives a weekly item', async () => {
  await startApp({
    cycles: [{ components: [{ frequency: 'everyNDays', everyN: 7 }] }],
    path: EDITOR_PATH,
  });

  await fillField('Start date', '2027-02-03');

  expect(screen.getByText('250 mcg · weekly on Wed · 10 days')).toBeOnTheScreen();
});
