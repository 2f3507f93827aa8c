import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Text } from './text';
import { spacing } from './tokens';

export interface Stat {
  value: string | number;
  unit?: string;
  caption: string;
  /** Replaces a share of the free space, so that the column aligns across stacked rows. */
  minWidth?: DimensionValue;
}

/** Returns "2 mg left". */
export function formatStatLabel({ value, unit, caption }: Stat): string {
  return unit === undefined ? `${value} ${caption}` : `${value} ${unit} ${caption}`;
}

function StatColumn({ stat }: { stat: Stat }): ReactElement {
  const { value, unit, caption, minWidth } = stat;
  const valueText = <Text variant="title">{value}</Text>;

  return (
    <View
      accessible
      role="group"
      aria-label={formatStatLabel(stat)}
      style={minWidth === undefined ? styles.flexibleColumn : { minWidth }}
    >
      {unit === undefined ? (
        valueText
      ) : (
        <View style={styles.quantity}>
          {valueText}
          <Text variant="secondaryStrong" color="textSecondary">
            {unit}
          </Text>
        </View>
      )}
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatColumn key={stat.caption} stat={stat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  flexibleColumn: { flexGrow: 1 },
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
