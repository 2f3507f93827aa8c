import type { Quantity } from '@/domain/amount';
import type { LocalDate } from '@/domain/dates';
import { getDoseDate, getDoseQuantity, type DoseWithVial } from '@/domain/dose';
import type { Formatter } from '@/domain/formatter';
import { formatCount } from '@/domain/plural';
import { isPastDiscardDate, type VialDetail } from '@/domain/vial';
import { convertToContent, convertToSyringeUnits } from '@/domain/vial-conversion';
import { calculateDraw, isNearlyEmpty, type DrawResult } from '@/domain/vial-supply';

import { describeSyringeLimit } from './draw-text';
import { formatResult, getSyringeUnitText } from './vial-text';

export interface DoseConversion {
  text: string;
  /** Whether `text` is the mark to draw to. A dose in units is its own mark. */
  isSyringeMark: boolean;
  /** Null if the planned amount or `text` already is the volume. */
  volumeText: string | null;
}

/** Returns what a pending dose is in its item's open vial, or null if that is not certain. */
export function describeConversion(
  dose: DoseWithVial,
  formatter: Formatter,
): DoseConversion | null {
  const vial = dose.openVial;
  if (vial === null || dose.state !== 'pending') {
    return null;
  }
  const result = calculateDraw(vial, getDoseQuantity(dose));
  if (result.status !== 'available') {
    return null;
  }

  const volumeText = formatResult({ amount: result.volumeMl, unit: 'mL' }, formatter);
  if (dose.unit === 'units') {
    const content = convertToContent(vial, result.volumeMl);
    return content
      ? { text: `holds ${formatResult(content, formatter)}`, isSyringeMark: false, volumeText }
      : { text: volumeText, isSyringeMark: false, volumeText: null };
  }
  const syringeUnits = convertToSyringeUnits(result.volumeMl);
  const mark: Quantity = { amount: syringeUnits, unit: 'units' };
  const text = formatResult(mark, formatter, getSyringeUnitText(syringeUnits, dose.unit));
  return { text, isSyringeMark: true, volumeText: dose.unit === 'mL' ? null : volumeText };
}

function describeSupply(dose: DoseWithVial, result: DrawResult): string | null {
  // The amount of an extra dose says nothing about how many planned doses are left.
  const isPlanned = dose.origin !== 'unplanned';
  switch (result.status) {
    case 'available':
      return isPlanned && isNearlyEmpty(result.remainingDoseCount)
        ? `Vial has ${formatCount(result.remainingDoseCount, 'dose')} left`
        : null;
    case 'empty':
      return 'Vial is empty';
    case 'insufficient':
      return isPlanned ? 'Vial has under 1 dose left' : null;
    case 'incompatibleUnit':
      return `Vial doesn’t convert ${dose.unit}`;
    case 'unknownRemainder':
      return 'Vial level is unknown';
  }
}

export function describeDiscardDate(
  vial: VialDetail,
  doseDate: LocalDate,
  today: LocalDate,
): string | null {
  if (isPastDiscardDate(vial, today)) {
    return 'Vial is past its discard date';
  }
  return isPastDiscardDate(vial, doseDate) ? 'After the vial’s discard date' : null;
}

/**
 * Returns the warnings about the open vial. A dose of today keeps them once it is taken from that
 * vial, so that its row says when it was the last one.
 */
export function listVialNotes(dose: DoseWithVial, today: LocalDate): string[] {
  const vial = dose.openVial;
  const isPending = dose.state === 'pending';
  const isDrawnToday = dose.vialId === vial?.id && getDoseDate(dose) === today;
  if (vial === null || !(isPending || isDrawnToday)) {
    return [];
  }

  const result = calculateDraw(vial, { amount: dose.plannedAmount, unit: dose.unit });
  const notes = [
    isPending && result.status === 'available'
      ? describeSyringeLimit(result.volumeMl, vial.syringeCapacity)
      : null,
    describeSupply(dose, result),
    result.status === 'empty' ? null : describeDiscardDate(vial, getDoseDate(dose), today),
  ];
  return notes.filter((note) => note !== null);
}
