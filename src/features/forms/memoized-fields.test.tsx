import { screen } from '@testing-library/react-native';

import { listBlends, saveBlend } from '@/db/blends';
import { saveVial } from '@/db/vial-writes';
import { Formatter } from '@/domain/formatter';

import { buildVialInput } from '../../../dev/sample-data/sample-vials';
import { openNewComponent, openRunningComponent } from '../../../test/open-component-editor';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { fillField, pressButton, selectOption } from '../../../test/screen-actions';

it('does not render the other fields of Dose Edit for a keystroke in the amount', async () => {
  await startApp({ now: '2027-02-08T08:05', cycles: [{}], path: '/day/2027-02-08' });
  await pressButton(/^BPC-157/);
  await pressButton('Other amount, time or note');
  // The time row formats its times on each render.
  const formatTime = jest.spyOn(Formatter.prototype, 'formatTime');

  await fillField('Amount taken', '200');

  expect(formatTime).not.toHaveBeenCalled();
});

describe('the syringe in the vial editor', () => {
  /** The dose is 250 mcg. */
  async function copyLastMixture() {
    const app = await createOnboardedApp({ now: '2027-02-01T07:00', cycles: [{}] });
    app.commitWrite(saveVial, buildVialInput());
    await renderApp(app, '/vial/vial-1');
    await pressButton('Open a new vial');
    await pressButton('Same as last: 5 mg in 2 mL');
  }

  it.each([
    ['Liquid', '1', 'A 30-unit syringe drawn to 5 units'],
    ['Total in the vial', '2.5', 'A 30-unit syringe drawn to 20 units'],
  ])('updates when "%s" becomes %s', async (label, text, expectedName) => {
    await copyLastMixture();

    await fillField(label, text);

    expect(screen.getByRole('img')).toHaveAccessibleName(expectedName);
  });

  it('updates when the syringe size changes', async () => {
    await copyLastMixture();

    await selectOption(/^1\smL/);

    expect(screen.getByRole('img')).toHaveAccessibleName('A 100-unit syringe drawn to 10 units');
  });

  it('updates when the unit changes', async () => {
    await copyLastMixture();
    await fillField('Total in the vial', '2500');

    await selectOption('mcg');

    expect(screen.getByRole('img')).toHaveAccessibleName('A 30-unit syringe drawn to 20 units');
  });

  it('is removed while a field is invalid', async () => {
    await copyLastMixture();

    await fillField('Liquid', '');

    expect(screen.queryByRole('img')).not.toBeOnTheScreen();
  });
});

it("updates the cycle editor's preview after a component is edited", async () => {
  await openNewComponent();
  await fillField('Amount per dose', '250');
  await pressButton('Add to cycle');
  await pressButton(/^BPC-157/);

  await fillField('Lasts', '10');
  await pressButton('Done');

  expect(screen.getByText('10 doses')).toBeOnTheScreen();
});

it('keeps the amount of a step when an earlier step is removed', async () => {
  const amountSteps = [
    { startDayIndex: 6, amount: 300 },
    { startDayIndex: 8, amount: 400 },
  ];
  await openRunningComponent('2027-02-05T12:00', { amountSteps });
  await fillField('Amount of step 3', '450');

  await pressButton('Remove step 2');

  expect(screen.getByLabelText('Amount of step 2')).toHaveDisplayValue('450');
});

it('edits the right ingredient after an earlier ingredient is removed', async () => {
  const app = await createOnboardedApp();
  const ingredients = [
    { catalogId: 'ara-290', customName: null, amount: 2, unit: 'mg' },
    { catalogId: 'kpv', customName: null, amount: 5, unit: 'mg' },
  ];
  app.commitWrite(saveBlend, { id: 'blend-1', name: 'Night blend', ingredients });
  await renderApp(app, '/editor/blend?blendId=blend-1');
  await pressButton('Remove ARA-290');

  await selectOption('mcg');
  await pressButton('Save blend');

  expect(listBlends(app.database)).toMatchObject([
    { ingredients: [{ catalogId: 'kpv', amount: 5, unit: 'mcg' }] },
  ]);
});
