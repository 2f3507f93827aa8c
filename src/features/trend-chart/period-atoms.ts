import { atom } from 'jotai';

import type { TrendPeriod } from '@/domain/trend';

export const DEFAULT_TREND_PERIOD = 30;

export const metricPeriodAtom = atom<TrendPeriod>(DEFAULT_TREND_PERIOD);
export const checkInPeriodAtom = atom<TrendPeriod>(DEFAULT_TREND_PERIOD);
