import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  listWeekdays,
  type LocalDate,
  type Weekday,
} from '@/domain/dates';
import { useFormatter } from '@/state/formatter-context';
import { useSettings } from '@/state/use-settings';
import { FieldError } from '@/ui/field-error';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { ComponentFormControl } from './component-form';

interface WeekdayRowProps {
  role: 'checkbox' | 'radio';
  weekdays: Weekday[];
  onPress: (weekday: Weekday) => void;
}

function WeekdayRow({ role, weekdays, onPress }: WeekdayRowProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { weekStart } = useSettings();

  return (
    <View style={styles.row}>
      {listWeekdays(weekStart).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={role}
            label={formatter.formatWeekday(weekday, 'weekday')}
            aria-checked={isSelected}
            style={styles.touchTarget}
            onPress={() => onPress(weekday)}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {formatter.formatWeekday(weekday, 'narrowWeekday')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export const WeekdayPicker = memo(function WeekdayPicker({
  control,
}: {
  control: ComponentFormControl;
}): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const { value: weekdays, onChange: setWeekdays, ref: errorRef } = field;

  function toggleWeekday(weekday: Weekday): void {
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    setWeekdays(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday]);
  }

  return (
    <View style={styles.picker}>
      <WeekdayRow role="checkbox" weekdays={weekdays} onPress={toggleWeekday} />
      <FieldError ref={errorRef} message={fieldState.error?.message} style={styles.error} />
    </View>
  );
});

interface StartWeekdayPickerProps {
  control: ComponentFormControl;
  /** The component's first day, which is `startOffsetDays` after the cycle's. */
  firstDate: LocalDate;
  startOffsetDays: number;
  today: LocalDate;
}

/**
 * Moves the component's first day to a weekday in the same week of its cycle, or in the next week
 * if that would move it into the past, where its first dose would read as missed.
 */
export const StartWeekdayPicker = memo(function StartWeekdayPicker({
  control,
  firstDate,
  startOffsetDays,
  today,
}: StartWeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { onChange: setStartDay } = useController({ control, name: 'startDay' }).field;

  function selectWeekday(weekday: Weekday): void {
    const cycleStartDate = addDays(firstDate, -startOffsetDays);
    const cycleWeekdays = listWeekdays(getWeekday(cycleStartDate));
    const weekOffsetDays = startOffsetDays - (startOffsetDays % DAYS_PER_WEEK);
    const sameWeekOffsetDays = weekOffsetDays + cycleWeekdays.indexOf(weekday);
    const movesIntoPast = firstDate >= today && addDays(cycleStartDate, sameWeekOffsetDays) < today;
    const offsetDays = sameWeekOffsetDays + (movesIntoPast ? DAYS_PER_WEEK : 0);
    setStartDay(String(offsetDays + 1));
  }

  return (
    <View role="radiogroup" aria-label="Day of the week" style={styles.picker}>
      <WeekdayRow role="radio" weekdays={[getWeekday(firstDate)]} onPress={selectWeekday} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  picker: { padding: spacing.md },
  row: { flexDirection: 'row' },
  touchTarget: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: '92%',
    maxWidth: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedCircle: { backgroundColor: colors.accent },
  error: { padding: spacing.xs },
}));
