import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';

import { getDatePart } from '@/domain/dates';
import { formatCount } from '@/domain/plural';
import { formatByteCount } from '@/features/transfer/count-text';
import { FileCard } from '@/features/transfer/file-card';
import { useConfirmation } from '@/state/confirmation';
import { useFormatter } from '@/state/formatter-context';
import { useToday } from '@/state/use-now';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { OptionRow } from '@/ui/option-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';
import type { ImportMode } from '@/workflows/apply-import';
import type { StagedImport } from '@/workflows/stage-import';

import { ImportFrame } from './import-frame';
import { describeMerge, describeReplace, describeReplaceLoss } from './import-text';
import { PlanNoticeCard } from './plan-notice-card';
import type { ImportFlow } from './use-import-flow';

interface PreviewStepProps {
  flow: ImportFlow;
  staged: StagedImport;
}

function StagedFileCard({ staged }: { staged: StagedImport }): ReactElement {
  const formatter = useFormatter();
  const exportDate = getDatePart(staged.data.exportedAt);
  const dateText = formatter.formatUnambiguousDate(exportDate, useToday(), 'monthDay');

  return (
    <FileCard
      name={staged.name}
      description={`Exported ${dateText} · ${formatByteCount(staged.byteCount, formatter)}`}
      counts={staged.preview.archiveCounts}
      isChecked
    />
  );
}

function ModeChoice({ flow, staged }: PreviewStepProps): ReactElement {
  const requestConfirmation = useConfirmation();
  const [mode, setMode] = useState<ImportMode>('merge');
  const { mergeSummary, planNotices, lostCounts } = staged.preview;
  const noticeText =
    planNotices.length > 0
      ? ` ${formatCount(planNotices.length, 'plan differs', 'plans differ')}.`
      : '';

  function selectMode(newMode: ImportMode): void {
    if (flow.progress === null) {
      setMode(newMode);
    }
  }

  function confirmReplace(): void {
    requestConfirmation({
      title: 'Replace everything?',
      message: describeReplaceLoss(lostCounts),
      confirmTitle: 'Delete and replace',
      isDestructive: true,
      onConfirm: () => flow.startImport(staged, 'replace'),
    });
  }

  return (
    <ImportFrame
      flow={flow}
      footer={
        mode === 'merge' ? (
          <Button title="Merge" onPress={() => flow.startImport(staged, 'merge')} />
        ) : (
          <Button title="Replace" variant="danger" onPress={confirmReplace} />
        )
      }
    >
      <StagedFileCard staged={staged} />
      <SectionHeader title="This phone already has data" />
      <RowGroup role="radiogroup">
        <OptionRow
          title="Merge"
          subtitle={describeMerge(mergeSummary) + noticeText}
          isSelected={mode === 'merge'}
          onPress={() => selectMode('merge')}
        />
        <OptionRow
          title="Replace"
          subtitle={describeReplace(lostCounts)}
          isSelected={mode === 'replace'}
          onPress={() => selectMode('replace')}
        />
      </RowGroup>
      {mode === 'merge' && planNotices.length > 0 && (
        <>
          <SectionHeader title="Your plans after Merge" />
          {planNotices.map((notice) => (
            <PlanNoticeCard key={notice.itemKey} notice={notice} />
          ))}
        </>
      )}
    </ImportFrame>
  );
}

export function PreviewStep({ flow, staged }: PreviewStepProps): ReactElement {
  if (staged.preview.hasLocalData) {
    return <ModeChoice flow={flow} staged={staged} />;
  }
  return (
    <ImportFrame
      flow={flow}
      footer={<Button title="Import" onPress={() => flow.startImport(staged, 'replace')} />}
    >
      <StagedFileCard staged={staged} />
      <EmptyState
        icon={Download}
        title="Ready to import"
        message="This phone has no data yet. It gets everything in the file, with preferences and reminders."
      />
    </ImportFrame>
  );
}
