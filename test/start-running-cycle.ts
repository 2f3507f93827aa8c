import { listDoseTicks } from '@/db/cycle-doses';
import { markDosesTaken } from '@/db/dose-writes';

import type { ComponentOverrides } from '../dev/sample-data/plan-builders';
import { createOnboardedApp, renderApp } from './render-app';

interface RunningCycleOptions {
  path: string;
  now?: string;
  components?: ComponentOverrides[];
}

/** Renders the app with `cycle-1`, which started on 2027-02-01 and has every past dose taken. */
export async function startRunningCycle({
  path,
  now = '2027-02-05T12:00',
  components,
}: RunningCycleOptions) {
  const app = await createOnboardedApp({ now, cycles: [{ components }] });
  const range = { startDate: '2027-02-01', endDate: app.services.clock.getNow().date };
  const pastDoses = listDoseTicks(app.database, 'cycle-1', range).filter(
    (dose) => dose.scheduledAt <= now,
  );
  app.commitWrite(markDosesTaken, {
    doseIds: pastDoses.map((dose) => dose.id),
    takenAt: 'plannedTime',
  });
  await renderApp(app, path);
  return app;
}
