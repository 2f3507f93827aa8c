import type { LocalDate } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import { formatCount } from '@/domain/plural';
import { roundQuantity } from '@/domain/rounding';
import { isPastDiscardDate, type VialDetail } from '@/domain/vial';
import { sumContent } from '@/domain/vial-conversion';
import {
  getRemainingMl,
  isNearlyEmpty,
  isOverdrawn,
  type SupplyForecast,
} from '@/domain/vial-supply';
import type { Stat } from '@/ui/stat-row';
import type { Tone } from '@/ui/tone';

import { getRemainder } from './vial-text';

// On a screen 320 points wide, these leave room for a remainder such as "6944.4 mcg".
const DOSE_COUNT_COLUMN_WIDTH = '20%';
const LAST_COLUMN_WIDTH = '30%';

export interface Supply {
  vial: VialDetail;
  forecast: SupplyForecast | null;
  today: LocalDate;
}

/** Returns the vial's most urgent condition, or null if it has none. */
export function describeCondition({
  vial,
  forecast,
  today,
}: Supply): { title: string; tone: Tone } | null {
  if (getRemainingMl(vial) === 0) {
    return { title: 'Empty', tone: 'danger' };
  }
  if (isPastDiscardDate(vial, today)) {
    return { title: 'Past its date', tone: 'warning' };
  }
  return forecast && isNearlyEmpty(forecast.remainingDoseCount) && !forecast.isLowerBound
    ? { title: 'Running low', tone: 'warning' }
    : null;
}

function buildRemainderStat(vial: VialDetail, formatter: Formatter): Stat {
  const remainingMl = getRemainingMl(vial);
  if (remainingMl === null) {
    return { value: 'Unknown', caption: 'left' };
  }
  const remainder = getRemainder(vial, remainingMl);
  const { value, isRounded } = roundQuantity(remainder);
  return {
    value: formatter.formatNumber(value),
    unit: remainder.unit,
    caption: isRounded ? 'left, rounded' : 'left',
  };
}

function buildContentStat(vial: VialDetail, formatter: Formatter): Stat {
  const { amount, unit } = sumContent(vial.ingredients) ?? { amount: vial.volumeMl, unit: 'mL' };
  return { value: formatter.formatNumber(amount), unit, caption: 'when full' };
}

function buildDoseCountStat({ remainingDoseCount, isLowerBound }: SupplyForecast): Stat {
  const countText = isLowerBound ? `${remainingDoseCount}+` : String(remainingDoseCount);
  return { value: countText, caption: countText === '1' ? 'dose' : 'doses' };
}

/** Returns null if the vial covers no planned dose. */
function buildCoverageStat(
  { coveredDoses, uncoveredDoseCount }: SupplyForecast,
  formatter: Formatter,
  today: LocalDate,
): Stat | null {
  const lastDose = coveredDoses.at(-1);
  if (!lastDose) {
    return null;
  }
  if (uncoveredDoseCount === 0) {
    return { value: 'Enough', caption: 'for the plan' };
  }
  const dateText = formatter.formatUnambiguousDate(getDoseDate(lastDose), today, 'monthDay');
  return { value: dateText, caption: 'last full dose' };
}

export function listSupplyStats({ vial, forecast, today }: Supply, formatter: Formatter): Stat[] {
  const remainderStat = buildRemainderStat(vial, formatter);
  const contentStat = buildContentStat(vial, formatter);
  if (forecast === null) {
    return [remainderStat, contentStat];
  }

  const lastStat = buildCoverageStat(forecast, formatter, today) ?? contentStat;
  return [
    remainderStat,
    { ...buildDoseCountStat(forecast), minWidth: DOSE_COUNT_COLUMN_WIDTH },
    { ...lastStat, minWidth: LAST_COLUMN_WIDTH },
  ];
}

function describeCoverage({ coveredDoses, uncoveredDoseCount }: SupplyForecast): string {
  if (uncoveredDoseCount === 0) {
    return `Enough for your ${formatCount(coveredDoses.length, 'planned dose')}.`;
  }
  if (coveredDoses.length === 0) {
    return `Your plan has ${formatCount(uncoveredDoseCount, 'dose')} to go.`;
  }
  const countText = formatCount(uncoveredDoseCount, 'planned dose comes', 'planned doses come');
  return `${countText} after this vial runs out.`;
}

export function listSupplySentences({ vial, forecast }: Supply): string[] {
  const sentences = isOverdrawn(vial)
    ? ['The logged doses add up to more than this vial held.']
    : [];
  if (forecast === null) {
    return sentences;
  }

  sentences.push(describeCoverage(forecast));
  const lateDoses = forecast.coveredDoses.filter((dose) =>
    isPastDiscardDate(vial, getDoseDate(dose)),
  );
  if (lateDoses.length > 0) {
    sentences.push(
      `${formatCount(lateDoses.length, 'dose')} would be drawn after its discard date.`,
    );
  }
  return sentences;
}
