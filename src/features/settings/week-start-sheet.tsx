import type { ReactElement } from 'react';

import { updatePreferences } from '@/db/settings';
import { listWeekdays, type Weekday } from '@/domain/dates';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useSettings } from '@/state/use-settings';
import { OptionRow } from '@/ui/option-row';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

export function WeekStartSheet(): ReactElement {
  const formatter = useFormatter();
  const { weekStart } = useSettings();
  const savePreferences = useDatabaseMutation(updatePreferences);
  const closeScreen = useCloseScreen();

  function selectWeekday(weekday: Weekday): void {
    if (savePreferences({ weekStart: weekday }).isSuccess) {
      closeScreen();
    }
  }

  return (
    <Sheet title="Week starts on">
      <RowGroup role="radiogroup">
        {listWeekdays(formatter.locale.firstWeekday).map((weekday) => (
          <OptionRow
            key={weekday}
            title={formatter.formatWeekday(weekday, 'weekday')}
            isSelected={weekday === weekStart}
            onPress={() => selectWeekday(weekday)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
