import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { BlendSplit } from './blend-split';
import type { ComponentFormControl } from './component-form';

interface CurrentAmountCardProps {
  control: ComponentFormControl;
  /** The index in `amountSteps` of the next dose's step, or of today's if no dose is left. */
  stepIndex: number;
  hasNextDose: boolean;
  onChange: () => void;
}

/** Replaces the field of the starting amount once that amount has no dose left. */
export function CurrentAmountCard({
  control,
  stepIndex,
  hasNextDose,
  onChange,
}: CurrentAmountCardProps): ReactElement {
  const [steps, unit, blendId] = useWatch({
    control,
    name: ['amountSteps', 'unit', 'item.blendId'],
  });
  const amount = steps[stepIndex]?.amount ?? '';
  const caption = hasNextDose ? 'Amount of the next dose' : 'Last amount per dose';

  return (
    <Card>
      <View
        accessible
        role="group"
        aria-label={`${caption}: ${amount} ${unit}`}
        style={styles.amount}
      >
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="hero">
          {amount}{' '}
          <Text variant="title" color="textSecondary">
            {unit}
          </Text>
        </Text>
      </View>
      {blendId !== null && <BlendSplit blendId={blendId} amountText={amount} unit={unit} />}
      <Button title="Change this step" variant="tonal" onPress={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { gap: spacing.xs },
});
