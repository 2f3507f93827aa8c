import { WEIGHT_TYPE } from '@/domain/metric';
import { itemPickerRequestAtom, newBlendRequestAtom } from '@/features/item-picker/use-item-picker';
import { selectedMetricTypeIdAtom } from '@/features/metrics/selected-metric-type';
import { planPreviewRequestAtom } from '@/features/plan-preview/use-plan-preview';
import { newVialRequestAtom } from '@/features/vials/use-new-vial';
import type { Runtime } from '@/state/runtime';
import { tappedReminderDateAtom } from '@/state/runtime-atoms';

/**
 * Empties the atoms that can refer to the user's data. A screen takes its request when it opens, so
 * a request remains only where the paywall has opened instead.
 */
export function resetAtoms(store: Runtime['store']): void {
  store.set(selectedMetricTypeIdAtom, WEIGHT_TYPE.id);
  store.set(tappedReminderDateAtom, null);
  store.set(itemPickerRequestAtom, null);
  store.set(newBlendRequestAtom, null);
  store.set(newVialRequestAtom, null);
  store.set(planPreviewRequestAtom, null);
}
