import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import type { ImportSummary } from '@/domain/import-summary';
import { formatCount } from '@/domain/plural';
import { sumCounts } from '@/domain/table-counts';
import { CountStats } from '@/features/transfer/count-stats';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Footnote } from '@/ui/footnote';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Text } from '@/ui/text';

import { ConcentrationCard } from './concentration-card';
import { ImportFrame } from './import-frame';
import { formatFilledCounts, hasChanges } from './import-text';
import type { ImportFlow } from './use-import-flow';

interface ResultStepProps {
  flow: ImportFlow;
  summary: ImportSummary;
  hasReminders: boolean;
}

export function ResultStep({ flow, summary, hasReminders }: ResultStepProps): ReactElement {
  const { addedCounts, updatedDoseCount, keptCount, concentrationChanges } = summary;
  const filledText = formatFilledCounts(summary);
  const heading = hasChanges(summary)
    ? { title: 'Import complete', message: 'Your log is up to date.' }
    : { title: 'Nothing to add', message: 'The file has no new records.' };

  return (
    <ImportFrame
      flow={flow}
      footer={<Button title="Open Calendar" onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState icon={CircleCheck} {...heading} />
      {concentrationChanges.map((change) => (
        <ConcentrationCard key={change.next.id} change={change} />
      ))}
      {sumCounts(addedCounts) > 0 && (
        <Card>
          <Text variant="bodyStrong">Added</Text>
          <CountStats counts={addedCounts} omitsZeros />
        </Card>
      )}
      <RowGroup>
        {updatedDoseCount > 0 && (
          <ListRow title="Marked taken or skipped" value={formatCount(updatedDoseCount, 'dose')} />
        )}
        {filledText !== '' && <ListRow title="Blanks filled" value={filledText} />}
        {keptCount > 0 && (
          <ListRow title="Kept unchanged" value={formatCount(keptCount, 'record')} />
        )}
      </RowGroup>
      {hasReminders && hasChanges(summary) && (
        <Footnote>
          Changed phones? The old phone still sends reminders until you turn them off in its
          settings.
        </Footnote>
      )}
    </ImportFrame>
  );
}
