import { buildMetricEntry } from '../../test/build-log-entries';
import { createTestApp, type TestApp } from '../../test/create-test-app';
import { saveMetricEntry } from './metric-entries';
import {
  countMetricEntries,
  deleteMetricType,
  getMetricType,
  listMetricTypes,
  saveMetricType,
} from './metric-types';

const CALF = { id: 'calf', name: 'Calf', unitKind: 'length' } as const;

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  app.commitWrite(saveMetricType, CALF);
  app.commitWrite(
    saveMetricEntry,
    buildMetricEntry({ id: 'calf-1', typeId: 'calf', valueSI: 0.4 }),
  );
});

it('lists the seven built-in types before the custom ones', () => {
  const names = listMetricTypes(app.database).map(({ name }) => name);

  expect(names).toEqual(['Weight', 'Waist', 'Body fat', 'Hips', 'Chest', 'Arm', 'Thigh', 'Calf']);
});

it('renames a type that has entries', () => {
  app.commitWrite(saveMetricType, { ...CALF, name: 'Left calf' });

  expect(getMetricType(app.database, 'calf').name).toBe('Left calf');
});

it('refuses another unit kind for a type that has entries', () => {
  expect(() => app.commitWrite(saveMetricType, { ...CALF, unitKind: 'mass' })).toThrow(/unitKind/);
});

it('refuses to change a built-in type', () => {
  expect(() => app.commitWrite(saveMetricType, { ...CALF, id: 'waist' })).toThrow(/built in/);
});

it('deletes the entries of a deleted type', () => {
  app.commitWrite(deleteMetricType, 'calf');

  expect(countMetricEntries(app.database, 'calf')).toBe(0);
});

it('never deletes a built-in type', () => {
  app.commitWrite(saveMetricEntry, buildMetricEntry());

  app.commitWrite(deleteMetricType, 'weight');

  expect(countMetricEntries(app.database, 'weight')).toBe(1);
});
