import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  findLastDoseDates,
  listChangedDoses,
  listRemovedDoses,
  type ComponentEdit,
} from '@/domain/component-edit';
import type { LocalDate, LocalDateTime } from '@/domain/dates';
import { findDoseShift } from '@/domain/dose-changes';
import {
  findLastTakenTime,
  findMovedDoseOnAddedDate,
  findNextDose,
  findUnshiftedNextDose,
  getUnitScaleChange,
  listUnitCorrectableDoses,
} from '@/domain/edit-preview';
import { formatCount } from '@/domain/plural';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { StatRow, type Stat } from '@/ui/stat-row';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

import { describeEdit, describeShortInterval, describeUnshiftedDose } from './edit-descriptions';
import { describeShortGap, type ShortGap } from './short-gaps';

interface ComponentEditCardProps {
  edit: ComponentEdit;
  shortGap?: ShortGap;
  /** When the item was last taken, if the interval to the next dose is short. */
  recentTakenTime?: LocalDateTime;
  startDate: LocalDate;
  now: Now;
  correctsUnit: boolean;
  onChangeCorrectsUnit: (correctsUnit: boolean) => void;
}

export function ComponentEditCard({
  edit,
  shortGap,
  recentTakenTime,
  startDate,
  now,
  correctsUnit,
  onChangeCorrectsUnit,
}: ComponentEditCardProps): ReactElement {
  const formatter = useFormatter();
  const { component, addedDoses } = edit;
  const amountText = formatter.formatAmount(component.amount, component.unit);
  const movedDose = findMovedDoseOnAddedDate(edit);
  const unshiftedDose = findUnshiftedNextDose(edit, now);
  const scaleChange = getUnitScaleChange(edit);
  const correctableCount = listUnitCorrectableDoses(edit).length;
  const lastTakenTime = recentTakenTime ?? findLastTakenTime(edit);
  const nextDose = findNextDose(edit, now);
  // A dose that is due from before midnight keeps its own unit.
  const nextDoseUnit = edit.keptDoses.find((dose) => dose === nextDose)?.unit ?? component.unit;

  function listStats(): Stat[] {
    const shift = findDoseShift(edit);
    if (shift) {
      return [
        { value: shift.doseCount, caption: shift.doseCount === 1 ? 'dose moved' : 'doses moved' },
        { value: formatter.formatDate(shift.lastDoseDate, 'monthDay'), caption: 'last dose' },
      ];
    }

    const stats: Stat[] = [
      { value: addedDoses.length, caption: addedDoses.length === 1 ? 'dose added' : 'doses added' },
      { value: listRemovedDoses(edit).length, caption: 'removed' },
      {
        value: listChangedDoses(edit).length + (correctsUnit ? correctableCount : 0),
        caption: 'changed',
      },
    ];
    const dates = findLastDoseDates(edit);
    if (dates && dates.lastDate !== dates.previousLastDate) {
      stats.push({ value: formatter.formatDate(dates.lastDate, 'monthDay'), caption: 'last dose' });
    }
    return stats;
  }

  return (
    <RowGroup>
      <Card>
        <View>
          <Text variant="bodyStrong">{component.itemName}</Text>
          {describeEdit(edit, { startDate, formatter, now }).map((description) => (
            <Text key={description} variant="secondary" color="textSecondary">
              {description}
            </Text>
          ))}
        </View>
        {recentTakenTime !== undefined && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message={describeShortInterval(recentTakenTime, formatter, now.date)}
          />
        )}
        {shortGap && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message={describeShortGap(shortGap, formatter, now.date)}
          />
        )}
        {movedDose && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message={`This adds a dose on the day of the one you moved to ${formatter.formatInlineDateTime(movedDose.scheduledAt, now.date)}`}
          />
        )}
        {scaleChange !== null && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message={`${amountText} is 1,000 times ${scaleChange} than before`}
          />
        )}
        {unshiftedDose && (
          <Banner
            icon={CalendarClock}
            message={describeUnshiftedDose(unshiftedDose, formatter, now.date)}
          />
        )}
        <StatRow stats={listStats()} />
      </Card>
      {correctableCount > 0 && (
        <SwitchRow
          title="Correct past doses too"
          subtitle={`Changes the unit of ${formatCount(correctableCount, 'past dose')} to ${component.unit}.`}
          value={correctsUnit}
          onChange={onChangeCorrectsUnit}
        />
      )}
      {/* A moved successor has no taken dose, although its item can have one. */}
      {!edit.isMovedSuccessor && (
        <ListRow
          title="Last taken"
          subtitle={
            lastTakenTime ? formatter.formatRelativeDateTime(lastTakenTime, now.date) : 'None yet'
          }
        />
      )}
      <ListRow
        title={edit.isMovedSuccessor ? 'First dose' : 'Next dose'}
        subtitle={
          nextDose ? formatter.formatRelativeDateTime(nextDose.scheduledAt, now.date) : 'None'
        }
        value={nextDose && formatter.formatAmount(nextDose.plannedAmount, nextDoseUnit)}
      />
    </RowGroup>
  );
}
