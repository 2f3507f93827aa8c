import type { Quantity } from './amount';
import type { Ingredient } from './blend';
import { convertToVolume, getPortion, isVolumeUnit, matchMassUnit } from './vial-conversion';

/**
 * Returns each of `ingredients` with its share of `dose`. Returns none if the units do not determine
 * the shares: `dose` is a volume, or masses are mixed with IU.
 */
export function splitBlendDose(ingredients: Ingredient[], dose: Quantity): Ingredient[] {
  // The shares of a mass or of IU are the same for any volume of water.
  const mixture = { ingredients, volumeMl: 1 };
  const volumeMl = isVolumeUnit(dose.unit) ? null : convertToVolume(mixture, dose);
  if (volumeMl === null) {
    return [];
  }
  return ingredients.map((ingredient) => ({
    ...ingredient,
    ...matchMassUnit(getPortion(mixture, ingredient, volumeMl), dose.unit),
  }));
}
