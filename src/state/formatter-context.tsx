import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { isJsonEqual } from '@/domain/equality';
import { Formatter } from '@/domain/formatter';
import { useServices } from '@/services/services-context';

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, locale } = useServices();
  const [formatter, setFormatter] = useState(() => new Formatter(locale.getLocale()));

  // Android changes the region and the 24-hour setting without restarting the app.
  useEffect(
    () =>
      clock.addListener(() => {
        const currentLocale = locale.getLocale();
        if (!isJsonEqual(currentLocale, formatter.locale)) {
          setFormatter(new Formatter(currentLocale));
        }
      }),
    [clock, formatter, locale],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (formatter === null) {
    throw new Error('useFormatter was called outside FormatterProvider.');
  }
  return formatter;
}
