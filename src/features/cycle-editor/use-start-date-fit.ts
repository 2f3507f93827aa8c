import { useCallback, useRef } from 'react';
import type { UseFormGetValues, UseFormSetValue } from 'react-hook-form';

import type { NamedComponent } from '@/domain/component';
import { isJsonEqual } from '@/domain/equality';
import { fitComponentsToStartDate, type StartDateChange } from '@/domain/start-date-change';

import type { CycleFormValues } from './cycle-form';

interface Fit {
  input: Pick<CycleFormValues, 'startDate' | 'components'>;
  output: NamedComponent[];
}

/**
 * Returns a function that fits the form's components to a new start date. A fit can delay a
 * component, so consecutive fits share their input; otherwise the delays would accumulate.
 */
export function useStartDateFit(
  getValues: UseFormGetValues<CycleFormValues>,
  setValue: UseFormSetValue<CycleFormValues>,
): (change: StartDateChange) => void {
  const lastFitRef = useRef<Fit | null>(null);

  return useCallback(
    ({ previousStartDate, startDate }) => {
      const components = getValues('components');
      const lastFit = lastFitRef.current;
      const isUnedited = lastFit !== null && isJsonEqual(lastFit.output, components);
      const input = isUnedited ? lastFit.input : { startDate: previousStartDate, components };

      const change = { previousStartDate: input.startDate, startDate };
      const output = fitComponentsToStartDate(input.components, change);
      lastFitRef.current = { input, output };
      setValue('components', output);
    },
    [getValues, setValue],
  );
}
