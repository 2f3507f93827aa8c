import { getCalendars, getLocales } from 'expo-localization';

import { createLocaleAdapter } from './locale-adapter';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

it('converts the system locale, numbering Monday 1', () => {
  jest
    .mocked(getLocales)
    .mockReturnValue([
      { languageTag: 'de-DE', decimalSeparator: ',', measurementSystem: 'metric' },
    ]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);

  const locale = createLocaleAdapter().getLocale();

  expect(locale).toEqual({
    languageTag: 'de-DE',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
    usesMetricSystem: true,
  });
});
