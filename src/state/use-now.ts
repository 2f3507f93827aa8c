import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { Now } from '@/domain/time';
import { useServices } from '@/services/services-context';

function isSameMinute(first: Now, second: Now): boolean {
  return first.dateTime === second.dateTime && first.timeZone === second.timeZone;
}

function isSameDate(first: Now, second: Now): boolean {
  return first.date === second.date;
}

function useClockReading(isEquivalent: (first: Now, second: Now) => boolean): Now {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useFocusEffect(
    useCallback(() => {
      function updateNow(): void {
        const currentNow = clock.getNow();
        setNow((previousNow) => (isEquivalent(previousNow, currentNow) ? previousNow : currentNow));
      }
      updateNow();
      return clock.addListener(updateNow);
    }, [clock, isEquivalent]),
  );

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
