import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { listComponentDoses } from '@/db/dose-rows';
import { markDosesTaken } from '@/db/dose-writes';
import { listMetricEntries, saveMetricEntry } from '@/db/metric-entries';
import { saveMetricType } from '@/db/metric-types';
import { addDays } from '@/domain/dates';
import { Formatter } from '@/domain/formatter';

import { buildMetricEntry } from '../../../test/build-log-entries';
import type { TestApp } from '../../../test/create-test-app';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import {
  doublePressButton,
  fillField,
  moveClock,
  pressButton,
  selectOption,
} from '../../../test/screen-actions';

async function startWithEntries(entries: Parameters<typeof buildMetricEntry>[0][], path = '/log') {
  const app = await createOnboardedApp();
  app.commitWrite(saveMetricType, { id: 'pulse', name: 'Pulse', unitKind: 'none' });
  for (const entry of entries) {
    app.commitWrite(saveMetricEntry, buildMetricEntry(entry));
  }
  await renderApp(app, path);
  return app;
}

function listWeights({ database }: TestApp) {
  return listMetricEntries(database, 10, 'weight');
}

describe('the entry form', () => {
  it('opens with the keyboard up', async () => {
    await startApp({ path: '/metric' });

    expect(screen.getByLabelText('Weight value')).toHaveProp('autoFocus', true);
  });

  it('shows the last value', async () => {
    await startWithEntries([{ date: '2027-01-07', valueSI: 82.35 }], '/metric');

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
    const app = await startWithEntries([{ valueSI: 82.35 }]);

    await pressButton('Today, 181.6 lb');
    await pressButton('Save');

    expect(listWeights(app)).toMatchObject([{ valueSI: 82.35 }]);
  });

  it('moves an entry of 10 cm, although 3.9 in is below the minimum', async () => {
    const entries = [{ id: 'entry-1', typeId: 'arm', valueSI: 0.1 }];
    const { database } = await startWithEntries(entries, '/metric?entryId=entry-1');

    await fillField('Date', '2027-01-07');
    await pressButton('Save');

    expect(listMetricEntries(database, 1, 'arm')).toMatchObject([
      { date: '2027-01-07', valueSI: 0.1 },
    ]);
  });

  it('edits a value', async () => {
    await startWithEntries([{ valueSI: 82.35 }]);

    await pressButton('Today, 181.6 lb');
    await fillField('Weight value', '233');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Today, 233 lb' })).toBeOnTheScreen();
  });

  it('deletes an entry after a confirmation', async () => {
    await startWithEntries([{ valueSI: 82.35 }]);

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

describe('the trend', () => {
  const ENTRIES = [
    { date: '2026-12-09', valueSI: 90 },
    { date: '2026-12-10', valueSI: 82 },
    { date: '2027-01-08', valueSI: 80 },
  ];

  it.each([
    ['30 days', 'Down 4.4 lb since Dec 10'],
    ['All', 'Down 22 lb since Dec 9'],
  ])('states the change within %s', async (period, expectedText) => {
    await startWithEntries(ENTRIES);

    await selectOption(period);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says so if the period has no entry', async () => {
    await startWithEntries([{ date: '2026-11-01' }]);

    expect(screen.getByText('Nothing logged in this period')).toBeOnTheScreen();
  });

  describe('during a cycle', () => {
    beforeEach(async () => {
      const components = [{ durationDays: 5, amountSteps: [{ startDayIndex: 3, amount: 500 }] }];
      const app = await createOnboardedApp({ cycles: [{ startDate: '2027-01-01', components }] });
      const doseIds = listComponentDoses(app.database, 'cycle-1-0').map(({ id }) => id);
      app.commitWrite(markDosesTaken, { doseIds, takenAt: 'plannedTime' });
      app.commitWrite(saveMetricEntry, buildMetricEntry());
      await renderApp(app, '/log');
    });

    it('names the cycle', () => {
      expect(screen.getByText('Winter recovery')).toBeOnTheScreen();
    });

    it('labels the changed amount', () => {
      expect(screen.getByText('500 mcg')).toBeOnTheScreen();
    });
  });
});

describe('a long history', () => {
  beforeEach(() =>
    startWithEntries(
      Array.from({ length: 50 }, (_, index) => ({ date: addDays('2027-01-08', -index) })),
    ),
  );

  it('starts with one page', () => {
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(21);
  });

  it('reads more at the end of the list', () => {
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(42);
  });
});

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
    await startWithEntries(
      [{ typeId: 'pulse' }, { typeId: 'pulse', date: '2027-01-01' }],
      '/custom-metrics',
    );

    await pressButton(/^Pulse/);
    await pressButton('Delete metric');

    expect(screen.getByText(/deletes “Pulse” and its 2 entries/)).toBeOnTheScreen();
  });
});

it('does not render the unchanged rows of the list after a write', async () => {
  await startWithEntries([
    { id: 'older', date: '2027-01-02' },
    { id: 'newer', date: '2027-01-05' },
  ]);
  await pressButton('Add: Metric');
  await fillField('Weight value', '180');
  // A row formats its date on each render.
  const formatRelativeDate = jest.spyOn(Formatter.prototype, 'formatRelativeDate');

  await pressButton('Save');

  const formattedDates = formatRelativeDate.mock.calls.map(([date]) => date);
  expect(new Set(formattedDates)).toEqual(new Set(['2027-01-08']));
});
