import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';

import { getDatePart } from '@/domain/dates';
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

import { ConcentrationCard } from './concentration-card';
import { ImportFrame } from './import-frame';
import { describeMerge, describeReplaceLoss, listConcentrationWarnings } from './import-text';
import { MergeNotices } from './merge-notices';
import type { ImportFlow } from './use-import-flow';

const REPLACE_TEXT = 'Your log and preferences become those in the file. This can’t be undone.';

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
  const formatter = useFormatter();
  const [mode, setMode] = useState<ImportMode>('merge');
  const { preview } = staged;
  const { concentrationChanges } = mode === 'merge' ? preview.mergeSummary : preview.replaceSummary;
  const warningTexts = listConcentrationWarnings(concentrationChanges, formatter);
  const lossTexts = describeReplaceLoss(preview.replaceLoss, formatter, useToday());

  function selectMode(newMode: ImportMode): void {
    if (flow.progress === null) {
      setMode(newMode);
    }
  }

  function startMerge(): void {
    flow.startImport(staged, 'merge');
  }

  function confirmMerge(): void {
    requestConfirmation({
      title: 'Switch vials?',
      message: warningTexts.join('\n\n'),
      confirmTitle: 'Merge and switch',
      onConfirm: startMerge,
    });
  }

  function confirmReplace(): void {
    requestConfirmation({
      title: 'Replace everything?',
      message: [lossTexts.join(' '), ...warningTexts, REPLACE_TEXT].join('\n\n'),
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
          <Button title="Merge" onPress={warningTexts.length > 0 ? confirmMerge : startMerge} />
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
          subtitle={describeMerge(preview)}
          isSelected={mode === 'merge'}
          onPress={() => selectMode('merge')}
        />
        <OptionRow
          title="Replace"
          subtitle={['Keeps only what is in the file.', ...lossTexts].join(' ')}
          isSelected={mode === 'replace'}
          onPress={() => selectMode('replace')}
        />
      </RowGroup>
      {concentrationChanges.map((change) => (
        <ConcentrationCard key={change.next.id} change={change} />
      ))}
      {mode === 'merge' && <MergeNotices preview={preview} />}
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
