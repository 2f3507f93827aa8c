import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFormatter } from '@/state/formatter-context';
import { useSettings } from '@/state/use-settings';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';

export function SettingsScreen(): ReactElement {
  const formatter = useFormatter();
  const { weekStart } = useSettings();

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <SectionHeader title="Preferences" />
      <RowGroup>
        <ListRow
          title="Week starts on"
          value={formatter.formatWeekday(weekStart, 'weekday')}
          onPress={() => router.navigate('/week-start')}
        />
      </RowGroup>
      <SectionHeader title="About" />
      <RowGroup>
        <ListRow title="Disclaimer" onPress={() => router.navigate('/disclaimer')} />
      </RowGroup>
    </Screen>
  );
}
