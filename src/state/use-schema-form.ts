import { joiResolver } from '@hookform/resolvers/joi';
import type Joi from 'joi';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { useFormatter } from './formatter-context';

/** A form that holds `Values` as typed, and submits the `Output` that `schema` parses from them. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: Joi.ObjectSchema,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values, unknown, Output> {
  const { decimalSeparator } = useFormatter().locale;

  return useForm<Values, unknown, Output>({
    defaultValues,
    context: { decimalSeparator },
    // joiResolver's type does not know that a schema can convert its input.
    resolver: joiResolver(schema) as Resolver<Values, unknown, Output>,
  });
}
