import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { spacing } from './tokens';

export interface Stat {
  value: string | number;
  caption: string;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ value, caption }) => (
        <View
          key={caption}
          accessible
          role="group"
          aria-label={`${value} ${caption}`}
          style={styles.stat}
        >
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stat: { flexGrow: 1 },
});
