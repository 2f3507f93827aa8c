import { getCalendars } from 'expo-localization';

import { createNow } from '@/domain/time';
import { addResumeListener, type AppLifecycleService } from '@/services/app-lifecycle-service';
import type { ClockService } from '@/services/clock-service';
import { startMinuteTimer } from '@/services/minute-timer';

// Hermes keeps the zone of its launch, so each reading asks the system instead.
function getTimeZone(): string {
  const [{ timeZone }] = getCalendars();
  if (timeZone === null) {
    throw new Error('getCalendars returned timeZone null; expected an IANA zone name.');
  }
  return timeZone;
}

export function createClockAdapter(appLifecycle: AppLifecycleService): ClockService {
  return {
    getNow: () => createNow(Date.now(), getTimeZone()),
    addListener: (listener) => {
      let stopTimer = startMinuteTimer(Date.now, listener);
      const removeResumeListener = addResumeListener(appLifecycle, () => {
        // Timers pause in the background, so the pending one no longer ends on a minute.
        stopTimer();
        stopTimer = startMinuteTimer(Date.now, listener);
        listener();
      });
      return () => {
        stopTimer();
        removeResumeListener();
      };
    },
  };
}
