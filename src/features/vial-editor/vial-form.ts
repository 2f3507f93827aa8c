import Joi from 'joi';
import type { Control } from 'react-hook-form';

import type { VialInput } from '@/db/vial-writes';
import { amountSchema } from '@/domain/amount';
import type { LocalDate } from '@/domain/dates';
import { createNumberTextSchema, localDateSchema } from '@/domain/field-schemas';
import type { Formatter } from '@/domain/formatter';
import { itemFieldSchemas } from '@/domain/item';
import { volumeSchema, type Vial } from '@/domain/vial';

export interface VialFormValues extends Omit<VialInput, 'amount' | 'volumeMl'> {
  /** Null for a blend, as is `unit`. */
  amount: string | null;
  volumeMl: string;
}

export type VialFormControl = Control<VialFormValues, unknown, VialInput>;

function requireDateOrder(
  discardDate: LocalDate,
  helpers: Joi.CustomHelpers,
): LocalDate | Joi.ErrorReport {
  const [{ mixedDate }] = helpers.state.ancestors as [VialFormValues];
  return discardDate < mixedDate
    ? helpers.message({ custom: 'That is before the date mixed' })
    : discardDate;
}

/** The fields that it does not list are chosen from fixed options. */
export const vialFormSchema = Joi.object<VialInput>({
  customName: itemFieldSchemas.customName,
  amount: createNumberTextSchema(amountSchema).allow(null),
  volumeMl: createNumberTextSchema(volumeSchema),
  mixedDate: localDateSchema,
  discardDate: localDateSchema.custom(requireDateOrder).allow(null),
}).unknown();

export function getMixtureValues(
  { amount, unit, volumeMl }: Vial,
  formatter: Formatter,
): Pick<VialFormValues, 'amount' | 'unit' | 'volumeMl'> {
  return {
    amount: amount === null ? null : formatter.formatNumber(amount),
    unit,
    volumeMl: formatter.formatNumber(volumeMl),
  };
}

export function getVialFormValues(vial: Vial, formatter: Formatter): VialFormValues {
  const { id, catalogId, blendId, customName, syringeCapacity, mixedDate, discardDate } = vial;
  const fields = { id, catalogId, blendId, customName, syringeCapacity, mixedDate, discardDate };
  return { ...fields, ...getMixtureValues(vial, formatter) };
}

/** Returns null while `values` has an error. */
export function parseVialForm(values: unknown, formatter: Formatter): VialInput | null {
  const result = vialFormSchema.validate(values, { context: formatter.locale });
  return result.error ? null : result.value;
}
