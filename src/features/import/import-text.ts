import type { LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import type { ImportSummary } from '@/domain/import-preview';
import { mergeRanges } from '@/domain/pause';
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

export function describePossibleDuplicates(
  dates: LocalDate[],
  formatter: Formatter,
  today: LocalDate,
): string {
  const rangeTexts = mergeRanges(dates.map((date) => ({ startDate: date, endDate: date }))).map(
    (range) => formatter.formatDateRange(range, today),
  );
  return `This phone and the file each logged a dose on ${rangeTexts.join(', ')}. Both stay. If they were one dose, mark one as skipped.`;
}

const NO_LOSS_TEXT = 'Every record on this phone is also in the file.';

function describeLoss(countText: string): string {
  return `You lose ${countText} that the file doesn’t have, or has another version of.`;
}

export function describeReplace(lostCounts: TableCounts): string {
  const lostCount = sumCounts(lostCounts);
  const lossText = lostCount === 0 ? NO_LOSS_TEXT : describeLoss(formatCount(lostCount, 'record'));
  return `Keeps only what is in the file. ${lossText}`;
}

export function describeReplaceLoss(lostCounts: TableCounts): string {
  const lossText =
    sumCounts(lostCounts) === 0 ? NO_LOSS_TEXT : describeLoss(formatTableCounts(lostCounts));
  return `Your log and preferences become those in the file. ${lossText} This can’t be undone.`;
}
