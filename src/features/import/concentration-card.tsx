import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ConcentrationChange } from '@/domain/import-vials';
import { preventNumberBreaks } from '@/features/vial-editor/prevent-number-breaks';
import { useFormatter } from '@/state/formatter-context';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { describeConcentrationChange } from './import-text';

export function ConcentrationCard({ change }: { change: ConcentrationChange }): ReactElement {
  const styles = useStyles();
  const { doseChanges, mixtureText } = describeConcentrationChange(change, useFormatter());

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="bodyStrong">{change.next.itemName}: different vial strength</Text>
        <Text variant="secondary" color="textSecondary">
          {preventNumberBreaks(mixtureText)}
        </Text>
      </View>
      {doseChanges.map(({ title, detail }, index) => (
        <View key={index}>
          <Text variant="title">{preventNumberBreaks(title)}</Text>
          {detail !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {preventNumberBreaks(detail)}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, backgroundColor: colors.warningMuted },
}));
