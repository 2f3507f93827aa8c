import { saveMetricEntry } from '@/db/metric-entries';

import { buildMetricEntry } from '../../../test/build-log-entries';
import { createOnboardedApp, renderApp } from '../../../test/render-app';
import { openTab } from '../../../test/screen-actions';

const mockRecordEvaluation = jest.fn();

jest.mock('echarts/core', () => {
  mockRecordEvaluation('echarts');
  return jest.requireActual('echarts/core');
});
jest.mock('@wuba/react-native-echarts', () => {
  mockRecordEvaluation('renderer');
  return jest.requireActual('@wuba/react-native-echarts');
});

it('evaluates the chart library with the first chart, not at launch', async () => {
  const app = await createOnboardedApp();
  app.commitWrite(saveMetricEntry, buildMetricEntry());

  await renderApp(app);
  expect(mockRecordEvaluation).not.toHaveBeenCalled();

  await openTab('Log');
  expect(mockRecordEvaluation.mock.calls).toEqual([['renderer'], ['echarts']]);
});
