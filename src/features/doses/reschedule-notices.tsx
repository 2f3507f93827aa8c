import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { getComponent } from '@/db/components';
import type { Database } from '@/db/database';
import { findNextPendingDose, listDosesOnDate } from '@/db/dose-queries';
import {
  combineDateAndTime,
  countDaysBetween,
  getDatePart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/dates';
import { getDoseDate, getOriginalDate, type DoseDetail } from '@/domain/dose';
import { getPlannedAmount } from '@/domain/dose-actions';
import { isIntervalShort } from '@/domain/dose-interval';
import { formatCount } from '@/domain/plural';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Banner } from '@/ui/banner';
import { Footnote } from '@/ui/footnote';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';

function findFollowingDose(
  database: Database,
  dose: DoseDetail,
  date: LocalDate,
): DoseDetail | undefined {
  const nextDose = findNextPendingDose(
    database,
    combineDateAndTime(date, '23:59'),
    dose.componentId,
  );
  return nextDose?.id === dose.id
    ? findNextPendingDose(database, dose.scheduledAt, dose.componentId)
    : nextDose;
}

interface FollowingDoseNoticeProps {
  dose: DoseDetail;
  previousAt: LocalDateTime;
}

function FollowingDoseNotice({ dose, previousAt }: FollowingDoseNoticeProps): ReactElement {
  const dateText = preventLineBreaks(useFormatter().formatDate(getDoseDate(dose), 'short'));
  const dayCount = countDaysBetween(getDatePart(previousAt), getDoseDate(dose));
  const intervalText = preventLineBreaks(`${formatCount(dayCount, 'day')} later`);
  const message = `The dose after it is on ${dateText}, ${intervalText}`;

  if (isIntervalShort(previousAt, dose)) {
    return <Banner icon={TriangleAlert} tone="warning" message={message} />;
  }
  return <Footnote>{message}.</Footnote>;
}

/** Says how `dose`, moved to `scheduledAt`, would sit among the other doses of its item. */
export function RescheduleNotices({
  dose,
  scheduledAt,
}: {
  dose: DoseDetail;
  scheduledAt: LocalDateTime;
}): ReactElement {
  const date = getDatePart(scheduledAt);
  const formatter = useFormatter();
  const followingDose = useDatabaseQuery(findFollowingDose, dose, date);
  const plan = useDatabaseQuery(getComponent, dose.componentId);
  const sameDayTimes = useDatabaseQuery(listDosesOnDate, date)
    .filter((other) => other.itemKey === dose.itemKey && other.id !== dose.id)
    .filter((other) => other.state === 'pending' || other.state === 'taken')
    .map((other) => formatter.formatTime(getTimePart(other.scheduledAt)));
  const { plannedAmount, unit } = getPlannedAmount(plan, getOriginalDate(dose));

  return (
    <>
      {sameDayTimes.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`That day already has ${dose.itemName} at ${sameDayTimes.join(', ')}`}
        />
      )}
      {(plannedAmount !== dose.plannedAmount || unit !== dose.unit) && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`Your plan has changed, so the moved dose is ${formatter.formatAmount(plannedAmount, unit)}`}
        />
      )}
      {followingDose && sameDayTimes.length === 0 && (
        <FollowingDoseNotice dose={followingDose} previousAt={scheduledAt} />
      )}
    </>
  );
}
