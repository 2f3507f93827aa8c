import type { Database } from '@/db/database';
import { listPlanEdits } from '@/db/plan-edits';
import type { ComponentEdit } from '@/domain/component-edit';
import type { CyclePlan } from '@/domain/cycle';
import type { Now } from '@/domain/time';
import { UserFacingError } from '@/domain/user-facing-error';

interface PlanPreview {
  edits: ComponentEdit[];
  refusalMessage?: string;
}

/** Returns what saving `plan` would do, or why it would be refused. */
export function getPlanPreview(database: Database, plan: CyclePlan, now: Now): PlanPreview {
  try {
    return { edits: listPlanEdits(database, plan, now) };
  } catch (error) {
    if (error instanceof UserFacingError) {
      return { edits: [], refusalMessage: error.userMessage };
    }
    throw error;
  }
}
