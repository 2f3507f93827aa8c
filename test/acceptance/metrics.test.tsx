import { screen } from '@testing-library/react-native';

import { startApp } from '../render-app';
import { fillField, openTab, pressButton, selectOption } from '../screen-actions';

async function logWeight(date: string, pounds: string) {
  await pressButton('Add: Metric');
  await fillField('Weight value', pounds);
  await fillField('Date', date);
  await pressButton('Save');
}

describe('weights logged in pounds on 3 days', () => {
  beforeEach(async () => {
    await startApp({ path: '/log', locale: { usesMetricSystem: false } });
    await logWeight('2027-01-02', '200');
    await logWeight('2027-01-05', '198.5');
    await logWeight('2027-01-08', '197');
  });

  it('are charted as 3 points in lb', () => {
    expect(screen.getByLabelText('Weight chart: 3 points, 197 lb to 200 lb')).toBeOnTheScreen();
  });

  it('are converted when the unit is switched to kg', async () => {
    await openTab('Settings');
    await selectOption('kg');
    await openTab('Log');

    expect(screen.getByLabelText('Weight chart: 3 points, 89.4 kg to 90.7 kg')).toBeOnTheScreen();
  });
});
