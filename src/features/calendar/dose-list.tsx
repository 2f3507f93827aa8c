import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDatePart, getTimePart, type LocalDate, type LocalDateTime } from '@/domain/dates';
import type { DoseWithVial } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import type { Now } from '@/domain/time';
import { DoseRow } from '@/features/doses/dose-row';
import { useDoseActions } from '@/features/doses/use-dose-actions';
import { useFormatter } from '@/state/formatter-context';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/row-group';
import { rowStyles } from '@/ui/row-styles';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';

interface TakeAllRowProps {
  scheduledAt: LocalDateTime;
  doses: DoseWithVial[];
  today: LocalDate;
}

/** Heads the doses that share a time. It stays once they are taken, so no row moves under a finger. */
function TakeAllRow({ scheduledAt, doses, today }: TakeAllRowProps): ReactElement {
  const timeText = useFormatter().formatTime(getTimePart(scheduledAt));
  const { takeDoseGroup } = useDoseActions();
  const pendingDoses = doses.filter(({ state }) => state === 'pending');
  const labelSuffix = getDatePart(scheduledAt) === today ? '' : ' yesterday';

  return (
    <View style={[rowStyles.row, styles.takeAllRow]}>
      <Text variant="secondaryStrong" color="textSecondary" style={rowStyles.body}>
        {doses.length} doses at {timeText}
      </Text>
      {pendingDoses.length > 1 && (
        <Button
          title="Take all"
          label={`Take all at ${timeText}${labelSuffix}`}
          size="medium"
          variant="tonal"
          onPress={() => takeDoseGroup(pendingDoses)}
        />
      )}
    </View>
  );
}

interface DoseListProps {
  /** Today or yesterday. */
  date: LocalDate;
  /** Planned for `date`. They are grouped by time. */
  doses: DoseWithVial[];
  /** Taken on `date` but planned for another. They come last. */
  otherDateDoses?: DoseWithVial[];
  now: Now;
}

export function DoseList({ date, doses, otherDateDoses = [], now }: DoseListProps): ReactElement {
  function renderRow(dose: DoseWithVial): ReactElement {
    return <DoseRow key={dose.id} dose={dose} listDate={date} now={now} />;
  }

  return (
    <RowGroup>
      {[...groupByKey(doses, (dose) => dose.scheduledAt)].flatMap(([scheduledAt, group]) => [
        group.length > 1 && (
          <TakeAllRow key={scheduledAt} scheduledAt={scheduledAt} doses={group} today={now.date} />
        ),
        ...group.map(renderRow),
      ])}
      {otherDateDoses.map(renderRow)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  takeAllRow: { minHeight: sizes.touchTarget + 2 * spacing.sm, paddingRight: spacing.md },
});
