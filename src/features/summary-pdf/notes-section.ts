import { countDaysBetween, getDatePart, type LocalDate } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';

import { renderSection, renderTable, type Column } from './elements';
import type { Markup } from './markup';
import type { Report } from './report';

const COLUMNS: Column[] = [
  { title: 'Date', layout: 'compact' },
  { title: 'About' },
  { title: 'Note' },
];

interface Note {
  date: LocalDate;
  subject: string;
  text: string | null;
}

function listNotes({ cycle, dueEntries, extraEntries, sideEffects }: Report): Note[] {
  const cycleNote = { date: cycle.startDate, subject: 'This cycle', text: cycle.notes };
  const doseNotes = [...dueEntries, ...extraEntries].map(({ dose, component, note }) => ({
    date: getDoseDate(dose),
    subject: component.itemName,
    text: note,
  }));
  const sideEffectNotes = [...sideEffects.during, ...sideEffects.after].map(
    ({ startedAt, name, notes }) => ({ date: getDatePart(startedAt), subject: name, text: notes }),
  );
  return [cycleNote, ...doseNotes, ...sideEffectNotes]
    .filter(({ text }) => text !== null)
    .sort((first, second) => countDaysBetween(second.date, first.date));
}

export function renderNotesSection(report: Report, formatter: Formatter): Markup | null {
  const rows = listNotes(report).map(({ date, subject, text }) => [
    formatter.formatDate(date, 'monthDayYear'),
    subject,
    text,
  ]);
  if (rows.length === 0) {
    return null;
  }
  return renderSection({ title: 'Notes', content: renderTable(COLUMNS, rows) });
}
