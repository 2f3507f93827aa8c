import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DoseMark } from '@/features/doses/dose-mark';
import { countByStatus } from '@/features/doses/dose-text';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import type { CalendarDose } from './calendar-doses';

const MAX_MARK_COUNT = 5;
export const MARK_SIZE = 7;
const CROWDED_MARK_SIZE = 5.5;
/** The width of the dose count, in marks. */
const COUNT_WIDTH = 2;

function getMarkSize(markCount: number): number {
  return markCount >= MAX_MARK_COUNT ? CROWDED_MARK_SIZE : MARK_SIZE;
}

/** A chevron toward the day that has the dose's disc, so that one disc is one injection. */
function OtherDateMark({ isLate, size }: { isLate: boolean; size: number }): ReactElement {
  const styles = useStyles();
  const transform = [
    { translateX: (isLate ? -size : size) / 5 },
    { rotate: isLate ? '45deg' : '225deg' },
    { scale: 0.85 },
  ];
  return <View style={[styles.chevron, { width: size, height: size, transform }]} />;
}

/** One mark for each dose; beyond `MAX_MARK_COUNT`, one for each status and the dose count. */
export function CalendarMarks({ doses }: { doses: CalendarDose[] }): ReactElement {
  if (doses.length > MAX_MARK_COUNT) {
    const counts = countByStatus(doses.map(({ status }) => status));
    return (
      <>
        {counts.map(({ status }) => (
          <DoseMark key={status} status={status} size={getMarkSize(counts.length + COUNT_WIDTH)} />
        ))}
        <Text variant="tiny" color="textSecondary" allowFontScaling={false}>
          {doses.length}
        </Text>
      </>
    );
  }

  const size = getMarkSize(doses.length);
  return (
    <>
      {doses.map(({ date, status, takenDate }, index) =>
        takenDate === undefined ? (
          <DoseMark key={index} status={status} size={size} />
        ) : (
          <OtherDateMark key={index} isLate={takenDate > date} size={size} />
        ),
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chevron: { borderTopWidth: 2, borderRightWidth: 2, borderColor: colors.success },
}));
