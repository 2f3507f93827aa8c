import { screen } from '@testing-library/react-native';

import { listBlends, saveBlend } from '@/db/blends';
import { saveCycle } from '@/db/cycle-writes';
import { listComponentDoses } from '@/db/dose-rows';
import { markDosesSkipped } from '@/db/dose-writes';

import { buildCyclePlan } from '../../../dev/sample-data/plan-builders';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { doublePressButton, fillField, pressButton } from '../../../test/screen-actions';

async function fillNewBlend() {
  await pressButton('New blend');
  await fillField('Name', 'Night blend');
  await pressButton('Add ingredient');
  await pressButton(/^ARA-290/);
  await fillField('Amount of ARA-290', '5');
}

async function openUsedBlend() {
  const app = await createOnboardedApp();
  const ingredients = [{ catalogId: 'kpv', customName: null, amount: 5, unit: 'mg' }];
  app.commitWrite(saveBlend, { id: 'blend-1', name: 'Night blend', ingredients });
  app.commitWrite(saveCycle, { plan: buildCyclePlan({ components: [{ blendId: 'blend-1' }] }) });
  app.commitWrite(markDosesSkipped, [listComponentDoses(app.database, 'cycle-1-0')[0].id]);
  await renderApp(app, '/blends');
  await pressButton(/^Night blend/);
}

describe('a new blend', () => {
  it('is saved once after a double tap', async () => {
    const { database } = await startApp({ path: '/blends' });
    await fillNewBlend();

    await doublePressButton('Save blend');

    expect(listBlends(database)).toMatchObject([
      { name: 'Night blend', ingredients: [{ catalogId: 'ara-290', amount: 5, unit: 'mg' }] },
    ]);
  });

  it('needs an ingredient', async () => {
    await startApp({ path: '/editor/blend' });
    await fillField('Name', 'Night blend');

    await pressButton('Save blend');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one ingredient');
  });

  it('goes straight into the cycle when it is created from the picker', async () => {
    await startApp({ path: '/editor/cycle?cycleId=cycle-1', cycles: [{}] });
    await pressButton('Add peptide or blend');
    await fillNewBlend();

    await pressButton('Save blend');
    await fillField('Amount per dose', '300');
    await pressButton('Add to cycle');

    expect(screen.getByRole('button', { name: /^Night blend, 300 mcg/ })).toBeOnTheScreen();
  });
});

describe('a blend with logged doses', () => {
  it('says that existing cycles keep the old recipe', async () => {
    await openUsedBlend();

    expect(screen.getByText(/existing cycles keep the old recipe/)).toBeOnTheScreen();
  });

  it('says how to switch a cycle to the new recipe', async () => {
    await openUsedBlend();

    expect(screen.getByText(/switch it in Edit plan/)).toBeOnTheScreen();
  });

  it('is listed once, with its new recipe, after an edit', async () => {
    await openUsedBlend();

    await fillField('Amount of KPV', '10');
    await pressButton('Save blend');

    expect(screen.getByRole('button', { name: /^Night blend/ })).toHaveTextContent(/KPV · 10 mg/);
  });

  it('leaves the list when it is deleted', async () => {
    await openUsedBlend();

    await pressButton('Delete blend');
    await pressButton('Delete');

    expect(screen.getByText('No blends yet')).toBeOnTheScreen();
  });
});
