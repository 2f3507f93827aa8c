import type { Locale } from '@/domain/locale';
import type { LocaleService } from '@/services/locale-service';

const DEFAULT_LOCALE: Locale = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  uses24HourClock: false,
  firstWeekday: 1,
  usesMetricSystem: false,
};

export class FakeLocaleService implements LocaleService {
  private locale = DEFAULT_LOCALE;

  getLocale = (): Locale => this.locale;

  /** Fields that `overrides` omits take their defaults. */
  setLocale(overrides: Partial<Locale>): void {
    this.locale = { ...DEFAULT_LOCALE, ...overrides };
  }
}
