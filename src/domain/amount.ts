import Joi from 'joi';

export const UNITS = ['mcg', 'mg', 'IU', 'units', 'mL'] as const;
export type Unit = (typeof UNITS)[number];

export interface Quantity {
  amount: number;
  unit: Unit;
}

export const MCG_PER_MG = 1000;
const MAX_AMOUNT = 100_000;

export const unitSchema = Joi.string().valid(...UNITS);

export const amountSchema = Joi.number()
  .greater(0)
  .max(MAX_AMOUNT)
  .messages({
    'number.greater': 'Enter an amount above 0',
    'number.max': `Enter an amount up to ${MAX_AMOUNT}`,
  });
