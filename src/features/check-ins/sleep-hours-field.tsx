import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { stepSleepHours } from '@/domain/check-in';
import { parseDecimal } from '@/domain/decimal';
import { useFormatter } from '@/state/formatter-context';
import { FieldError } from '@/ui/field-error';
import { IconButton } from '@/ui/icon-button';
import { NumberInput } from '@/ui/number-input';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useTextField } from '@/ui/use-text-field';

import type { CheckInFormControl } from './check-in-form';

/** Fits "10.5 h", so that the buttons do not move under the finger as the number changes. */
const MIN_INPUT_WIDTH = 76;

export const SleepHoursField = memo(function SleepHoursField({
  control,
}: {
  control: CheckInFormControl;
}): ReactElement {
  const formatter = useFormatter();
  const { error, ...field } = useTextField(control, 'sleepHours');

  function stepHours(direction: 1 | -1): void {
    const parsed = parseDecimal(field.value, formatter.locale.decimalSeparator);
    const hours = stepSleepHours('value' in parsed ? parsed.value : null, direction);
    field.onChangeText(formatter.formatNumber(hours));
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="bodyStrong">Sleep</Text>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label="Less sleep"
            variant="neutral"
            onPress={() => stepHours(-1)}
          />
          <View style={styles.input}>
            <NumberInput label="Hours of sleep" placeholder="–" suffix="h" {...field} />
          </View>
          <IconButton
            icon={Plus}
            label="More sleep"
            variant="neutral"
            onPress={() => stepHours(1)}
          />
        </View>
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
});

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { minWidth: MIN_INPUT_WIDTH },
  error: { marginTop: spacing.xs },
});
