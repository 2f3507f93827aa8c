import type { Database } from '@/db/database';
import { listPlanEdits } from '@/db/plan-edits';
import { listClosingVialNames } from '@/db/vial-renames';
import type { ComponentEdit } from '@/domain/component-edit';
import type { CyclePlan } from '@/domain/cycle';
import type { LocalDateTime } from '@/domain/dates';
import type { Now } from '@/domain/time';
import { UserFacingError } from '@/domain/user-facing-error';

import { findRecentTakenTime } from './recent-taken-time';
import { listShortGaps, type ShortGap } from './short-gaps';

interface PlanPreview {
  edits: ComponentEdit[];
  closingVialNames: string[];
  refusalMessage?: string;
}

/** Returns what saving `plan` would do, or why it would be refused. */
export function getPlanPreview(database: Database, plan: CyclePlan, now: Now): PlanPreview {
  try {
    const edits = listPlanEdits(database, plan, now);
    return { edits, closingVialNames: listClosingVialNames(database, edits, now.date) };
  } catch (error) {
    if (error instanceof UserFacingError) {
      return { edits: [], closingVialNames: [], refusalMessage: error.userMessage };
    }
    throw error;
  }
}

interface PlanPreviewWithGaps extends PlanPreview {
  shortGaps: ShortGap[];
  recentTakenTimesByComponentId: Map<string, LocalDateTime | undefined>;
}

/** Also reads other cycles, which a form that previews each keystroke does not need. */
export function getPlanPreviewWithGaps(
  database: Database,
  plan: CyclePlan,
  now: Now,
): PlanPreviewWithGaps {
  const preview = getPlanPreview(database, plan, now);
  const context = { startDate: plan.startDate, edits: preview.edits, today: now.date };
  // A component that the draft removes is only in `edits`.
  const cycleItems = [...plan.components, ...preview.edits.map(({ component }) => component)];
  const recentTakenTimesByComponentId = new Map(
    preview.edits.map((edit) => [
      edit.component.id,
      findRecentTakenTime(database, edit, { cycleItems, now }),
    ]),
  );
  return { ...preview, shortGaps: listShortGaps(database, context), recentTakenTimesByComponentId };
}
