import { listUncountedDoses } from '@/db/vial-doses';
import { assignUncountedDoses } from '@/db/vial-writes';
import { getDatePart, getWallClockTime, type LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import { formatCount } from '@/domain/plural';
import type { TakenDose } from '@/domain/vial-assignment';
import { useServices } from '@/services/services-context';
import { useConfirmation } from '@/state/confirmation';
import { useDatabase } from '@/state/database-context';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';

/** Returns null if `doses` is empty. */
function formatOffer(doses: TakenDose[], formatter: Formatter, today: LocalDate): string | null {
  const [firstDose] = doses;
  const lastDose = doses.at(-1);
  if (!firstDose || !lastDose) {
    return null;
  }

  const range = {
    startDate: getDatePart(firstDose.actualAt),
    endDate: getDatePart(lastDose.actualAt),
  };
  const timeText =
    doses.length === 1
      ? formatter.formatInlineDateTime(getWallClockTime(firstDose.actualAt), today)
      : formatter.formatDateRange(range, today);
  const movedCount = doses.filter(({ vialId }) => vialId !== null).length;
  const sentences = [
    `Since this vial was mixed, you have logged ${formatCount(doses.length, 'dose')} (${timeText}).`,
    'Counted doses are subtracted from what is left.',
    movedCount > 0 &&
      `${formatCount(movedCount, 'dose moves', 'doses move')} over from an earlier vial.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns a function that offers to count the doses taken since a vial was mixed, if there are any. */
export function useCountOffer(): (vialId: string) => void {
  const database = useDatabase();
  const formatter = useFormatter();
  const { clock } = useServices();
  const requestConfirmation = useConfirmation();
  const writeAssignment = useDatabaseMutation(assignUncountedDoses, {
    successMessage: 'Vial updated',
  });

  return (vialId) => {
    const doses = listUncountedDoses(database, vialId);
    const message = formatOffer(doses, formatter, clock.getNow().date);
    if (message !== null) {
      requestConfirmation({
        title: 'Taken from this vial?',
        message,
        confirmTitle: `Count ${formatCount(doses.length, 'dose')}`,
        cancelTitle: 'Don’t count',
        onConfirm: () => writeAssignment(vialId),
      });
    }
  };
}
