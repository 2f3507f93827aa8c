import { screen } from '@testing-library/react-native';

import { listDosesOnDate } from '@/db/dose-queries';
import { markDosesTaken } from '@/db/dose-writes';

import { WEEKLY } from '../../../test/create-test-cycle';
import { createOnboardedApp, renderApp } from '../../../test/render-app';

describe("Monday's dose, taken on Wednesday,", () => {
  async function openWednesday(component = WEEKLY, path?: string) {
    const app = await createOnboardedApp({
      now: '2027-01-20T07:30',
      cycles: [{ startDate: '2027-01-18', components: [component] }],
    });
    const [{ id }] = listDosesOnDate(app.database, '2027-01-18');
    app.commitWrite(markDosesTaken, { doseIds: [id], takenAt: 'now' });
    await renderApp(app, path);
  }

  it('shows under Today with its planned date', async () => {
    await openWednesday();

    expect(
      screen.getByLabelText(
        'BPC-157, 8:00 AM, 250 mcg, Taken today, 7:30 AM, Planned for Mon, Jan 18',
      ),
    ).toBeOnTheScreen();
  });

  it("counts in today's progress", async () => {
    await openWednesday();

    expect(screen.getByText('1 of 1 taken')).toBeOnTheScreen();
  });

  it('does not hide the next dose', async () => {
    await openWednesday();

    expect(screen.getByText('Next: Mon, Jan 25, 8:00 AM')).toBeOnTheScreen();
  });

  it("shows in Wednesday's Day Detail", async () => {
    await openWednesday(WEEKLY, '/day/2027-01-20');

    expect(screen.getByText('Planned for Mon, Jan 18')).toBeOnTheScreen();
  });

  it.each(['/', '/day/2027-01-20'])('is named once at %s beside a pending dose', async (path) => {
    await openWednesday({ frequency: 'daily' }, path);

    expect(screen.getAllByText(/Mon, Jan 18/)).toHaveLength(1);
  });
});
