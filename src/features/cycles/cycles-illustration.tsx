import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DoseMark } from '@/features/doses/dose-mark';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

const MARK_SIZE = 10;
const BARS = [
  { marginLeft: 0, width: 132, markCount: 5, isHighlighted: false },
  { marginLeft: 30, width: 162, markCount: 6, isHighlighted: true },
  { marginLeft: 60, width: 102, markCount: 3, isHighlighted: false },
];

export function CyclesIllustration(): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.illustration}>
      {BARS.map(({ marginLeft, width, markCount, isHighlighted }) => (
        <View
          key={marginLeft}
          style={[styles.bar, isHighlighted && styles.highlighted, { marginLeft, width }]}
        >
          {Array.from({ length: markCount }, (_, index) => (
            <DoseMark key={index} status="planned" size={MARK_SIZE} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { gap: spacing.sm + spacing.xxs, marginBottom: spacing.xl },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.accentMuted },
}));
