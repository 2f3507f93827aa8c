import { useState } from 'react';

import { saveCycle, type SaveCycleInput } from '@/db/cycle-writes';
import { listActiveComponents } from '@/domain/cycle';
import { useRuntime } from '@/state/runtime-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { waitForPaint } from '@/state/wait-for-paint';

interface CycleSave {
  isSaving: boolean;
  /** Resolves to whether this call saved the cycle. */
  commitCycle: (input: SaveCycleInput) => Promise<boolean>;
}

/** A save can write 29,200 doses, so `isSaving` is drawn before it starts. */
export function useSaveCycle(): CycleSave {
  const { reminders } = useRuntime();
  const [isSaving, setIsSaving] = useState(false);
  const writeCycle = useDatabaseMutation(saveCycle, {
    successMessage: 'Cycle saved',
    isSingleUse: true,
  });

  async function commitCycle(input: SaveCycleInput): Promise<boolean> {
    setIsSaving(true);
    await waitForPaint();
    const { isSuccess } = writeCycle(input);
    setIsSaving(false);
    if (isSuccess && listActiveComponents(input.plan).some(({ reminderOn }) => reminderOn)) {
      void reminders.requestPermission();
    }
    return isSuccess;
  }

  return { isSaving, commitCycle };
}
