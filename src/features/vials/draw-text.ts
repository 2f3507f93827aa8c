import type { Quantity } from '@/domain/amount';
import type { Formatter } from '@/domain/formatter';
import { getItemName } from '@/domain/item';
import type { Mixture, SyringeCapacity } from '@/domain/vial';
import {
  convertToSyringeUnits,
  getPortion,
  isVolumeUnit,
  matchMassUnit,
  readSyringe,
  sumContent,
  SYRINGE_UNITS_PER_ML,
} from '@/domain/vial-conversion';
import type { DrawFailure } from '@/domain/vial-supply';

import { formatQuantity, formatResult } from './vial-text';

/** A dose with the volume of `mixture` that makes it. */
export interface Draw {
  mixture: Mixture;
  syringeCapacity: SyringeCapacity;
  dose: Quantity;
  volumeMl: number;
}

/** Returns each step from the vial's numbers to the result, so that the user can check it. */
export function listArithmeticLines(draw: Draw, formatter: Formatter): string[] {
  const { mixture, dose, volumeMl } = draw;
  const syringeUnits = convertToSyringeUnits(volumeMl);
  const doseText = formatQuantity(dose, formatter);
  const volumeText =
    dose.unit === 'mL' ? doseText : formatResult({ amount: volumeMl, unit: 'mL' }, formatter);
  const unitsText = formatResult({ amount: syringeUnits, unit: 'units' }, formatter);
  const scaleText = `${SYRINGE_UNITS_PER_ML} units per mL`;
  const syringeLine =
    dose.unit === 'units'
      ? `${doseText} ÷ ${scaleText} = ${volumeText}`
      : `${volumeText} × ${scaleText} = ${unitsText}`;

  const content = sumContent(mixture.ingredients);
  if (content === null) {
    return [syringeLine];
  }
  const concentrationText = `${formatResult(getPortion(mixture, content, 1), formatter)} per mL`;
  const liquidText = formatter.formatAmount(mixture.volumeMl, 'mL');
  const concentrationLine = `${formatQuantity(content, formatter)} ÷ ${liquidText} = ${concentrationText}`;
  if (!isVolumeUnit(dose.unit)) {
    return [concentrationLine, `${doseText} ÷ ${concentrationText} = ${volumeText}`, syringeLine];
  }
  const portionText = formatResult(getPortion(mixture, content, volumeMl), formatter);
  return [syringeLine, concentrationLine, `${volumeText} × ${concentrationText} = ${portionText}`];
}

/** Returns what the dose holds of each ingredient. One that is given as a volume has no amount. */
export function listPortions(
  { mixture, dose, volumeMl }: Draw,
  formatter: Formatter,
): { name: string; amountText: string }[] {
  return mixture.ingredients
    .filter(({ unit }) => !isVolumeUnit(unit))
    .map((ingredient) => {
      const portion = matchMassUnit(getPortion(mixture, ingredient, volumeMl), dose.unit);
      return { name: getItemName(ingredient), amountText: formatResult(portion, formatter) };
    });
}

/** Returns why the syringe cannot measure the volume, or null if it can. */
export function describeSyringeLimit(volumeMl: number, capacity: SyringeCapacity): string | null {
  const { position } = readSyringe(volumeMl, capacity);
  if (position === 'aboveCapacity') {
    return `More than your ${capacity}-unit syringe holds`;
  }
  return position === 'belowFirstMark' ? 'Less than one mark on your syringe' : null;
}

interface FailedDraw {
  status: DrawFailure;
  mixture: Mixture;
  dose: Quantity;
}

export function explainFailure(
  { status, mixture, dose }: FailedDraw,
  formatter: Formatter,
): string {
  const content = sumContent(mixture.ingredients);
  switch (status) {
    case 'empty':
      return 'By your log, this vial is empty.';
    case 'insufficient':
      return `This vial has less left than your planned ${formatQuantity(dose, formatter)}.`;
    case 'unknownRemainder':
      return 'A dose from this vial is logged in a unit that doesn’t convert, so what is left is unknown.';
    case 'incompatibleUnit':
      return content
        ? `Your plan is in ${dose.unit} and this vial is in ${content.unit}. One can’t be converted into the other.`
        : `This blend’s units can’t be added up, so a dose in ${dose.unit} can’t be converted.`;
  }
}
