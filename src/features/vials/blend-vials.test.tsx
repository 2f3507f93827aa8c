import { screen } from '@testing-library/react-native';

import { deleteBlend, saveBlend } from '@/db/blends';
import { saveCycle } from '@/db/cycle-writes';
import { saveVial } from '@/db/vial-writes';

import { buildCyclePlan } from '../../../dev/sample-data/plan-builders';
import { buildVialInput } from '../../../dev/sample-data/sample-vials';
import { createOnboardedApp, renderApp } from '../../../test/render-app';
import { parseIngredients } from '../../../test/vial-builders';

const NOW = '2027-02-01T07:00';

it('says in the blend editor that a new recipe closes the vial', async () => {
  const app = await createOnboardedApp({ now: NOW });
  app.commitWrite(saveBlend, {
    id: 'blend-1',
    name: 'Night',
    ingredients: parseIngredients('5 mg'),
  });
  app.commitWrite(saveVial, buildVialInput({ blendId: 'blend-1' }));

  await renderApp(app, '/editor/blend?blendId=blend-1');

  expect(screen.getByText(/the vial in use is closed/)).toBeOnTheScreen();
});

it("says on a new recipe's vial how to switch the cycle that has the old one", async () => {
  const app = await createOnboardedApp({ now: NOW });
  const blend = { id: 'blend-1', name: 'Night', ingredients: parseIngredients('5 mg') };
  app.commitWrite(saveBlend, blend);
  const plan = buildCyclePlan({ components: [{ catalogId: null, blendId: 'blend-1' }] });
  app.commitWrite(saveCycle, { plan });
  app.commitWrite(deleteBlend, 'blend-1');
  app.commitWrite(saveBlend, { ...blend, id: 'blend-2', ingredients: parseIngredients('10 mg') });
  app.commitWrite(saveVial, buildVialInput({ blendId: 'blend-2' }));

  await renderApp(app, '/vial/vial-1');

  expect(screen.getByText(/has another recipe.*Change item/)).toBeOnTheScreen();
});
