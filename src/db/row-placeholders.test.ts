import { sql } from 'drizzle-orm';

import { createTestCycle } from '../../test/create-test-cycle';

it.each([
  [{ reminderOn: true }, { reminderOn: 1 }],
  [{ reminderOn: false }, { reminderOn: 0 }],
  [{ timesOfDay: ['08:00', '20:00'] }, { timesOfDay: '["08:00","20:00"]' }],
  [{ weekdays: null }, { weekdays: null }],
])('stores %j as %j through a prepared insert', async (fields, expectedValues) => {
  const { database } = await createTestCycle(fields);

  expect(database.get(sql`select * from cycleComponents`)).toMatchObject(expectedValues);
});
