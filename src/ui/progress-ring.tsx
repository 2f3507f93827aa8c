import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Text } from './text';
import { useColors } from './theme';

const DIAMETER = 88;
const STROKE_WIDTH = 9;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

interface ProgressRingProps {
  label: string;
  /** An integer from 0 to 100. */
  percentage: number;
}

export function ProgressRing({ label, percentage }: ProgressRingProps): ReactElement {
  const colors = useColors();

  return (
    <View accessible role="img" aria-label={`${label}: ${percentage}%`} style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.circles}>
        <Circle {...CIRCLE_PROPS} stroke={colors.surfaceMuted} />
        {percentage > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.success}
            strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <Text variant="title" allowFontScaling={false}>
        {percentage}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its right edge; the rotation moves the start to the top.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
