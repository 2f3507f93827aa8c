import { screen } from '@testing-library/react-native';

import { listMetricEntries } from '@/db/metric-entries';

import type { TestApp } from '../../../test/create-test-app';
import { startApp } from '../../../test/render-app';
import {
  doublePressButton,
  fillField,
  moveClock,
  pressButton,
  selectOption,
} from '../../../test/screen-actions';
import { startWithMetricEntries } from '../../../test/start-with-metric-entries';

function listWeights({ database }: TestApp) {
  return listMetricEntries(database, 10, 'weight');
}

describe('the entry form', () => {
  it('opens with the keyboard up', async () => {
    await startApp({ path: '/metric' });

    expect(screen.getByLabelText('Weight value')).toHaveProp('autoFocus', true);
  });

  it('shows the last value', async () => {
    await startWithMetricEntries([{ date: '2027-01-07', valueSI: 82.35 }], '/metric');

    expect(screen.getByText('Last: 181.6 lb · Yesterday')).toBeOnTheScreen();
  });

  it('states the limits in the unit of the user', async () => {
    await startApp({ path: '/metric' });

    await fillField('Weight value', '44.0');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 44.1 to 881.8 lb');
  });

  it('saves to the metric that is chosen after typing', async () => {
    await startApp({ path: '/log' });
    await pressButton('Add: Metric');

    await fillField('Weight value', '34,5');
    await selectOption('Waist');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Today, 34.5 in' })).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const app = await startApp({ path: '/metric' });

    await fillField('Weight value', '180');
    await doublePressButton('Save');

    expect(listWeights(app)).toHaveLength(1);
  });

  it('saves to the day on which it opened, after midnight too', async () => {
    const app = await startApp({ path: '/metric', now: '2027-01-10T23:59' });
    await fillField('Weight value', '180');

    await moveClock(app, '2027-01-11T00:01');
    await pressButton('Save');

    expect(listWeights(app)).toMatchObject([{ date: '2027-01-10' }]);
  });

  it('keeps 82.35 kg when it is opened in lb and saved untouched', async () => {
    const app = await startWithMetricEntries([{ valueSI: 82.35 }]);

    await pressButton('Today, 181.6 lb');
    await pressButton('Save');

    expect(listWeights(app)).toMatchObject([{ valueSI: 82.35 }]);
  });

  it('moves an entry of 10 cm, although 3.9 in is below the minimum', async () => {
    const entries = [{ id: 'entry-1', typeId: 'arm', valueSI: 0.1 }];
    const { database } = await startWithMetricEntries(entries, '/metric?entryId=entry-1');

    await fillField('Date', '2027-01-07');
    await pressButton('Save');

    expect(listMetricEntries(database, 1, 'arm')).toMatchObject([
      { date: '2027-01-07', valueSI: 0.1 },
    ]);
  });

  it('edits a value', async () => {
    await startWithMetricEntries([{ valueSI: 82.35 }]);

    await pressButton('Today, 181.6 lb');
    await fillField('Weight value', '233');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Today, 233 lb' })).toBeOnTheScreen();
  });

  it('deletes an entry after a confirmation', async () => {
    await startWithMetricEntries([{ valueSI: 82.35 }]);

    await pressButton('Today, 181.6 lb');
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('asks before discarding a typed value', async () => {
    await startApp({ path: '/metric' });

    await fillField('Weight value', '180');
    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('reports an entry that does not exist', async () => {
    await startApp({ path: '/metric?entryId=unknown' });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});
