import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { listPlannedReminders } from '@/db/reminders';
import { createNow, type Now } from '@/domain/time';
import { useServices } from '@/services/services-context';
import { useFormatter } from '@/state/formatter-context';
import { reminderStatusAtom } from '@/state/runtime-atoms';
import { useRuntime } from '@/state/runtime-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { useSettings } from '@/state/use-settings';
import { Banner } from '@/ui/banner';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { rowStyles } from '@/ui/row-styles';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { TEST_REMINDER_DELAY_SECONDS } from '@/workflows/reminder-notifications';

import { formatLeadTime } from './lead-time-text';
import { useReminderBanners } from './use-reminder-banners';

const TEST_TITLE = 'Send a test reminder';

function useNextReminderText(now: Now): string {
  const formatter = useFormatter();
  const { permission, hasSyncFailed } = useAtomValue(reminderStatusAtom);
  const [nextReminder] = useDatabaseQuery(listPlannedReminders, now);

  if (!nextReminder) {
    return 'None planned';
  }
  if (permission !== 'granted' || hasSyncFailed) {
    return 'Not set';
  }
  const { dateTime } = createNow(nextReminder.instant, now.timeZone);
  return formatter.formatRelativeDateTime(dateTime, now.date);
}

function TestReminderRow(): ReactElement {
  const { reminders } = useRuntime();
  const { toast } = useServices();

  async function sendTestReminder(): Promise<void> {
    const outcome = await reminders.sendTestReminder();
    if (outcome === 'scheduled') {
      toast.showSuccess(`Arrives in ${TEST_REMINDER_DELAY_SECONDS} seconds`);
    } else {
      toast.showError(outcome === 'denied' ? 'Allow notifications first' : 'Not sent. Try again.');
    }
  }

  return (
    <Touchable label={TEST_TITLE} style={rowStyles.row} onPress={() => void sendTestReminder()}>
      <Text variant="bodyStrong" color="accent">
        {TEST_TITLE}
      </Text>
    </Touchable>
  );
}

export function RemindersSection(): ReactElement {
  const now = useNow();
  const { reminderLeadMin } = useSettings();
  const nextReminderText = useNextReminderText(now);
  const { blockedBanner, lateBanner } = useReminderBanners(now);
  const banner = blockedBanner ?? lateBanner;

  return (
    <>
      <SectionHeader title="Reminders" />
      {banner && <Banner {...banner} />}
      <RowGroup>
        <ListRow
          title="Remind me"
          value={formatLeadTime(reminderLeadMin)}
          onPress={() => router.navigate('/lead-time')}
        />
        <ListRow title="Next reminder" value={nextReminderText} />
        <TestReminderRow />
      </RowGroup>
    </>
  );
}
