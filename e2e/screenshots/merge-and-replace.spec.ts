import type { Page } from '@playwright/test';

import { PENDING_DOSE_FIELDS } from '@/domain/dose';
import type { Tables } from '@/domain/tables';

import { editArchiveData } from '../../test/archives/zip-files';
import { pressButton, selectOption } from '../support/actions';
import {
  blockFileMethod,
  captureAtText,
  chooseFile,
  downloadExport,
  openSettingsRow,
} from '../support/archives';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { openApp } from '../support/open-app';

/** BPC-157 in the running cycle of the design sample. */
const COMPONENT_ID = 'winter-0';

/** Opens the preview of the sample's own export, after `editTables` has changed it in place. */
async function openPreview(
  page: Page,
  editTables: (tables: Tables) => void,
  sample: 'design' | 'long-names' = 'design',
) {
  await openApp(page, { sample, path: '/export' });
  const { name, bytes } = await downloadExport(page);
  const editedBytes = await editArchiveData(bytes, ({ tables }) => editTables(tables));
  await openApp(page, { path: '/import' });
  await chooseFile(page, { name, bytes: editedBytes });
  await page.getByText('Checked').waitFor();
}

/** Scrolls to `heading` at each viewport size. */
async function captureSection(page: Page, heading: string, name: string) {
  await page.getByText(heading).evaluate((element) => {
    new ResizeObserver(() => element.scrollIntoView()).observe(document.body);
  });
  await captureScreen(page, name);
}

function listDoses({ doses }: Tables) {
  return doses.filter(({ componentId }) => componentId === COMPONENT_ID);
}

function changePlanAndLog(tables: Tables) {
  tables.cycleComponents[0].amount += 50;
  tables.doses.filter(({ state }) => state === 'pending')[0].state = 'skipped';
  tables.journalEntries[0].id = 'added';
}

function addVialWithHalfConcentration({ vials }: Tables) {
  const createdAt = '2027-01-08T09:00:00-05:00';
  vials.push({ ...vials[0], id: 'added', volumeMl: 4, mixedDate: '2027-01-08', createdAt });
  vials[0].closedAt = createdAt;
}

test('merge', async ({ page }) => {
  await openPreview(page, changePlanAndLog, 'long-names');
  await captureScreen(page, 'import-preview-merge');
  await pressButton(page, 'Merge');
  await captureAtText(page, 'Import complete', 'import-merged');
});

test('merge of doses that are logged differently', async ({ page }) => {
  await openPreview(page, (tables) => {
    const doses = listDoses(tables);
    const actualAt = '2026-12-25T08:00:00-05:00';
    Object.assign(doses[4], { state: 'taken', actualAt, amountTaken: 250 });
    Object.assign(doses[6], { ...PENDING_DOSE_FIELDS, state: 'skipped' });
    doses[7].note = 'Stung a little';
  });
  await captureSection(page, 'Doses logged differently', 'import-preview-doses');
  await pressButton(page, 'Merge');
  await captureAtText(page, 'Import complete', 'import-merged-doses');
});

test('merge of a backup that precedes a correction', async ({ page }) => {
  await openApp(page, { sample: 'design', path: '/export' });
  const file = await downloadExport(page);
  await openApp(page, { now: '2027-01-08T09:45' });
  await pressButton(page, /^BPC-157/);
  await selectOption(page, 'Skipped');
  await pressButton(page, /^Save/);
  await openSettingsRow(page, 'Import');
  await chooseFile(page, file);
  await captureSection(page, 'BPC-157 stays skipped', 'import-preview-correction');
});

test('merge of a vial with another concentration', async ({ page }) => {
  await openPreview(page, addVialWithHalfConcentration);
  await captureSection(page, 'different vial strength', 'import-preview-vial');
  await pressButton(page, 'Merge');
  await captureScreen(page, 'import-vial-confirmation');
  await pressButton(page, 'Merge and switch');
  await captureAtText(page, 'Import complete', 'import-merged-vial');
});

test('merge of an overlapping plan', async ({ page }) => {
  await openPreview(page, (tables) => {
    const pendingDoses = listDoses(tables).filter(({ state }) => state === 'pending');
    tables.cycles.push({ ...tables.cycles[0], id: 'added' });
    tables.cycleComponents.push({ ...tables.cycleComponents[0], id: 'added', cycleId: 'added' });
    tables.cycleComponents[0].stoppedAt = '2027-01-08T09:00:00-05:00';
    for (const dose of pendingDoses) {
      dose.componentId = 'added';
      dose.id = `added-${dose.id}`;
    }
  });
  await captureSection(page, 'Your plans after Merge', 'import-preview-overlap');
});

test('merge of doses that may be logged twice', async ({ page }) => {
  await openPreview(page, (tables) => {
    Object.assign(tables.cycleComponents[0], { id: 'replaced', timesOfDay: ['07:00'] });
    for (const [index, dose] of listDoses(tables).entries()) {
      const scheduledAt = dose.scheduledAt.replace('08:00', '07:00');
      Object.assign(dose, { id: `replaced-${index}`, componentId: 'replaced', scheduledAt });
    }
  });
  await captureSection(page, 'Your plans after Merge', 'import-preview-duplicates');
});

test('merge of a dose that shortens the next interval', async ({ page }) => {
  await openPreview(page, ({ cycleComponents, doses }) => {
    const takenDoses = doses.filter(
      ({ componentId, state }) => componentId === 'winter-1' && state === 'taken',
    );
    cycleComponents[1].weekdays = [1, 4];
    doses.push({
      ...takenDoses[0],
      id: 'added',
      scheduledAt: '2027-01-07T08:00',
      actualAt: '2027-01-07T08:00:00-05:00',
    });
  });
  await captureSection(page, 'Your plans after Merge', 'import-preview-short-interval');
});

test('replace', async ({ page }) => {
  await openPreview(page, (tables) => {
    addVialWithHalfConcentration(tables);
    for (const dose of listDoses(tables).filter(({ scheduledAt }) => scheduledAt > '2027-01-08')) {
      Object.assign(dose, { ...PENDING_DOSE_FIELDS, plannedAmount: 300 });
    }
  });
  await selectOption(page, 'Replace');
  await captureSection(page, 'This phone already has data', 'import-preview-replace');
  await pressButton(page, 'Replace');
  await captureScreen(page, 'import-replace-confirmation');
  await blockFileMethod(page, 'getByteCount');
  await pressButton(page, 'Delete and replace');
  await captureAtText(page, 'Copying photos', 'import-progress');
});
