import type { DateRange, LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import type { ShortInterval } from '@/domain/import-interval';
import type { DoseNotice, ImportPreview } from '@/domain/import-preview';
import type { ImportSummary } from '@/domain/import-summary';
import type { ConcentrationChange } from '@/domain/import-vials';
import { mergeRanges } from '@/domain/date-ranges';
import { formatCount } from '@/domain/plural';
import type { ReplaceLoss } from '@/domain/replace-loss';
import { sumCounts } from '@/domain/table-counts';
import { formatList, listCountTexts } from '@/features/transfer/count-text';
import { preventNumberBreaks } from '@/features/vial-editor/prevent-number-breaks';
import { describeVialChange, type VialChange } from '@/features/vial-editor/vial-changes';
import { formatMixture } from '@/features/vials/vial-text';

const DOSE_NOTICE_TEXTS: Record<DoseNotice['outcome'], { result: string; cause: string }> = {
  becomesTaken: { result: 'becomes taken', cause: 'skipped on this phone, taken in the file' },
  staysTaken: { result: 'stays taken', cause: 'taken on this phone, skipped in the file' },
  staysSkipped: {
    result: 'stays skipped',
    cause: 'taken in the file, but edited on this phone after that export',
  },
  staysPending: {
    result: 'stays not taken',
    cause: 'taken in the file, but undone on this phone after that export',
  },
  pendingBecomesTaken: {
    result: 'becomes taken',
    cause: 'taken in the file, though edited on this phone after that export',
  },
};

function listPresentTexts(texts: (string | false)[]): string[] {
  return texts.filter((text) => text !== false);
}

export function hasChanges(summary: ImportSummary): boolean {
  const { addedCounts, updatedDoseCount, filledDoseCount, filledCheckInCount } = summary;
  return sumCounts(addedCounts) + updatedDoseCount + filledDoseCount + filledCheckInCount > 0;
}

/** Returns "2 doses and 1 check-in", or an empty string. */
export function formatFilledCounts({ filledDoseCount, filledCheckInCount }: ImportSummary): string {
  return formatList(
    listPresentTexts([
      filledDoseCount > 0 && formatCount(filledDoseCount, 'dose'),
      filledCheckInCount > 0 && formatCount(filledCheckInCount, 'check-in'),
    ]),
  );
}

function describeMergeSummary(summary: ImportSummary): string {
  if (!hasChanges(summary)) {
    return 'Adds nothing: the file has no new records.';
  }
  const { addedCounts, updatedDoseCount, keptCount } = summary;
  const addedCount = sumCounts(addedCounts);
  const filledText = formatFilledCounts(summary);
  return listPresentTexts([
    addedCount > 0 && `Adds ${formatCount(addedCount, 'record')}.`,
    updatedDoseCount > 0 && `Marks ${formatCount(updatedDoseCount, 'dose')} as taken or skipped.`,
    filledText !== '' && `Fills blanks in ${filledText}.`,
    keptCount > 0 && `Keeps ${formatCount(keptCount, 'record')} on this phone unchanged.`,
  ]).join(' ');
}

export function describeMerge({ mergeSummary, doseNotices, planNotices }: ImportPreview): string {
  const summaryText = preventNumberBreaks(describeMergeSummary(mergeSummary));
  const noticeCount =
    mergeSummary.concentrationChanges.length + doseNotices.length + planNotices.length;
  return noticeCount === 0
    ? summaryText
    : `${summaryText}\nSee ${formatCount(noticeCount, 'difference')} below.`;
}

/** Returns "Jan 3, Jan 6 – Jan 7", with adjacent ranges joined. */
export function formatDateRanges(
  ranges: DateRange[],
  formatter: Formatter,
  today: LocalDate,
): string {
  return mergeRanges(ranges)
    .map((range) => formatter.formatDateRange(range, today))
    .join(', ');
}

function formatDates(dates: LocalDate[], formatter: Formatter, today: LocalDate): string {
  const ranges = dates.map((date) => ({ startDate: date, endDate: date }));
  return formatDateRanges(ranges, formatter, today);
}

export function describePossibleDuplicates(
  dates: LocalDate[],
  formatter: Formatter,
  today: LocalDate,
): string {
  return `${formatDates(dates, formatter, today)}: this phone and the file each logged a dose. Both stay. If they were one dose, mark one as skipped, or delete it if it is an extra dose.`;
}

export function describeShortInterval({ dayCount, plannedDayCount }: ShortInterval): string {
  const dueText = dayCount === 0 ? 'on the same day as' : `${formatCount(dayCount, 'day')} after`;
  return preventNumberBreaks(
    `It is due ${dueText} the last one taken. Your plan leaves at least ${formatCount(plannedDayCount, 'day')}. You can move it after Merge.`,
  );
}

export function describeDoseNotice(
  { itemName, outcome, dates }: DoseNotice,
  formatter: Formatter,
  today: LocalDate,
): { title: string; subtitle: string } {
  const { result, cause } = DOSE_NOTICE_TEXTS[outcome];
  return {
    title: `${itemName} ${result}`,
    subtitle: `${formatDates(dates, formatter, today)}: ${cause}.`,
  };
}

export function describeConcentrationChange(
  { previous, next, nextDoses }: ConcentrationChange,
  formatter: Formatter,
): { mixtureText: string; doseChanges: VialChange[] } {
  return {
    mixtureText: `${formatMixture(next, formatter)} instead of ${formatMixture(previous, formatter)}`,
    doseChanges: nextDoses.map((dose) => describeVialChange({ previous, next, dose }, formatter)),
  };
}

/** Returns one paragraph of a confirmation for each change. */
export function listConcentrationWarnings(
  changes: ConcentrationChange[],
  formatter: Formatter,
): string[] {
  return changes.map((change) => {
    const { mixtureText, doseChanges } = describeConcentrationChange(change, formatter);
    const doseTexts = doseChanges.map(({ title, detail }) =>
      detail === undefined ? `${title}.` : `${title}. ${detail}.`,
    );
    const changeText = preventNumberBreaks([`${mixtureText}.`, ...doseTexts].join('\n'));
    return `${change.next.itemName} switches to ${changeText}`;
  });
}

function describeLostDoses(
  { loggedDoses }: ReplaceLoss,
  formatter: Formatter,
  today: LocalDate,
): string | undefined {
  const latestDose = loggedDoses.at(-1);
  if (latestDose === undefined) {
    return undefined;
  }
  const doseText = `${latestDose.itemName} on ${formatDates([latestDose.date], formatter, today)}`;
  const countText = preventNumberBreaks(formatCount(loggedDoses.length, 'logged dose'));
  return loggedDoses.length === 1
    ? `You lose ${countText}: ${doseText}.`
    : `You lose ${countText}, most recently ${doseText}.`;
}

/** Returns the sentence about logged doses, followed by the one about all other records. */
export function describeReplaceLoss(
  loss: ReplaceLoss,
  formatter: Formatter,
  today: LocalDate,
): string[] {
  const { editedDoseCount, pendingDoseCount, otherCounts } = loss;
  const doseText = describeLostDoses(loss, formatter, today);
  const otherText = formatList(
    listPresentTexts([
      editedDoseCount > 0 && `details of ${formatCount(editedDoseCount, 'logged dose')}`,
      pendingDoseCount > 0 && formatCount(pendingDoseCount, 'planned dose'),
      ...listCountTexts(otherCounts),
    ]).map(preventNumberBreaks),
  );
  if (otherText === '') {
    return [doseText ?? 'Every record on this phone is also in the file.'];
  }
  return doseText === undefined
    ? ['You lose no logged doses.', `Replace removes or changes ${otherText}.`]
    : [doseText, `Replace also removes or changes ${otherText}.`];
}
