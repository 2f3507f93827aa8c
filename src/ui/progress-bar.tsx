import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useColors } from './theme';
import { radius, type ColorName } from './tokens';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const percentage = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  fill: { height: BAR_HEIGHT, borderRadius: radius.pill },
}));
