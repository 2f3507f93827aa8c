import { saveBlend } from '@/db/blends';
import { saveCheckIn } from '@/db/check-ins';
import { saveCycle } from '@/db/cycle-writes';
import { editDose, logExtraDose } from '@/db/dose-edits';
import { listComponentDoses } from '@/db/dose-rows';
import { markDosesSkipped, rescheduleDose } from '@/db/dose-writes';
import { saveJournalEntry } from '@/db/journal-entries';
import { saveMetricEntry } from '@/db/metric-entries';
import { saveMetricType } from '@/db/metric-types';
import { savePhoto } from '@/db/photos';
import { acceptDisclaimer, updatePreferences } from '@/db/settings';
import { saveSideEffect } from '@/db/side-effects';
import { saveVial } from '@/db/vial-writes';
import type { Photo } from '@/domain/photo';

import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { buildVialInput } from '../../dev/sample-data/sample-vials';
import { buildJpeg } from '../build-jpeg';
import {
  buildJournalEntry,
  buildMetricEntry,
  buildPhoto,
  buildSideEffect,
} from '../build-log-entries';
import { createTestApp, type TestApp } from '../create-test-app';
import { requireValue } from '../create-test-cycle';

/** Every name and note contains this word. */
export const LOGGED_WORD = 'Private';

export function addPhoto(app: TestApp, overrides: Partial<Photo>, bytes: Uint8Array = buildJpeg()) {
  const photo = buildPhoto(overrides);
  app.services.fileSystem.setBytes(`/documents/photos/${photo.fileName}`, bytes);
  app.commitWrite(savePhoto, photo);
}

function addPlan({ commitWrite }: TestApp) {
  commitWrite(saveBlend, {
    id: 'blend-1',
    name: 'Private blend',
    ingredients: [
      { catalogId: 'bpc-157', customName: null, amount: 5, unit: 'mg' },
      { catalogId: null, customName: 'Private ingredient', amount: 2.5, unit: 'mg' },
    ],
  });
  const plan = buildCyclePlan({
    name: 'Private cycle',
    notes: 'Private cycle note',
    startDate: '2027-01-05',
    components: [
      {
        amountSteps: [{ startDayIndex: 7, amount: 300 }],
        pauses: [{ startDate: '2027-01-10', endDate: '2027-01-11', keepsDoseCount: true }],
      },
      { blendId: 'blend-1', frequency: 'weekdays', weekdays: [1, 4] },
    ],
  });
  commitWrite(saveCycle, { plan });
  commitWrite(saveVial, buildVialInput({ mixedDate: '2027-01-04', discardDate: '2027-02-01' }));
}

function recordDoses({ database, commitWrite }: TestApp) {
  const componentId = 'cycle-1-0';
  const doses = listComponentDoses(database, componentId);
  const getDoseId = (index: number) => requireValue(doses[index]).id;
  const takenValues = { amount: 200, unit: 'mcg', site: 'leftThigh' } as const;
  commitWrite(editDose, {
    doseId: getDoseId(0),
    outcome: { state: 'taken', takenAt: '2027-01-05T08:04', ...takenValues },
    note: 'Private dose note',
  });
  commitWrite(markDosesSkipped, [getDoseId(1)]);
  commitWrite(rescheduleDose, { doseId: getDoseId(3), scheduledAt: '2027-01-08T20:00' });
  commitWrite(logExtraDose, {
    componentId,
    takenAt: '2027-01-07T18:00',
    note: null,
    ...takenValues,
  });
}

function addLogEntries(app: TestApp) {
  const { commitWrite } = app;
  commitWrite(saveMetricType, { id: 'neck', name: 'Private metric', unitKind: 'length' });
  commitWrite(saveMetricEntry, buildMetricEntry({ valueSI: 82.35 }));
  commitWrite(saveMetricEntry, buildMetricEntry({ id: 'neck-1', typeId: 'neck', valueSI: 0.38 }));
  commitWrite(saveCheckIn, { date: '2027-01-08', mood: 4, sleepHours: 7.5, note: 'Private note' });
  commitWrite(saveSideEffect, buildSideEffect({ name: 'Private effect', notes: 'Private note' }));
  commitWrite(saveJournalEntry, buildJournalEntry({ text: 'Private "café" entry\nwith 🙂' }));
  addPhoto(app, { id: 'photo-1', date: '2027-01-05', note: 'Private photo note' });
  addPhoto(app, { id: 'photo-2', width: 24, height: 32 }, buildJpeg(24, 32));
}

/**
 * Returns an app with 1 cycle of 12 doses, 5 log entries, 2 photos, a blend, a vial and a custom
 * metric, all added through its own writes.
 */
export async function createFilledApp() {
  const app = await createTestApp();
  app.commitWrite(acceptDisclaimer, undefined);
  app.commitWrite(updatePreferences, { massUnit: 'kg', weekStart: 6, reminderLeadMin: 10 });
  addPlan(app);
  recordDoses(app);
  addLogEntries(app);
  return app;
}
