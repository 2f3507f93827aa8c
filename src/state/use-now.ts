import { useCallback, useState } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { Now } from '@/domain/time';
import { useServices } from '@/services/services-context';

import { useFocusedSubscription } from './use-focused-subscription';

function isSameMinute(first: Now, second: Now): boolean {
  return first.dateTime === second.dateTime && first.timeZone === second.timeZone;
}

function isSameDate(first: Now, second: Now): boolean {
  return first.date === second.date;
}

function useClockReading(isEquivalent: (first: Now, second: Now) => boolean): Now {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  const updateNow = useCallback(() => {
    const currentNow = clock.getNow();
    setNow((previousNow) => (isEquivalent(previousNow, currentNow) ? previousNow : currentNow));
  }, [clock, isEquivalent]);
  useFocusedSubscription(clock.addListener, updateNow);

  return now;
}

/** Updates each minute and on resume, while the screen has focus. */
export function useNow(): Now {
  return useClockReading(isSameMinute);
}

/** Like `useNow`, but renders again only when the date changes. */
export function useToday(): LocalDate {
  return useClockReading(isSameDate).date;
}
