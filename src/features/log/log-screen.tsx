import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentType, type ReactElement } from 'react';

import { CheckInsTab } from '@/features/check-ins/check-ins-tab';
import { JournalTab } from '@/features/journal/journal-tab';
import { ENTRY_KINDS, type EntryKind } from '@/features/log-entries/entry-kinds';
import { MetricsTab } from '@/features/metrics/metrics-tab';
import { selectedMetricTypeIdAtom } from '@/features/metrics/selected-metric-type';
import { PhotosTab } from '@/features/photos/photos-tab';
import { SideEffectsTab } from '@/features/side-effects/side-effects-tab';
import { IconButton } from '@/ui/icon-button';
import { ScreenFrame } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';
import type { SegmentOption } from '@/ui/segmented-control';
import { TabStrip } from '@/ui/tab-strip';

const TAB_OPTIONS: SegmentOption<EntryKind>[] = [
  { value: 'metric', title: 'Metrics' },
  { value: 'checkIn', title: 'Check-ins' },
  { value: 'sideEffect', title: 'Side effects' },
  { value: 'journal', title: 'Journal' },
  { value: 'photo', title: 'Photos' },
];

const TAB_COMPONENTS: Record<EntryKind, ComponentType> = {
  metric: MetricsTab,
  checkIn: CheckInsTab,
  sideEffect: SideEffectsTab,
  journal: JournalTab,
  photo: PhotosTab,
};

export function LogScreen(): ReactElement {
  const [kind, setKind] = useState<EntryKind>('metric');
  const metricTypeId = useAtomValue(selectedMetricTypeIdAtom);
  const { title, addPath } = ENTRY_KINDS[kind];
  const SelectedTab = TAB_COMPONENTS[kind];

  return (
    <ScreenFrame>
      <TabHeader title="Log">
        <IconButton
          icon={Plus}
          label={`Add: ${title}`}
          variant="primary"
          onPress={() =>
            router.navigate(kind === 'metric' ? `${addPath}?type=${metricTypeId}` : addPath)
          }
        />
      </TabHeader>
      <TabStrip options={TAB_OPTIONS} value={kind} onChange={setKind} />
      <SelectedTab />
    </ScreenFrame>
  );
}
