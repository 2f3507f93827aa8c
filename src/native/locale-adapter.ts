import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleService } from '@/services/locale-service';

export function createLocaleAdapter(): LocaleService {
  return {
    getLocale: () => {
      const [locale] = getLocales();
      const [calendar] = getCalendars();
      return {
        languageTag: locale.languageTag,
        decimalSeparator: locale.decimalSeparator ?? '.',
        uses24HourClock: calendar.uses24hourClock ?? false,
        // expo-localization numbers Sunday 1; the app numbers it 0.
        firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
        usesMetricSystem: locale.measurementSystem !== 'us',
      };
    },
  };
}
