import { atom } from 'jotai';

import { WEIGHT_TYPE, type MetricType } from '@/domain/metric';

/** The metric that the Log tab shows. */
export const selectedMetricTypeIdAtom = atom(WEIGHT_TYPE.id);

/** Returns Weight if `typeId` is absent or names a type that has been deleted. */
export function resolveMetricType(types: MetricType[], typeId: string | undefined): MetricType {
  return types.find(({ id }) => id === typeId) ?? WEIGHT_TYPE;
}
