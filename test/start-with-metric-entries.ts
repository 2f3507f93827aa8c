import { saveMetricEntry } from '@/db/metric-entries';
import { saveMetricType } from '@/db/metric-types';

import { buildMetricEntry } from './build-log-entries';
import { createOnboardedApp, renderApp } from './render-app';

/** Renders the app at `path` with `entries` and one custom metric, whose id is `pulse`. */
export async function startWithMetricEntries(
  entries: Parameters<typeof buildMetricEntry>[0][],
  path = '/log',
) {
  const app = await createOnboardedApp();
  app.commitWrite(saveMetricType, { id: 'pulse', name: 'Pulse', unitKind: 'none' });
  for (const entry of entries) {
    app.commitWrite(saveMetricEntry, buildMetricEntry(entry));
  }
  await renderApp(app, path);
  return app;
}
