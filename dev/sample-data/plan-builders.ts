import type { NamedComponent } from '@/domain/component';
import type { CyclePlan } from '@/domain/cycle';
import { getItemName } from '@/domain/item';

export type ComponentOverrides = Partial<NamedComponent>;

/** Defaults to BPC-157, 250 mcg, daily at 08:00 for 10 days. */
export function buildComponent(overrides: ComponentOverrides = {}): NamedComponent {
  const { blendId = null, customName = null } = overrides;
  const { catalogId = blendId === null && customName === null ? 'bpc-157' : null } = overrides;
  return {
    id: 'component-1',
    cycleId: 'cycle-1',
    sortIndex: 0,
    catalogId,
    blendId,
    customName,
    itemName: getItemName({ catalogId, customName }, 'Blend'),
    amount: 250,
    unit: 'mcg',
    amountSteps: [],
    frequency: 'daily',
    everyN: null,
    weekdays: null,
    timesPerWeek: null,
    activeDayCount: null,
    inactiveDayCount: null,
    timesOfDay: ['08:00'],
    startOffsetDays: 0,
    durationDays: 10,
    anchorDate: null,
    pauses: [],
    reminderOn: true,
    stoppedAt: null,
    ...overrides,
  };
}

export interface CycleOverrides extends Partial<Omit<CyclePlan, 'components'>> {
  components?: ComponentOverrides[];
}

/** Defaults to one default component from 2027-02-01. Component ids are `<cycle id>-<index>`. */
export function buildCyclePlan(overrides: CycleOverrides = {}): CyclePlan {
  const { id = 'cycle-1', components = [{}] } = overrides;
  return {
    name: 'Winter recovery',
    startDate: '2027-02-01',
    notes: null,
    ...overrides,
    id,
    components: components.map((component, sortIndex) =>
      buildComponent({ id: `${id}-${sortIndex}`, cycleId: id, sortIndex, ...component }),
    ),
  };
}
