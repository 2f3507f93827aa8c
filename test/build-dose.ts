import { PENDING_DOSE_FIELDS, type Dose } from '@/domain/dose';

/** Defaults to a pending dose of 250 mcg on 2027-02-08 at 08:00. */
export function buildDose(overrides: Partial<Dose> = {}): Dose {
  return {
    ...PENDING_DOSE_FIELDS,
    id: 'dose-1',
    componentId: 'component-1',
    scheduledAt: '2027-02-08T08:00',
    plannedAmount: 250,
    unit: 'mcg',
    origin: 'plan',
    note: null,
    editedAt: null,
    ...overrides,
  };
}
