import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import type { ComponentFormControl } from './component-form';

interface CurrentAmountCardProps {
  control: ComponentFormControl;
  /** The index in `amountSteps` of the step that applies today. */
  stepIndex: number;
  onChange: () => void;
}

/** Replaces the field of the starting amount once a step has begun. */
export function CurrentAmountCard({
  control,
  stepIndex,
  onChange,
}: CurrentAmountCardProps): ReactElement {
  const [steps, unit] = useWatch({ control, name: ['amountSteps', 'unit'] });
  const amount = steps[stepIndex]?.amount ?? '';

  return (
    <Card>
      <View
        accessible
        role="group"
        aria-label={`Current amount per dose: ${amount} ${unit}`}
        style={styles.amount}
      >
        <Text variant="caption" color="textSecondary">
          Current amount per dose
        </Text>
        <Text variant="hero">
          {amount}{' '}
          <Text variant="title" color="textSecondary">
            {unit}
          </Text>
        </Text>
      </View>
      <Button title="Change current step" variant="tonal" onPress={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { gap: spacing.xs },
});
