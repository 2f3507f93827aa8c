import { useAtomValue } from 'jotai';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';

import type { Database } from '@/db/database';
import { findNextPendingDose } from '@/db/dose-queries';
import { hasReminderAfter } from '@/db/reminders';
import type { LocalDateTime } from '@/domain/dates';
import type { Now } from '@/domain/time';
import { useServices } from '@/services/services-context';
import { reminderStatusAtom } from '@/state/runtime-atoms';
import { useRuntime } from '@/state/runtime-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import type { BannerProps } from '@/ui/banner';
import { logError } from '@/workflows/log-error';
import type { ReminderStatus } from '@/workflows/reminder-scheduler';

type ReminderProblem = 'denied' | 'undetermined' | 'syncFailed' | 'inexactAlarms';

interface ReminderBanners {
  /** Reminders will not arrive. */
  blockedBanner: BannerProps | null;
  /** Reminders will arrive, possibly late. */
  lateBanner: BannerProps | null;
}

function getProblem(status: ReminderStatus): ReminderProblem | null {
  if (status.permission !== 'granted') {
    return status.permission;
  }
  if (status.hasSyncFailed) {
    return 'syncFailed';
  }
  return status.canScheduleExactAlarms ? null : 'inexactAlarms';
}

function findRelevantProblem(
  database: Database,
  status: ReminderStatus,
  dateTime: LocalDateTime,
): ReminderProblem | null {
  const problem = getProblem(status);
  if (problem === null || hasReminderAfter(database, dateTime)) {
    return problem;
  }
  // A denial is hidden only from a user who turned "Remind me" off for every upcoming dose.
  return problem === 'denied' && !findNextPendingDose(database, dateTime) ? problem : null;
}

/** At most one of the two is set. */
export function useReminderBanners(now: Now): ReminderBanners {
  const { reminders } = useRuntime();
  const { systemSettings, toast } = useServices();
  const status = useAtomValue(reminderStatusAtom);
  const problem = useDatabaseQuery(findRelevantProblem, status, now.dateTime);

  function createSettingsAction(openSettings: () => Promise<void>): BannerProps['action'] {
    function reportFailure(error: unknown): void {
      logError('Opening the system settings failed.', error);
      toast.showError('Settings didn’t open');
    }
    return { title: 'Open Settings', onPress: () => void openSettings().catch(reportFailure) };
  }

  const banners: Record<ReminderProblem, BannerProps> = {
    denied: {
      icon: BellOff,
      message: 'Reminders are off',
      action: createSettingsAction(systemSettings.openAppSettings),
    },
    undetermined: {
      icon: BellOff,
      message: 'Reminders are off',
      action: { title: 'Turn on', onPress: () => void reminders.requestPermission() },
    },
    syncFailed: {
      icon: BellOff,
      tone: 'danger',
      message: 'Reminders couldn’t be set',
      action: { title: 'Retry', onPress: () => void reminders.rescheduleReminders() },
    },
    inexactAlarms: {
      icon: AlarmClock,
      message: 'Reminders may be late',
      action: createSettingsAction(systemSettings.openExactAlarmSettings),
    },
  };
  const banner = problem === null ? null : banners[problem];
  return problem === 'inexactAlarms'
    ? { blockedBanner: null, lateBanner: banner }
    : { blockedBanner: banner, lateBanner: null };
}
