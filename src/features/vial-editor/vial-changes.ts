import type { Quantity } from '@/domain/amount';
import type { Formatter } from '@/domain/formatter';
import { roundResult } from '@/domain/rounding';
import type { Mixture } from '@/domain/vial';
import {
  convertToContent,
  convertToSyringeUnits,
  convertToVolume,
  getConcentrationRatio,
  isVolumeUnit,
} from '@/domain/vial-conversion';
import { formatQuantity, formatResult } from '@/features/vials/vial-text';

const RATIO_DECIMAL_COUNT = 2;
const RATIO_NAMES = new Map([
  [0.5, 'half as much'],
  [2, 'twice as much'],
]);

export interface VialChange {
  title: string;
  detail?: string;
}

interface Comparison {
  previous: Mixture;
  next: Mixture;
  dose: Quantity;
}

/** A dose that is planned as a volume keeps its mark, and holds another amount. */
function describeContentChange(
  { previous, next, dose }: Comparison,
  formatter: Formatter,
): VialChange {
  const doseText = formatQuantity(dose, formatter);
  const ratio = getConcentrationRatio(previous, next);
  const [previousText, nextText] = [previous, next].map((mixture) => {
    const volumeMl = convertToVolume(mixture, dose);
    const content = volumeMl === null ? null : convertToContent(mixture, volumeMl);
    return content ? formatResult(content, formatter) : undefined;
  });
  const detail = nextText && `Now ${nextText}, was ${previousText}`;

  if (ratio === 1) {
    return {
      title: `${doseText} holds as much as before`,
      detail: nextText && `Still ${nextText}`,
    };
  }
  if (ratio === null) {
    return { title: 'The two vials can’t be compared', detail };
  }
  const { value, isRounded } = roundResult(ratio, RATIO_DECIMAL_COUNT);
  const factorText = `${isRounded ? 'about ' : ''}${formatter.formatNumber(value)} times as much`;
  return { title: `${doseText} now holds ${RATIO_NAMES.get(ratio) ?? factorText}`, detail };
}

/** A dose that is planned as an amount keeps that amount, and moves to another mark. */
function describeMarkChange(
  { previous, next, dose }: Comparison,
  formatter: Formatter,
): VialChange {
  const detail = `On the syringe, for your planned ${formatQuantity(dose, formatter)}`;
  const [previousMark, nextMark] = [previous, next].map((mixture): Quantity | null => {
    const volumeMl = convertToVolume(mixture, dose);
    return volumeMl === null ? null : { amount: convertToSyringeUnits(volumeMl), unit: 'units' };
  });

  if (!nextMark) {
    return {
      title: 'No syringe units',
      detail: `This vial doesn’t convert a dose in ${dose.unit}`,
    };
  }
  const nextText = formatResult(nextMark, formatter);
  if (!previousMark) {
    return { title: `Now ${nextText}`, detail };
  }
  return previousMark.amount === nextMark.amount
    ? { title: `Still ${nextText}`, detail }
    : { title: `Now ${nextText}, was ${formatResult(previousMark, formatter, '')}`, detail };
}

/** Says what `dose` becomes when the vial `next` replaces `previous`. */
export function describeVialChange(comparison: Comparison, formatter: Formatter): VialChange {
  return isVolumeUnit(comparison.dose.unit)
    ? describeContentChange(comparison, formatter)
    : describeMarkChange(comparison, formatter);
}
