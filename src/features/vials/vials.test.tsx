import { screen } from '@testing-library/react-native';

import { listDosesOnDate } from '@/db/dose-queries';
import { listOpenVials } from '@/db/vial-queries';
import { saveVial } from '@/db/vial-writes';

import { buildVialInput } from '../../../dev/sample-data/sample-vials';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import {
  doublePressButton,
  fillField,
  moveClock,
  pressButton,
  selectOption,
} from '../../../test/screen-actions';
import { startRunningCycle } from '../../../test/start-running-cycle';

const NOW = '2027-02-01T07:00';

/** The cycle is 250 mcg daily for 30 days, and the vial 5 mg in 2 mL. */
async function startWithVial(path = '/vial/vial-1', components = [{ durationDays: 30 }]) {
  const app = await createOnboardedApp({ now: NOW, cycles: [{ components }] });
  app.commitWrite(saveVial, buildVialInput());
  await renderApp(app, path);
  return app;
}

async function fillMixture(amount: string, volumeMl: string) {
  await fillField('Total in the vial', amount);
  await fillField('Liquid', volumeMl);
}

describe('a first vial', () => {
  async function openEditorFromDose() {
    const app = await startApp({ now: NOW, cycles: [{}] });
    await pressButton(/^BPC-157/);
    await pressButton('Add a vial');
    return app;
  }

  it('converts the dose that it was added from', async () => {
    await openEditorFromDose();
    await fillMixture('5', '2');

    await doublePressButton('Save vial');

    expect(
      screen.getByRole('img', { name: 'A 100-unit syringe drawn to 10 units' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['5', '', 'Enter a number'],
    ['5', '0', 'Enter a volume above 0'],
    ['5', '200', 'Enter a volume up to 100 mL'],
    ['5,000', '2', 'Type 5000 or 5'],
  ])('of "%s" in "%s" is refused with "%s"', async (amount, volumeMl, expectedError) => {
    await openEditorFromDose();
    await fillMixture(amount, volumeMl);

    await pressButton('Save vial');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('cannot be discarded before it was mixed', async () => {
    await openEditorFromDose();
    await fillMixture('5', '2');
    await pressButton('Discard by: Not set');
    await fillField('Discard date', '2027-01-31');

    await pressButton('Save vial');

    expect(screen.getByRole('alert')).toHaveTextContent('That is before the date mixed');
  });

  it('can have a custom name and no cycle', async () => {
    const { database } = await startApp({ path: '/vials' });
    await pressButton('New vial');
    await pressButton('Custom name');
    await fillField('Name', ' My mix ');
    await selectOption('IU');
    await fillMixture('10', '1,5');

    await pressButton('Save vial');

    expect(listOpenVials(database)).toMatchObject([
      { customName: 'My mix', amount: 10, unit: 'IU', volumeMl: 1.5 },
    ]);
  });

  it.each([
    ['Count 4 doses', '4 mg left'],
    ['Don’t count', '5 mg left'],
  ])('that is added late has, after "%s", %s', async (answer, expectedLabel) => {
    await startRunningCycle({ path: '/editor/vial' });
    await pressButton(/^BPC-157/);
    await fillMixture('5', '2');
    await fillField('Date mixed', '2027-02-02');

    await pressButton('Save vial');
    await pressButton(answer);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('the vial screen', () => {
  it.each(['5 mg left', '20 doses', 'Feb 20 last full dose'])('shows "%s"', async (label) => {
    await startWithVial();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('converts the amount of each component of the item', async () => {
    await startWithVial('/vial/vial-1', [{}, { amount: 0.5, unit: 'mg', timesOfDay: ['20:00'] }]);

    expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual([
      'A 30-unit syringe drawn to 10 units',
      'A 30-unit syringe drawn to 20 units',
    ]);
  });

  it('converts nothing once the vial is closed', async () => {
    await startWithVial();
    await pressButton('More');

    await doublePressButton(/^Close vial/);

    expect(screen.queryByText(/units/)).toBeNull();
  });

  it('reopens a closed vial', async () => {
    await startWithVial();
    await pressButton('More');
    await pressButton(/^Close vial/);

    await pressButton('More');
    await pressButton(/^Reopen/);

    expect(screen.getByText('10 units')).toBeOnTheScreen();
  });

  it('returns to the list after the vial is deleted', async () => {
    await startWithVial('/vials');
    await pressButton(/^BPC-157/);
    await pressButton('More');

    await pressButton(/^Delete/);
    await doublePressButton('Delete vial');

    expect(screen.getByText('No vials yet')).toBeOnTheScreen();
  });

  it('says what a correction changes before it is saved', async () => {
    await startWithVial();
    await pressButton('Liquid, 2 mL');
    await fillField('Liquid', '3');

    await pressButton('Save vial');

    expect(screen.getByText('Now 15 units, was 10')).toBeOnTheScreen();
  });
});

describe('the next vial', () => {
  async function submitStrongerVial() {
    const app = await startWithVial();
    await pressButton('Open a new vial');
    await fillMixture('10', '2');
    await pressButton('Save vial');
    return app;
  }

  it('says what changed', async () => {
    await submitStrongerVial();

    expect(screen.getByText('Now 5 units, was 10')).toBeOnTheScreen();
  });

  it.each([
    ['Use this vial', 10],
    ['Keep editing', 5],
  ])('leaves, after "%s", the vial of %d mg open', async (answer, expectedAmount) => {
    const { database } = await submitStrongerVial();

    await doublePressButton(answer);

    expect(listOpenVials(database)).toMatchObject([{ amount: expectedAmount }]);
  });

  it('copies the last numbers when asked to', async () => {
    await startWithVial();
    await pressButton('Open a new vial');

    await pressButton('Same as last: 5 mg in 2 mL');
    await pressButton('Save vial');

    expect(screen.getByText('Still 10 units')).toBeOnTheScreen();
  });
});

describe('a dose of an item with a vial', () => {
  it.each(['/', '/day/2027-02-01'])('shows its syringe mark on its row at %s', async (path) => {
    await startWithVial(path);

    expect(screen.getByRole('button', { name: /^BPC-157.*, 10 units$/ })).toHaveTextContent(
      /10 units/,
    );
  });

  it('shows the syringe once it is due', async () => {
    await moveClock(await startWithVial('/'), '2027-02-01T08:10');

    await pressButton(/^BPC-157/);

    expect(screen.getByRole('img', { name: /drawn to 10 units/ })).toBeOnTheScreen();
  });

  it('can be taken out of the vial in Dose Edit', async () => {
    const { database } = await startWithVial('/');
    await pressButton(/^Mark taken/);
    await pressButton(/^BPC-157/);

    await pressButton('Vial, 5 mg, mixed Feb 1');
    await selectOption('None of these');
    await pressButton('Save');

    expect(listDosesOnDate(database, '2027-02-01')).toMatchObject([
      { state: 'taken', vialId: null },
    ]);
  });
});
