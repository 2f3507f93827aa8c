import { useMemo } from 'react';

import type { MetricType } from '@/domain/metric';
import { getMetricUnit, type MetricUnit } from '@/domain/metric-units';
import { useSettings } from '@/state/use-settings';

export function useMetricUnit(type: MetricType): MetricUnit {
  const settings = useSettings();
  return useMemo(() => getMetricUnit(type.unitKind, settings), [settings, type.unitKind]);
}
