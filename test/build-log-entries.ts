import type { JournalEntry } from '@/domain/journal';
import type { MetricEntry } from '@/domain/metric';
import type { Photo } from '@/domain/photo';
import type { SideEffect } from '@/domain/side-effect';

type MetricInput = Omit<MetricEntry, 'createdAt'>;
type JournalInput = Omit<JournalEntry, 'updatedAt'>;

const TODAY = '2027-01-08';

/** Defaults to a weight of 80 kg. The id is derived from the date. */
export function buildMetricEntry(overrides: Partial<MetricInput> = {}): MetricInput {
  const { date = TODAY } = overrides;
  return { id: `metric-${date}`, typeId: 'weight', date, valueSI: 80, ...overrides };
}

/** Defaults to a mild, ongoing headache since 2027-01-05 09:00 in New York. */
export function buildSideEffect(overrides: Partial<SideEffect> = {}): SideEffect {
  return {
    id: 'side-effect-1',
    name: 'Headache',
    severity: 2,
    startedAt: '2027-01-05T09:00:00-05:00',
    ongoing: overrides.durationMinutes === undefined,
    durationMinutes: null,
    notes: null,
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<JournalInput> = {}): JournalInput {
  const { date = TODAY } = overrides;
  return { id: `journal-${date}`, date, text: 'A quiet day.', ...overrides };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const { date = TODAY, id = `photo-${date}` } = overrides;
  return { id, date, fileName: `${id}.jpg`, width: 32, height: 24, note: null, ...overrides };
}
