import type { LocalDate } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import { formatCount } from '@/domain/plural';
import { isPastDiscardDate, type VialDetail } from '@/domain/vial';
import {
  getRemainingMl,
  isNearlyEmpty,
  isOverdrawn,
  type SupplyForecast,
} from '@/domain/vial-supply';
import type { Stat } from '@/ui/stat-row';
import type { Tone } from '@/ui/tone';

import { formatRemainder } from './vial-text';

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

export function listSupplyStats({ vial, forecast, today }: Supply, formatter: Formatter): Stat[] {
  const remainingMl = getRemainingMl(vial);
  const remainderText =
    remainingMl === null ? 'Unknown' : formatRemainder(vial, remainingMl, formatter);
  const stats: Stat[] = [{ value: remainderText, caption: 'left' }];
  const fullStat = { value: formatRemainder(vial, vial.volumeMl, formatter), caption: 'when full' };
  if (forecast === null) {
    return [...stats, fullStat];
  }

  const { coveredDoses, uncoveredDoseCount, remainingDoseCount, isLowerBound } = forecast;
  const countText = isLowerBound ? `${remainingDoseCount}+` : String(remainingDoseCount);
  stats.push({ value: countText, caption: countText === '1' ? 'dose' : 'doses' });

  const lastDose = coveredDoses.at(-1);
  if (lastDose && uncoveredDoseCount === 0) {
    stats.push({ value: 'Enough', caption: 'for the plan' });
  } else if (lastDose) {
    const dateText = formatter.formatUnambiguousDate(getDoseDate(lastDose), today, 'monthDay');
    stats.push({ value: dateText, caption: 'last full dose' });
  } else {
    stats.push(fullStat);
  }
  return stats;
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
