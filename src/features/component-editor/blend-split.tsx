import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findBlend } from '@/db/blends';
import type { Unit } from '@/domain/amount';
import { splitBlendDose } from '@/domain/blend-split';
import { parseDecimal } from '@/domain/decimal';
import { getItemName } from '@/domain/item';
import { formatResult } from '@/features/vials/vial-text';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

function ShareRow({ name, amountText }: { name: string; amountText: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${name}: ${amountText}`} style={styles.share}>
      <Text variant="secondary" style={styles.name}>
        {name}
      </Text>
      <Text variant="secondaryStrong">{amountText}</Text>
    </View>
  );
}

interface BlendSplitProps {
  blendId: string;
  /** As typed, so it can be empty or invalid. */
  amountText: string;
  unit: Unit;
}

/** Says that a blend's amount is a total, and lists each ingredient's share of it. */
export function BlendSplit({ blendId, amountText, unit }: BlendSplitProps): ReactElement {
  const formatter = useFormatter();
  const ingredients = useDatabaseQuery(findBlend, blendId)?.ingredients ?? [];
  const parsed = parseDecimal(amountText, formatter.locale.decimalSeparator);
  const amount = 'value' in parsed ? parsed.value : 0;
  const shares = amount > 0 ? splitBlendDose(ingredients, { amount, unit }) : [];

  return (
    <View style={styles.split}>
      <Text variant="secondary" color="textSecondary">
        This is the total of all ingredients.
      </Text>
      {shares.map((share, index) => (
        <ShareRow
          key={index}
          name={getItemName(share)}
          amountText={formatResult(share, formatter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { gap: spacing.xs },
  share: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1 },
});
