import { saveBlend } from '@/db/blends';
import { editDose } from '@/db/dose-edits';
import { saveJournalEntry } from '@/db/journal-entries';
import { saveMetricEntry } from '@/db/metric-entries';
import { saveMetricType } from '@/db/metric-types';
import { savePhoto } from '@/db/photos';
import { saveSideEffect } from '@/db/side-effects';
import { saveVial } from '@/db/vial-writes';
import { Formatter } from '@/domain/formatter';

import { buildVialInput } from '../../../dev/sample-data/sample-vials';
import {
  buildJournalEntry,
  buildMetricEntry,
  buildPhoto,
  buildSideEffect,
} from '../../../test/build-log-entries';
import { createTestCycle, type TestCycle } from '../../../test/create-test-cycle';
import { buildPrintJob } from './print-job';

function buildJob({ database, services, getCycle }: TestCycle, options = {}) {
  const { fileSystem, locale, clock } = services;
  const context = {
    database,
    fileSystem,
    formatter: new Formatter(locale.getLocale()),
    now: clock.getNow(),
  };
  return buildPrintJob(context, getCycle(), {
    includesPhotos: false,
    includesNotes: false,
    ...options,
  });
}

function extractText(html: string) {
  return html
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the body rows of the section with `title`, their cells separated by " | ". */
async function listRows(cycle: TestCycle, title: string, options = {}) {
  const { html } = await buildJob(cycle, options);
  const sectionHtml = html.split('<section').find((part) => part.includes(`<h2>${title}</h2>`));
  const rows = sectionHtml.match(/<tr><td.*?<\/tr>/gs);
  return rows.map((row) => extractText(row.replaceAll('</td><td', ' | <td')));
}

async function createCycleWithNotes(note: string) {
  const cycle = await createTestCycle({}, { notes: `${note} 1` });
  cycle.clock.setDateTime('2027-02-04T12:00');
  const doseId = cycle.getDoseAt('2027-02-03T08:00').id;
  cycle.commitWrite(editDose, { doseId, outcome: { state: 'skipped' }, note: `${note} 3` });
  const startedAt = '2027-02-02T09:00:00-05:00';
  cycle.commitWrite(saveSideEffect, buildSideEffect({ startedAt, notes: `${note} 2` }));
  cycle.commitWrite(saveJournalEntry, buildJournalEntry({ date: '2027-02-04', text: `${note} 4` }));
  return cycle;
}

async function createCycleWithPhoto(bytes = new Uint8Array([1, 2, 3])) {
  const cycle = await createTestCycle();
  cycle.clock.setDateTime('2027-02-04T12:00');
  cycle.services.fileSystem.setBytes('/documents/photos/a.jpg', bytes);
  cycle.commitWrite(savePhoto, buildPhoto({ id: 'a', date: '2027-02-02' }));
  return cycle;
}

function saveRecipe(cycle: TestCycle, kpvAmount: number) {
  cycle.commitWrite(saveBlend, {
    id: 'blend-1',
    name: 'Repair',
    ingredients: [
      { catalogId: 'kpv', customName: null, amount: kpvAmount, unit: 'mg' },
      { catalogId: 'tb-500', customName: null, amount: 2, unit: 'mg' },
    ],
  });
}

describe('plan', () => {
  it('gives the date of each amount step', async () => {
    const amountSteps = [{ startDayIndex: 5, amount: 500 }];
    const cycle = await createTestCycle({ startOffsetDays: 2, amountSteps });

    expect(await listRows(cycle, 'Plan')).toEqual([
      'BPC-157 | 250 mcg 500 mcg from Feb 8 | Daily 8:00 AM | Feb 3 – Feb 12, 2027',
    ]);
  });

  it('gives the open vial of a component that has not started', async () => {
    const cycle = await createTestCycle({ amount: 10, unit: 'units' });
    cycle.commitWrite(saveVial, buildVialInput({ mixedDate: '2027-01-31' }));

    const [row] = await listRows(cycle, 'Plan');

    expect(row).toContain('BPC-157 Open vial: 5 mg in 2 mL | 10 units |');
  });

  it('gives the recipe that the cycle used, after the blend was changed', async () => {
    const cycle = await createTestCycle();
    saveRecipe(cycle, 5);
    cycle.editComponent({ catalogId: null, blendId: 'blend-1' });
    cycle.takeDosesUntil('2027-02-01T12:00');
    saveRecipe(cycle, 9);

    const [row] = await listRows(cycle, 'Plan');

    expect(row).toContain('Repair One vial holds 5 mg of KPV + 2 mg of TB-500 |');
  });
});

describe('dose list', () => {
  it('lists the doses that have been due', async () => {
    const cycle = await createTestCycle();
    cycle.clock.setDateTime('2027-02-01T08:04');
    cycle.takeDose('2027-02-01T08:00');
    cycle.clock.setDateTime('2027-02-03T12:00');
    cycle.skipDose('2027-02-02T08:00');

    expect(await listRows(cycle, 'Dose list')).toEqual([
      'Feb 1, 2027 | 8:00 AM | BPC-157 | 250 mcg | Taken at 8:04 AM',
      'Feb 2, 2027 | 8:00 AM | BPC-157 | – | Skipped',
      'Feb 3, 2027 | 8:00 AM | BPC-157 | – | Missed',
    ]);
  });

  it('lists a rescheduled dose once', async () => {
    const cycle = await createTestCycle();
    cycle.rescheduleDose('2027-02-01T08:00', '2027-02-01T20:00');
    cycle.takeDosesUntil('2027-02-01T22:00');

    expect(await listRows(cycle, 'Dose list')).toEqual([
      'Feb 1, 2027 | 8:00 PM | BPC-157 | 250 mcg | Taken moved from Feb 1, 8:00 AM',
    ]);
  });

  it.each([
    ['Dose list', 'Feb 1, 2027 | 8:00 AM | BPC-157 | 250 mcg | Taken'],
    ['Extra doses', 'Feb 1, 2027 | 11:00 AM | BPC-157 | 100 mcg | Taken'],
    ['Totals', 'BPC-157 | 1 of 1 | 0 | 0 | 250 mcg | 100 mcg in 1 dose'],
  ])('separates an extra dose from the plan in "%s"', async (title, expectedRow) => {
    const cycle = await createTestCycle();
    cycle.takeDosesUntil('2027-02-01T12:00');
    cycle.logExtraDose('2027-02-01T11:00');

    expect(await listRows(cycle, title)).toEqual([expectedRow]);
  });

  it('gives the mixture of a dose in syringe units', async () => {
    const cycle = await createTestCycle({ amount: 10, unit: 'units' });
    cycle.commitWrite(saveVial, buildVialInput({ mixedDate: '2027-01-31' }));
    cycle.takeDosesUntil('2027-02-01T12:00');

    const [row] = await listRows(cycle, 'Dose list');

    expect(row).toContain('| 10 units of 5 mg in 2 mL |');
  });

  it('groups more than 1500 doses by week', async () => {
    const schedule = { durationDays: 189, timesOfDay: ['07:00', '12:00', '17:00', '22:00'] };
    const components = [schedule, { ...schedule, catalogId: 'kpv' }];
    const cycle = await createTestCycle({}, { components });
    cycle.takeDosesUntil('2027-09-01T12:00');

    const rows = await listRows(cycle, 'Doses by week');

    expect(rows.slice(52)).toEqual([
      'Aug 2, 2027 | BPC-157 | 28 of 28 | 0 | 0 | 7 mg',
      'Aug 2, 2027 | KPV | 0 of 28 | 0 | 28 | –',
    ]);
  });
});

describe('notes', () => {
  it('omits every note without includesNotes', async () => {
    const { html } = await buildJob(await createCycleWithNotes('Private'));

    expect(html).not.toContain('Private');
  });

  it('lists the notes in date order, without the journal', async () => {
    const cycle = await createCycleWithNotes('Private');

    expect(await listRows(cycle, 'Notes', { includesNotes: true })).toEqual([
      'Feb 1, 2027 | This cycle | Private 1',
      'Feb 2, 2027 | Headache | Private 2',
      'Feb 3, 2027 | BPC-157 | Private 3',
    ]);
  });
});

describe('photos', () => {
  it('omits them without includesPhotos', async () => {
    const { html } = await buildJob(await createCycleWithPhoto());

    expect(html).not.toContain('<img');
  });

  it('embeds every byte of a large file', async () => {
    const bytes = Uint8Array.from({ length: 500_000 }, (_, index) => index % 251);

    const { html } = await buildJob(await createCycleWithPhoto(bytes), { includesPhotos: true });

    expect(html).toContain(`"data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}"`);
  });

  it('says that a missing file cannot be shown', async () => {
    const cycle = await createCycleWithPhoto();
    await cycle.services.fileSystem.deletePath('/documents/photos/a.jpg');

    const { html } = await buildJob(cycle, { includesPhotos: true });

    expect(html).toContain('This photo can’t be shown.');
  });
});

it('escapes markup in every name and note', async () => {
  const text = '<script>';
  const cycle = await createCycleWithNotes(text);
  const ingredients = [{ catalogId: null, customName: text, amount: 1, unit: 'mg' as const }];
  cycle.commitWrite(saveBlend, { id: 'blend-1', name: text, ingredients });
  cycle.editComponent({ id: 'cycle-1-1', catalogId: null, blendId: 'blend-1' });
  cycle.editPlan({ name: text });
  cycle.commitWrite(saveSideEffect, buildSideEffect({ id: 'side-effect-2', name: text }));
  cycle.commitWrite(saveMetricType, { id: 'type-1', name: text, unitKind: 'none' });
  cycle.commitWrite(saveMetricEntry, buildMetricEntry({ typeId: 'type-1' }));

  const { html } = await buildJob(cycle, { includesNotes: true });

  expect(new Set(html.match(/(<|&#60;)script(>|&#62;)/g))).toEqual(new Set(['&#60;script&#62;']));
});

it.each([
  ['en-US', 612],
  ['fr-CA', 612],
  ['en-GB', 595],
  ['de', 595],
])('uses the page width for %s', async (languageTag, expectedWidth) => {
  const cycle = await createTestCycle();
  cycle.services.locale.setLocale({ languageTag });

  expect((await buildJob(cycle)).pageWidth).toBe(expectedWidth);
});
