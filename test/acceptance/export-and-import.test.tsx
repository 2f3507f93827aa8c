import { screen } from '@testing-library/react-native';

import { createFilledApp } from '../archives/fill-every-table';
import { readSnapshot } from '../archives/read-snapshot';
import {
  chooseFile,
  clearAllData,
  openSettingsRow,
  submitExport,
  waitForTask,
} from '../archives/transfer-screens';
import { encodeJson } from '../archives/zip-files';
import { renderApp } from '../render-app';
import { pressButton } from '../screen-actions';

it('returns every record and both photos after export, Clear and import', async () => {
  const app = await createFilledApp();
  const snapshot = readSnapshot(app);
  await renderApp(app);
  await openSettingsRow('Export');
  const { bytes } = await submitExport(app);
  await pressButton('Done');
  await clearAllData();
  await pressButton('I understand');

  await pressButton('Import from another phone');
  await chooseFile(app, bytes);
  await pressButton('Import');
  await waitForTask();

  expect(readSnapshot(app)).toEqual(snapshot);
});

it('shows an error for a random JSON file and changes no data', async () => {
  const app = await createFilledApp();
  const snapshot = readSnapshot(app);
  await renderApp(app);
  await openSettingsRow('Import');

  await chooseFile(app, encodeJson({ items: [1, 2, 3] }), 'random.json');

  expect(screen.getByText('Not a Planner export')).toBeOnTheScreen();
  expect(readSnapshot(app)).toEqual(snapshot);
});
