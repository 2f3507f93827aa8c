import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFormatter } from '@/state/formatter-context';
import { useSettings } from '@/state/use-settings';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';

export function PreferencesSection(): ReactElement {
  const formatter = useFormatter();
  const { weekStart } = useSettings();

  return (
    <>
      <SectionHeader title="Preferences" />
      <RowGroup>
        <ListRow
          title="Week starts on"
          value={formatter.formatWeekday(weekStart, 'weekday')}
          onPress={() => router.navigate('/week-start')}
        />
      </RowGroup>
    </>
  );
}
