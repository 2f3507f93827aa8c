import type { Ingredient } from './blend';
import { splitBlendDose } from './blend-split';

const SIX_MG: Ingredient = { catalogId: 'bpc-157', customName: null, amount: 6, unit: 'mg' };

describe('splitBlendDose', () => {
  it("splits a dose by the ingredients' masses, in the dose's unit", () => {
    const ingredients: Ingredient[] = [SIX_MG, { ...SIX_MG, amount: 2000, unit: 'mcg' }];

    expect(splitBlendDose(ingredients, { amount: 500, unit: 'mcg' })).toMatchObject([
      { amount: 375, unit: 'mcg' },
      { amount: 125, unit: 'mcg' },
    ]);
  });

  it.each(['units', 'mL', 'IU'] as const)('does not split a dose in %s among masses', (unit) => {
    expect(splitBlendDose([SIX_MG, SIX_MG], { amount: 1, unit })).toEqual([]);
  });

  it('does not split a dose among a mass and IU', () => {
    const ingredients: Ingredient[] = [SIX_MG, { ...SIX_MG, unit: 'IU' }];

    expect(splitBlendDose(ingredients, { amount: 1, unit: 'mg' })).toEqual([]);
  });
});
