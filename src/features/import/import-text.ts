import type { ImportSummary } from '@/domain/import-preview';
import { formatCount } from '@/domain/plural';
import { sumCounts, type TableCounts } from '@/domain/table-counts';
import { formatTableCounts } from '@/features/transfer/count-text';

export function hasChanges(summary: ImportSummary): boolean {
  return sumCounts(summary.addedCounts) + summary.updatedDoseCount + summary.filledCheckInCount > 0;
}

export function describeMerge(summary: ImportSummary): string {
  if (!hasChanges(summary)) {
    return 'Adds nothing: the file has no new records.';
  }
  const { addedCounts, updatedDoseCount, filledCheckInCount, keptCount } = summary;
  const addedCount = sumCounts(addedCounts);
  const sentences = [
    addedCount > 0 && `Adds ${formatCount(addedCount, 'record')}.`,
    updatedDoseCount > 0 && `Marks ${formatCount(updatedDoseCount, 'dose')} as taken or skipped.`,
    filledCheckInCount > 0 && `Fills blanks in ${formatCount(filledCheckInCount, 'check-in')}.`,
    keptCount > 0 && `Keeps ${formatCount(keptCount, 'record')} on this phone unchanged.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describeReplace(lostCounts: TableCounts): string {
  const lostCount = sumCounts(lostCounts);
  return lostCount === 0
    ? 'Deletes everything on this phone and restores the file, which has all of it.'
    : `Deletes everything on this phone, with ${formatCount(lostCount, 'record')} missing or different in the file.`;
}

export function describeReplaceLoss(lostCounts: TableCounts): string {
  const lossText =
    sumCounts(lostCounts) === 0
      ? 'Every record on this phone is also in the file.'
      : `You lose ${formatTableCounts(lostCounts)} missing or different in the file.`;
  return `Your log and preferences become those in the file. ${lossText} This can’t be undone.`;
}
