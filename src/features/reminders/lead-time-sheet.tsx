import type { ReactElement } from 'react';

import { updatePreferences } from '@/db/settings';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useSettings } from '@/state/use-settings';
import { OptionRow } from '@/ui/option-row';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

import { formatLeadTime } from './lead-time-text';

const LEAD_MINUTE_OPTIONS = [0, 5, 10, 15, 30, 60, 120];

export function LeadTimeSheet(): ReactElement {
  const { reminderLeadMin } = useSettings();
  const savePreferences = useDatabaseMutation(updatePreferences);
  const closeScreen = useCloseScreen();

  function selectLeadTime(leadMinutes: number): void {
    if (savePreferences({ reminderLeadMin: leadMinutes }).isSuccess) {
      closeScreen();
    }
  }

  return (
    <Sheet title="Remind me" subtitle="For every item with reminders on">
      <RowGroup role="radiogroup">
        {LEAD_MINUTE_OPTIONS.map((leadMinutes) => (
          <OptionRow
            key={leadMinutes}
            title={formatLeadTime(leadMinutes)}
            isSelected={leadMinutes === reminderLeadMin}
            onPress={() => selectLeadTime(leadMinutes)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
