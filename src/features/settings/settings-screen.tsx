import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { PurchaseCard } from '@/features/purchase/purchase-card';
import { RemindersSection } from '@/features/reminders/reminders-section';
import { AfterPaint } from '@/state/after-paint';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';

import { DataSection } from './data-section';
import { PreferencesSection } from './preferences-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <PurchaseCard />
      <PreferencesSection />
      <RemindersSection />
      <DataSection />
      <AfterPaint>
        <SectionHeader title="About" />
        <RowGroup>
          <ListRow icon={ShieldCheck} title="Privacy" onPress={() => router.navigate('/privacy')} />
          <ListRow
            icon={FileText}
            title="Disclaimer"
            onPress={() => router.navigate('/disclaimer')}
          />
        </RowGroup>
      </AfterPaint>
    </Screen>
  );
}
