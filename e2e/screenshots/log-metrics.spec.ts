import { fillField, openTab, pressButton, selectOption } from '../support/actions';
import { captureScreen } from '../support/capture-screen';
import { slideAlongChart } from '../support/charts';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

test('first metrics', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'I understand');
  await openTab(page, 'Log');
  await captureScreen(page, 'metrics-empty');
  await pressButton(page, 'Add an entry');
  await fillField(page, 'Weight value', '44');
  await pressButton(page, 'Save');
  await captureScreen(page, 'metric-entry-error');
  await fillField(page, 'Weight value', '233');
  await pressButton(page, 'Save');
  await captureScreen(page, 'metrics-1-point');
  await openTab(page, 'Settings');
  await pressButton(page, /^Custom metrics/);
  await captureScreen(page, 'custom-metrics-empty');
  await pressButton(page, 'New metric');
  await captureScreen(page, 'custom-metric-new');
});

test('metrics', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/log' });
  await captureScreen(page, 'metrics');
  await pressButton(page, 'Add: Metric');
  await captureScreen(page, 'metric-entry-new');
  await pressButton(page, 'Close');
  await selectOption(page, 'Body fat');
  await captureScreen(page, 'metrics-3-points');
  await pressButton(page, /^Mon, Jan 4/);
  await captureScreen(page, 'metric-entry-edit');
  await pressButton(page, 'Close');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-units');
});

test('changed amounts and the readout', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/day/2027-01-04' });
  await pressButton(page, /^TB-500/);
  await fillField(page, 'Amount taken', '2.5');
  await pressButton(page, 'Save');
  await openApp(page, { path: '/log' });
  await selectOption(page, '90 days');
  await captureScreen(page, 'metrics-amount-change');
  await selectOption(page, '30 days');
  await slideAlongChart(page, /^Weight chart/, 0.75);
  await captureScreen(page, 'metrics-readout');
});

test('five years of charts', async ({ page }) => {
  await openApp(page, { sample: 'five-years', persist: 'off', path: '/log' });
  await selectOption(page, 'All');
  await captureScreen(page, 'metrics-2000-points');
  await openTab(page, 'Check-ins');
  await selectOption(page, 'All');
  await captureScreen(page, 'check-ins-five-years');
});

test('metrics with the longest names', async ({ page }) => {
  await openApp(page, { sample: 'long-names', path: '/log' });
  await captureScreen(page, 'metrics-0-points');
  await selectOption(page, /^Steps counted/);
  await captureScreen(page, 'metrics-long-names');
  await openTab(page, 'Settings');
  await pressButton(page, /^Custom metrics/);
  await captureScreen(page, 'custom-metrics');
  await pressButton(page, /^Steps counted/);
  await captureScreen(page, 'custom-metric-edit');
  await pressButton(page, 'Delete metric');
  await captureScreen(page, 'custom-metric-delete');
});

test('a new metric with the longest name', async ({ page }) => {
  const name = 'Minutes of stretching between waking up and leaving for work';
  await openApp(page, { sample: 'design', path: '/log' });
  await pressButton(page, 'New metric');
  await fillField(page, 'Name', 'Weight');
  await pressButton(page, 'Save');
  await captureScreen(page, 'custom-metric-error');
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
  await captureScreen(page, 'metrics-empty-long-names');
  await pressButton(page, 'Add an entry');
  await fillField(page, `${name} value`, '123456.789');
  await captureScreen(page, 'metric-entry-long-names');
  await pressButton(page, 'Save');
  await pressButton(page, /^Today, /);
  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'metric-entry-delete');
});
