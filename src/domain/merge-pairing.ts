import { countDaysBetween } from './dates';
import { isUpcoming } from './dose';
import { groupByKey } from './group-by';
import {
  getInjectionKey,
  getOutcomeDate,
  getOutcomeRow,
  getPlannedDate,
  hasSameTime,
  isReplacementPair,
  isTaken,
  isTakenOrSkipped,
  type DosePair,
  type LinkedDose,
} from './merge-dose-pairs';
import { createNearbyLookup, type DoseSpacing } from './merge-spacing';
import type { Now } from './time';

export interface PairingContext extends DoseSpacing {
  now: Now;
}

/** Returns the unpaired local dose that `archiveDose` stands for, if any. */
type Matcher = (archiveDose: LinkedDose) => LinkedDose | undefined;

// Each matcher reads `unpairedDoses` when it is called, since the set shrinks with every pair.

function createPlannedDateMatcher(
  unpairedDoses: Set<LinkedDose>,
  isMatch: (pair: DosePair) => boolean = () => true,
): Matcher {
  const dosesByDate = groupByKey([...unpairedDoses], getPlannedDate);
  return (archiveDose) =>
    dosesByDate
      .get(getPlannedDate(archiveDose))
      ?.find((localDose) => unpairedDoses.has(localDose) && isMatch({ localDose, archiveDose }));
}

function isReplacementAtSameTime(pair: DosePair): boolean {
  return isTakenOrSkipped(pair.archiveDose) && isReplacementPair(pair) && hasSameTime(pair);
}

/** Matches two records of one injection that the two sides planned for different times. */
function createInjectionMatcher(unpairedDoses: Set<LinkedDose>, spacing: DoseSpacing): Matcher {
  // In a daily plan, a dose taken after midnight shares its date with the next one.
  const precision = spacing.hasOneTimeOfDay && spacing.intervalDays > 1 ? 'date' : 'minute';

  function getKey(dose: LinkedDose): string {
    return `${dose.original.componentId} ${getInjectionKey(getOutcomeRow(dose), precision)}`;
  }

  const dosesByKey = groupByKey([...unpairedDoses].filter(isTaken), getKey);
  const localTimes = new Set([...unpairedDoses].map(({ original }) => original.scheduledAt));
  return (archiveDose) =>
    isTaken(archiveDose) && !localTimes.has(archiveDose.original.scheduledAt)
      ? dosesByKey.get(getKey(archiveDose))?.find((localDose) => unpairedDoses.has(localDose))
      : undefined;
}

/**
 * Matches the earliest dose less than one interval away, which keeps the order of doses that one
 * side has shifted. Two taken records stay unpaired, and a skip never cancels an upcoming dose.
 */
function createShiftMatcher(
  unpairedDoses: Set<LinkedDose>,
  { intervalDays, now }: PairingContext,
): Matcher {
  const listNearbyDoses = createNearbyLookup([...unpairedDoses], getPlannedDate, intervalDays);

  function isCandidate(pair: DosePair): boolean {
    const { localDose, archiveDose } = pair;
    const dayCount = countDaysBetween(getOutcomeDate(localDose), getOutcomeDate(archiveDose));
    const isOtherInjection =
      isTaken(localDose) && isTaken(archiveDose) && Math.abs(dayCount) >= intervalDays;
    return unpairedDoses.has(localDose) && !isReplacementPair(pair) && !isOtherInjection;
  }

  function canPair({ localDose, archiveDose }: DosePair): boolean {
    if (!isTakenOrSkipped(archiveDose)) {
      return true;
    }
    // A local dose this long after the record is the next injection, not the recorded one.
    const dayCount = countDaysBetween(getOutcomeDate(archiveDose), getPlannedDate(localDose));
    if (dayCount > intervalDays / 2) {
      return false;
    }
    return isTaken(archiveDose) ? !isTaken(localDose) : !isUpcoming(getOutcomeRow(localDose), now);
  }

  return (archiveDose) => {
    const localDose = listNearbyDoses(getPlannedDate(archiveDose)).find((nearbyDose) =>
      isCandidate({ localDose: nearbyDose, archiveDose }),
    );
    return localDose && canPair({ localDose, archiveDose }) ? localDose : undefined;
  };
}

/** Maps archive doses to local ones, by the strongest evidence first. Both lists are in time order. */
export function pairDoses(
  localDoses: LinkedDose[],
  archiveDoses: LinkedDose[],
  context: PairingContext,
): Map<LinkedDose, LinkedDose> {
  const localDosesById = new Map(localDoses.map((dose) => [dose.original.id, dose]));
  const unpairedDoses = new Set(localDoses);
  const pairs = new Map<LinkedDose, LinkedDose>();

  function addPairs(findLocalDose: Matcher): void {
    for (const archiveDose of archiveDoses.filter((dose) => !pairs.has(dose))) {
      const localDose = findLocalDose(archiveDose);
      if (localDose) {
        pairs.set(archiveDose, localDose);
        unpairedDoses.delete(localDose);
      }
    }
  }

  addPairs(({ original }) => localDosesById.get(original.id));
  addPairs(createPlannedDateMatcher(unpairedDoses, isReplacementAtSameTime));
  addPairs(createInjectionMatcher(unpairedDoses, context));
  addPairs(createPlannedDateMatcher(unpairedDoses));
  addPairs(createShiftMatcher(unpairedDoses, context));
  return pairs;
}
