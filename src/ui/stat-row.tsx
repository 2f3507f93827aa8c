import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Text } from './text';
import { spacing, typography } from './tokens';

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

  return (
    <View
      accessible
      role="group"
      aria-label={formatStatLabel(stat)}
      style={minWidth === undefined ? styles.flexibleColumn : { minWidth }}
    >
      <Text variant="title">
        {value}
        {unit !== undefined && (
          <Text variant="secondaryStrong" color="textSecondary" style={styles.unit}>
            {` ${unit}`}
          </Text>
        )}
      </Text>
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
  // On a phone, the line height of a nested text applies to its whole line.
  unit: { lineHeight: typography.title.lineHeight, letterSpacing: 0 },
});
