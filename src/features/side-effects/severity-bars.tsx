import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RATINGS, type Rating } from '@/domain/rating';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

const BAR_BASE_HEIGHT = 5;
const BAR_HEIGHT_STEP = 3;

export function SeverityBars({ severity }: { severity: Rating }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.bars}>
      {RATINGS.map((rating) => (
        <View
          key={rating}
          style={[
            styles.bar,
            rating <= severity && styles.filledBar,
            { height: BAR_BASE_HEIGHT + rating * BAR_HEIGHT_STEP },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: { width: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.warning },
}));
