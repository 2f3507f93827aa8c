import { createTestApp } from '../../test/create-test-app';
import {
  acceptDisclaimer,
  getSettings,
  insertDefaultSettings,
  updatePreferences,
} from './settings';

it.each([
  [
    { usesMetricSystem: false, firstWeekday: 0 },
    { massUnit: 'lb', lengthUnit: 'in', weekStart: 0 },
  ],
  [
    { usesMetricSystem: true, firstWeekday: 1 },
    { massUnit: 'kg', lengthUnit: 'cm', weekStart: 1 },
  ],
])('takes the defaults from the locale %j', async (locale, expected) => {
  const { database } = await createTestApp({ locale });

  expect(getSettings(database)).toMatchObject(expected);
});

it('keeps a changed preference at the next launch', async () => {
  const { database, services, commitWrite } = await createTestApp();
  commitWrite(updatePreferences, { weekStart: 6 });

  insertDefaultSettings(database, services.locale.getLocale());

  expect(getSettings(database).weekStart).toBe(6);
});

it.each([{ weekStart: 7 }, { reminderLeadMin: -1 }])(
  'refuses the preference %j',
  async (changes) => {
    const { commitWrite } = await createTestApp();

    expect(() => commitWrite(updatePreferences, changes)).toThrow('violates rule');
  },
);

it('records when the disclaimer was accepted', async () => {
  const { database, commitWrite } = await createTestApp({ now: '2027-01-08T09:41' });

  commitWrite(acceptDisclaimer, undefined);

  expect(getSettings(database).disclaimerAcceptedAt).toBe('2027-01-08T09:41:00-05:00');
});
