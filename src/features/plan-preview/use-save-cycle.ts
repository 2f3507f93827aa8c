import { useState } from 'react';

import { saveCycle, type SaveCycleInput } from '@/db/cycle-writes';
import { listActiveComponents, type CyclePlan } from '@/domain/cycle';
import { useRuntime } from '@/state/runtime-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { waitForPaint } from '@/state/wait-for-paint';

/** A save of fewer doses is too short to need "Saving…". */
const LONG_SAVE_DOSE_COUNT = 500;

function getMaximumDoseCount({ components }: CyclePlan): number {
  return components.reduce((sum, item) => sum + item.durationDays * item.timesOfDay.length, 0);
}

interface CycleSave {
  isSaving: boolean;
  /** Resolves to whether this call saved the cycle. */
  commitCycle: (input: SaveCycleInput) => Promise<boolean>;
}

/** A save can write 29,200 doses, so `isSaving` is drawn before a long one starts. */
export function useSaveCycle(): CycleSave {
  const { reminders } = useRuntime();
  const [isSaving, setIsSaving] = useState(false);
  const writeCycle = useDatabaseMutation(saveCycle, {
    successMessage: 'Cycle saved',
    isSingleUse: true,
  });

  async function commitCycle(input: SaveCycleInput): Promise<boolean> {
    if (getMaximumDoseCount(input.plan) >= LONG_SAVE_DOSE_COUNT) {
      setIsSaving(true);
      await waitForPaint();
    }
    const { isSuccess } = writeCycle(input);
    setIsSaving(false);
    if (isSuccess && listActiveComponents(input.plan).some(({ reminderOn }) => reminderOn)) {
      void reminders.requestPermission();
    }
    return isSuccess;
  }

  return { isSaving, commitCycle };
}
