import { buildComponent } from '../../dev/sample-data/plan-builders';
import { componentSchema } from './component';

function findViolatedRule(overrides: object) {
  const { itemName: _itemName, ...row } = buildComponent();
  return componentSchema.validate({ ...row, ...overrides }).error?.details[0]?.type;
}

function buildSteps(...dayIndexes: number[]) {
  return dayIndexes.map((startDayIndex) => ({ startDayIndex, amount: 1 }));
}

it.each([
  { amount: 100000 },
  { durationDays: 365, startOffsetDays: 365 },
  { timesOfDay: ['00:00', '06:00', '12:00', '23:59'] },
  { frequency: 'everyNDays', everyN: 1 },
  { frequency: 'everyNDays', everyN: 365 },
  { frequency: 'weekdays', weekdays: [0, 6] },
  { frequency: 'timesPerWeek', timesPerWeek: 7 },
  { frequency: 'intermittent', activeDayCount: 5, inactiveDayCount: 2 },
  { catalogId: null, customName: 'Vitamin B12' },
  { catalogId: null, blendId: 'blend-1' },
  { amountSteps: buildSteps(3, 5) },
  { pauses: [{ startDate: '2027-02-04', endDate: '2027-02-04', keepsDoseCount: true }] },
])('accepts a component with %j', (overrides) => {
  expect(findViolatedRule(overrides)).toBeUndefined();
});

it.each([
  [{ amount: 0 }, 'number.greater'],
  [{ amount: 100000.5 }, 'number.max'],
  [{ amount: '250' }, 'number.base'],
  [{ unit: 'g' }, 'any.only'],
  [{ durationDays: 0 }, 'number.min'],
  [{ durationDays: 366 }, 'number.max'],
  [{ startOffsetDays: -1 }, 'number.min'],
  [{ startOffsetDays: 366 }, 'number.max'],
  [{ timesOfDay: [] }, 'array.min'],
  [{ timesOfDay: ['08:00', '08:00'] }, 'array.unique'],
  [{ timesOfDay: ['01:00', '02:00', '03:00', '04:00', '05:00'] }, 'array.max'],
  [{ timesOfDay: ['24:00'] }, 'string.pattern.base'],
  [{ frequency: 'everyNDays', everyN: 0 }, 'number.min'],
  [{ frequency: 'everyNDays', everyN: 366 }, 'number.max'],
  [{ frequency: 'everyNDays', everyN: null }, 'number.base'],
  [{ frequency: 'daily', everyN: 3 }, 'any.only'],
  [{ frequency: 'weekdays', weekdays: [] }, 'array.min'],
  [{ frequency: 'weekdays', weekdays: [7] }, 'number.max'],
  [{ frequency: 'timesPerWeek', timesPerWeek: 8 }, 'number.max'],
  [{ frequency: 'intermittent', activeDayCount: 5, inactiveDayCount: 0 }, 'number.min'],
  [{ catalogId: null }, 'object.missing'],
  [{ catalogId: 'unknown' }, 'any.only'],
  [{ customName: 'Vitamin B12' }, 'object.xor'],
  [{ amountSteps: buildSteps(5, 3) }, 'array.sort'],
  [{ amountSteps: buildSteps(3, 3) }, 'array.unique'],
  [
    { pauses: [{ startDate: '2027-02-06', endDate: '2027-02-04', keepsDoseCount: true }] },
    'custom',
  ],
  [{ pauses: [{ startDate: '2027-02-06' }] }, 'any.required'],
  [{ reminderOn: undefined }, 'any.required'],
])('refuses a component with %j by the rule %s', (overrides, expectedRule) => {
  expect(findViolatedRule(overrides)).toBe(expectedRule);
});
