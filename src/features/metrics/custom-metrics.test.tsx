import { screen } from '@testing-library/react-native';

import { startApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/screen-actions';
import { startWithMetricEntries } from '../../../test/start-with-metric-entries';

describe('a custom metric', () => {
  it('is selected once it is created', async () => {
    await startApp({ path: '/log' });

    await pressButton('New metric');
    await fillField('Name', ' Calf ');
    await pressButton('Save');

    expect(screen.getByRole('radio', { name: 'Calf' })).toBeChecked();
  });

  it('cannot take the name of another metric', async () => {
    await startApp({ path: '/custom-metric' });

    await fillField('Name', 'waist');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('You already have a metric with this name');
  });

  it('counts its entries before it is deleted', async () => {
    await startWithMetricEntries(
      [{ typeId: 'pulse' }, { typeId: 'pulse', date: '2027-01-01' }],
      '/custom-metrics',
    );

    await pressButton(/^Pulse/);
    await pressButton('Delete metric');

    expect(screen.getByText(/deletes “Pulse” and its 2 entries/)).toBeOnTheScreen();
  });
});
