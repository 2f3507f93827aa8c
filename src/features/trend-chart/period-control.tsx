import type { ReactElement } from 'react';

import type { TrendPeriod } from '@/domain/trend';
import { SegmentedControl, type SegmentOption } from '@/ui/segmented-control';

const PERIOD_OPTIONS: SegmentOption<TrendPeriod>[] = [
  { value: 30, title: '30 days' },
  { value: 90, title: '90 days' },
  { value: 'all', title: 'All' },
];

interface PeriodControlProps {
  value: TrendPeriod;
  onChange: (period: TrendPeriod) => void;
}

export function PeriodControl(props: PeriodControlProps): ReactElement {
  return <SegmentedControl label="Period" options={PERIOD_OPTIONS} {...props} />;
}
