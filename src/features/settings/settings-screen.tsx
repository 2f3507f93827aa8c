import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';

import { PreferencesSection } from './preferences-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <PreferencesSection />
      <SectionHeader title="About" />
      <RowGroup>
        <ListRow title="Disclaimer" onPress={() => router.navigate('/disclaimer')} />
      </RowGroup>
    </Screen>
  );
}
