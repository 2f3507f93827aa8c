import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { listComponentDoses } from '@/db/dose-rows';
import { markDosesTaken } from '@/db/dose-writes';
import { saveMetricEntry } from '@/db/metric-entries';
import { addDays } from '@/domain/dates';
import { Formatter } from '@/domain/formatter';

import { buildMetricEntry } from '../../../test/build-log-entries';
import { createOnboardedApp, renderApp } from '../../../test/render-app';
import { fillField, pressButton, selectOption } from '../../../test/screen-actions';
import { startWithMetricEntries } from '../../../test/start-with-metric-entries';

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
    await startWithMetricEntries(ENTRIES);

    await selectOption(period);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says so if the period has no entry', async () => {
    await startWithMetricEntries([{ date: '2026-11-01' }]);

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
    startWithMetricEntries(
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

it('does not render the unchanged rows of the list after a write', async () => {
  await startWithMetricEntries([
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
