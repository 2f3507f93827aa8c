import { parse } from 'papaparse';

import { saveCheckIn } from '@/db/check-ins';
import { editDose } from '@/db/dose-edits';
import { saveMetricEntry } from '@/db/metric-entries';
import { saveSideEffect } from '@/db/side-effects';
import {
  countSpreadsheetRows,
  SPREADSHEET_KINDS,
  type SpreadsheetKind,
} from '@/db/spreadsheet-counts';
import { saveVial } from '@/db/vial-writes';
import { Formatter } from '@/domain/formatter';

import { loadSampleData } from '../../../dev/sample-data/load-sample-data';
import { buildVialInput } from '../../../dev/sample-data/sample-vials';
import { buildMetricEntry, buildSideEffect } from '../../../test/build-log-entries';
import { createTestApp, type TestApp } from '../../../test/create-test-app';
import { createTestCycle } from '../../../test/create-test-cycle';
import { buildSpreadsheet } from './spreadsheet-tables';

function buildCsv({ database, services }: TestApp, kind: SpreadsheetKind) {
  const formatter = new Formatter(services.locale.getLocale());
  return buildSpreadsheet({ database, formatter, now: services.clock.getNow() }, kind).content;
}

function listLines(app: TestApp, kind: SpreadsheetKind) {
  return buildCsv(app, kind).replace('\uFEFF', '').split('\r\n');
}

function listRecords(app: TestApp, kind: SpreadsheetKind) {
  return parse<Record<string, string>>(buildCsv(app, kind), { header: true }).data;
}

describe('doses', () => {
  it('writes the plan and the outcome of a taken dose', async () => {
    const cycle = await createTestCycle();
    cycle.commitWrite(saveVial, buildVialInput({ mixedDate: '2027-01-31' }));
    cycle.clock.setDateTime('2027-02-01T12:00');
    cycle.commitWrite(editDose, {
      doseId: cycle.getDoseAt('2027-02-01T08:00').id,
      outcome: {
        state: 'taken',
        takenAt: '2027-02-01T08:20',
        amount: 212.5,
        unit: 'mcg',
        site: 'leftThigh',
      },
      note: 'Stung',
    });

    expect(listLines(cycle, 'doses').slice(0, 2)).toEqual([
      'Date,Time,Cycle,Item,Status,Planned amount,Amount taken,Unit,Taken at,Rescheduled from,Extra dose,Site,Vial,Blend per vial,Note',
      '2027-02-01,08:00,Winter recovery,BPC-157,Taken,250,212.5,mcg,2027-02-01 08:20,,No,Left thigh,5 mg in 2 mL,,Stung',
    ]);
  });

  it('has no amount taken for a skipped, missed or planned dose', async () => {
    const cycle = await createTestCycle({ durationDays: 3 });
    cycle.clock.setDateTime('2027-02-02T12:00');
    cycle.skipDose('2027-02-01T08:00');

    expect(listRecords(cycle, 'doses')).toMatchObject([
      { Status: 'Skipped', 'Amount taken': '' },
      { Status: 'Missed', 'Amount taken': '' },
      { Status: 'Planned', 'Amount taken': '' },
    ]);
  });

  it('has one row for a rescheduled dose', async () => {
    const cycle = await createTestCycle({ durationDays: 1 });
    cycle.rescheduleDose('2027-02-01T08:00', '2027-02-02T20:00');

    expect(listRecords(cycle, 'doses')).toMatchObject([
      { Date: '2027-02-02', Time: '20:00', 'Rescheduled from': '2027-02-01 08:00' },
    ]);
  });

  it('keeps the notes of both a rescheduled dose and its moved dose', async () => {
    const cycle = await createTestCycle({ durationDays: 1 });
    cycle.rescheduleDose('2027-02-01T08:00', '2027-02-02T20:00');
    const [original, moved] = cycle.listDoses();
    cycle.commitWrite(editDose, {
      doseId: original.id,
      outcome: { state: 'rescheduled' },
      note: 'Away',
    });
    cycle.commitWrite(editDose, { doseId: moved.id, outcome: { state: 'pending' }, note: 'Home' });

    expect(listRecords(cycle, 'doses')).toMatchObject([{ Note: 'Away\nHome' }]);
  });

  it('marks an extra dose, which has no planned amount', async () => {
    const cycle = await createTestCycle();
    cycle.logExtraDose('2027-01-31T11:00');

    expect(listRecords(cycle, 'doses')[0]).toMatchObject({
      'Extra dose': 'Yes',
      'Planned amount': '',
      'Amount taken': '100',
    });
  });
});

it.each([
  [{}, ['Date,Metric,Value,Unit', '2027-01-07,Waist,33.5,in', '2027-01-08,Weight,181.6,lb']],
  [
    { usesMetricSystem: true, decimalSeparator: ',' },
    ['Date;Metric;Value;Unit', '2027-01-07;Waist;85;cm', '2027-01-08;Weight;82,35;kg'],
  ],
])(
  'writes metrics in the units and number format of the locale %j',
  async (locale, expectedLines) => {
    const app = await createTestApp({ locale });
    app.commitWrite(saveMetricEntry, buildMetricEntry({ valueSI: 82.35 }));
    app.commitWrite(
      saveMetricEntry,
      buildMetricEntry({ typeId: 'waist', date: '2027-01-07', valueSI: 0.85 }),
    );

    expect(listLines(app, 'metrics')).toEqual(expectedLines);
  },
);

it('leaves the values that a check-in lacks empty', async () => {
  const app = await createTestApp();
  app.commitWrite(saveCheckIn, { date: '2027-01-08', mood: 4, note: 'Müde' });
  app.commitWrite(saveCheckIn, { date: '2027-01-07', sleepHours: 0, sleepQuality: 1 });

  expect(listLines(app, 'checkIns')).toEqual([
    'Date,Mood (1-5),Sleep (hours),Sleep quality (1-5),Note',
    '2027-01-07,,0,1,',
    '2027-01-08,4,,,Müde',
  ]);
});

it('writes ongoing and ended side effects with their times as recorded', async () => {
  const app = await createTestApp();
  app.commitWrite(saveSideEffect, buildSideEffect());
  app.commitWrite(
    saveSideEffect,
    buildSideEffect({
      id: 'side-effect-2',
      startedAt: '2027-01-06T23:30:00+01:00',
      durationMinutes: 90,
    }),
  );

  expect(listLines(app, 'sideEffects')).toEqual([
    'Date,Time,Side effect,Severity (1-5),Duration (minutes),Ongoing,Note',
    '2027-01-05,09:00,Headache,2,,Yes,',
    '2027-01-06,23:30,Headache,2,90,No,',
  ]);
});

describe('with the design sample', () => {
  let app: TestApp;

  beforeAll(async () => {
    app = await createTestApp();
    await loadSampleData(app.services, 'design');
  });

  it.each(SPREADSHEET_KINDS)('has as many rows of %s as countSpreadsheetRows returns', (kind) => {
    expect(listRecords(app, kind)).toHaveLength(countSpreadsheetRows(app.database)[kind]);
  });

  it('writes the recipe of a blend', () => {
    const record = listRecords(app, 'doses').find(({ Item }) => Item === 'Night blend');

    expect(record['Blend per vial']).toBe('5 mg of CJC-1295 (no DAC) + 5 mg of Ipamorelin');
  });
});
