import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconSource } from './icon';
import { IconTile } from './icon-tile';
import { RowText } from './row-text';
import { spacing } from './tokens';

export interface Feature {
  icon: IconSource;
  title: string;
  description: string;
}

export function FeatureList({ features }: { features: Feature[] }): ReactElement {
  return (
    <View style={styles.list}>
      {features.map(({ icon, title, description }) => (
        <View key={title} style={styles.feature}>
          <IconTile icon={icon} />
          <RowText title={title} subtitle={description} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
