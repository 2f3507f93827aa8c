import { memo, type ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';

import { FieldRow } from '@/ui/field-row';
import { NumberInput } from '@/ui/number-input';
import { useTextField } from '@/ui/use-text-field';

import type { ComponentFormControl, ComponentFormValues } from './component-form';

interface CountRowProps {
  control: ComponentFormControl;
  name: FieldPath<ComponentFormValues>;
  title: string;
  prefix?: string;
  /** The singular noun after the number. */
  noun?: string;
  hint?: string;
}

/** A form row that takes a whole number. */
export const CountRow = memo(function CountRow({
  control,
  name,
  title,
  prefix,
  noun,
  hint,
}: CountRowProps): ReactElement {
  const { error, ...field } = useTextField(control, name);
  const suffix = noun === undefined || field.value === '1' ? noun : `${noun}s`;

  return (
    <FieldRow title={title} hint={hint} error={error}>
      <NumberInput label={title} inputMode="numeric" prefix={prefix} suffix={suffix} {...field} />
    </FieldRow>
  );
});
