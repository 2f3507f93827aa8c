import type { CheckIn } from './check-in';
import { isJsonEqual } from './equality';
import type { MergeContext } from './merge-sources';
import type { MetricType } from './metric';
import { listNewRows, type Tables } from './tables';

interface CheckInChanges {
  addedCheckIns: CheckIn[];
  /** Local check-ins in which the archive filled a blank. */
  filledCheckIns: CheckIn[];
}

function fillBlanks(localCheckIn: CheckIn, archiveCheckIn: CheckIn): CheckIn {
  return {
    ...localCheckIn,
    mood: localCheckIn.mood ?? archiveCheckIn.mood,
    sleepHours: localCheckIn.sleepHours ?? archiveCheckIn.sleepHours,
    sleepQuality: localCheckIn.sleepQuality ?? archiveCheckIn.sleepQuality,
    note: localCheckIn.note ?? archiveCheckIn.note,
  };
}

/** Check-ins match by date, because each phone generates its own id for a date. */
export function mergeCheckIns({ local, archive }: MergeContext): CheckInChanges {
  const localCheckInsByDate = new Map(local.checkIns.map((checkIn) => [checkIn.date, checkIn]));
  const unmatchedCheckIns: CheckIn[] = [];
  const filledCheckIns: CheckIn[] = [];

  for (const archiveCheckIn of archive.checkIns) {
    const localCheckIn = localCheckInsByDate.get(archiveCheckIn.date);
    if (localCheckIn === undefined) {
      unmatchedCheckIns.push(archiveCheckIn);
      continue;
    }
    const filledCheckIn = fillBlanks(localCheckIn, archiveCheckIn);
    if (!isJsonEqual(filledCheckIn, localCheckIn)) {
      filledCheckIns.push(filledCheckIn);
    }
  }
  return { addedCheckIns: listNewRows(unmatchedCheckIns, local.checkIns), filledCheckIns };
}

/** A type of another kind never matches, even by id: its values would be read in the wrong unit. */
function findMatchingType(type: MetricType, localTypes: MetricType[]): MetricType | undefined {
  const candidates = localTypes.filter(
    ({ unitKind, builtIn }) => unitKind === type.unitKind && builtIn === type.builtIn,
  );
  return (
    candidates.find(({ id }) => id === type.id) ??
    candidates.find(({ name }) => name.toLowerCase() === type.name.toLowerCase())
  );
}

/** Returns the rows to add. */
export function mergeMetrics(context: MergeContext): Pick<Tables, 'metricTypes' | 'metricEntries'> {
  const { local, archive, generateId } = context;
  const metricTypes: MetricType[] = [];
  const mergedTypeIds = new Map<string, string>();

  for (const type of archive.metricTypes) {
    let mergedType = findMatchingType(type, local.metricTypes);
    if (mergedType === undefined) {
      const isIdInUse = local.metricTypes.some(({ id }) => id === type.id);
      mergedType = isIdInUse ? { ...type, id: generateId() } : type;
      metricTypes.push(mergedType);
    }
    mergedTypeIds.set(type.id, mergedType.id);
  }

  const metricEntries = listNewRows(archive.metricEntries, local.metricEntries).map((entry) => ({
    ...entry,
    typeId: mergedTypeIds.get(entry.typeId) ?? entry.typeId,
  }));
  return { metricTypes, metricEntries };
}
