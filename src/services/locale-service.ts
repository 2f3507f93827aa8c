import type { Locale } from '@/domain/locale';

export interface LocaleService {
  getLocale: () => Locale;
}
