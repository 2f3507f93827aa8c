import type { Quantity } from '@/domain/amount';
import type { LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import type { Mixture, VialDetail } from '@/domain/vial';
import { getConcentrationRatio } from '@/domain/vial-conversion';
import { getRemainingMl, listNextDoses, type PlannedDose } from '@/domain/vial-supply';
import { formatMixedDate, formatMixture, formatRemainder } from '@/features/vials/vial-text';

import { describeVialChange, type VialChange } from './vial-changes';

/** Compares the vials of an item that has no planned dose. */
const REFERENCE_DOSE: Quantity = { amount: 1, unit: 'mL' };

export interface VialReview {
  title: string;
  confirmTitle: string;
  changes: VialChange[];
  hasNewConcentration: boolean;
  previousText: string;
  nextText: string;
  footnote: string | null;
}

interface ReviewInput {
  /** The vial that the draft corrects or follows. */
  previous: VialDetail;
  draft: Mixture & { id: string };
  plannedDoses: PlannedDose[];
  today: LocalDate;
}

function describeClosure({ previous, today }: ReviewInput, formatter: Formatter): string {
  const remainingMl = getRemainingMl(previous) ?? 0;
  const closureText = `This closes the vial ${formatMixedDate(previous, formatter, today)}`;
  return remainingMl === 0
    ? `${closureText}.`
    : `${closureText}, which has ${formatRemainder(previous, remainingMl, formatter)} left.`;
}

/** Returns what the user confirms before a save, or null if it changes no figure and closes no vial. */
export function buildVialReview(input: ReviewInput, formatter: Formatter): VialReview | null {
  const { previous, draft, plannedDoses } = input;
  const isCorrection = previous.id === draft.id;
  const isPreviousOpen = previous.closedAt === null;
  // A blend without recorded doses changes in place, so its closed vial may have held another recipe.
  if (!isPreviousOpen && previous.blendId !== null && previous.takenQuantities.length === 0) {
    return null;
  }

  const hasNewConcentration = getConcentrationRatio(previous, draft) !== 1;
  const doses = plannedDoses.length === 0 ? [REFERENCE_DOSE] : listNextDoses(plannedDoses);
  const comparison = {
    hasNewConcentration,
    changes: doses.map((dose) => describeVialChange({ previous, next: draft, dose }, formatter)),
    previousText: formatMixture(previous, formatter),
    nextText: formatMixture(draft, formatter),
  };

  if (isCorrection && isPreviousOpen && hasNewConcentration) {
    const footnote =
      'This also applies to the doses already taken from it. If you mixed another vial, open a new one instead.';
    return { ...comparison, title: 'Correct this vial?', confirmTitle: 'Save changes', footnote };
  }
  if (!isCorrection && (isPreviousOpen || hasNewConcentration)) {
    const footnote = isPreviousOpen ? describeClosure(input, formatter) : null;
    return {
      ...comparison,
      title: 'Switch to this vial?',
      confirmTitle: 'Use this vial',
      footnote,
    };
  }
  return null;
}

/**
 * Returns the vial that a save is compared with. For a correction that is the vial itself, unless
 * a new custom name makes it replace the open vial of another item.
 */
export function selectPreviousVial(
  savedVial: VialDetail | undefined,
  currentVial: VialDetail | undefined,
): VialDetail | undefined {
  const areBothOpen = savedVial?.closedAt === null && currentVial?.closedAt === null;
  return areBothOpen ? currentVial : (savedVial ?? currentVial);
}
