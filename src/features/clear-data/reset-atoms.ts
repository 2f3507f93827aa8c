import { WEIGHT_TYPE } from '@/domain/metric';
import { swipedDateAtom } from '@/features/calendar/calendar-screen';
import { doseDraftAtom } from '@/features/dose-edit/dose-draft';
import { itemPickerRequestAtom, newBlendRequestAtom } from '@/features/item-picker/use-item-picker';
import { selectedMetricTypeIdAtom } from '@/features/metrics/selected-metric-type';
import { planPreviewRequestAtom } from '@/features/plan-preview/use-plan-preview';
import {
  checkInPeriodAtom,
  DEFAULT_TREND_PERIOD,
  metricPeriodAtom,
} from '@/features/trend-chart/period-atoms';
import { newVialRequestAtom } from '@/features/vials/use-new-vial';
import type { Runtime } from '@/state/runtime';
import { tappedReminderDateAtom } from '@/state/runtime-atoms';

/** Restores the initial value of each atom that outlives its screen. */
export function resetAtoms(store: Runtime['store']): void {
  store.set(swipedDateAtom, null);
  store.set(selectedMetricTypeIdAtom, WEIGHT_TYPE.id);
  store.set(metricPeriodAtom, DEFAULT_TREND_PERIOD);
  store.set(checkInPeriodAtom, DEFAULT_TREND_PERIOD);
  store.set(tappedReminderDateAtom, null);

  // A screen consumes its request when it opens. These remain if the paywall opened instead.
  store.set(doseDraftAtom, null);
  store.set(itemPickerRequestAtom, null);
  store.set(newBlendRequestAtom, null);
  store.set(newVialRequestAtom, null);
  store.set(planPreviewRequestAtom, null);
}
