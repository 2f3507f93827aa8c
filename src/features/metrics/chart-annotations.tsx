import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChartLabel } from '@/features/trend-chart/chart-label';
import type { DateScale } from '@/features/trend-chart/chart-scale';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing, typography } from '@/ui/tokens';

import {
  layOutCycleStrips,
  layOutDateLabels,
  type DateLabel,
  type NamedRange,
} from './annotation-layout';

const STRIP_HEIGHT = 4;
const LINE_HEIGHT = typography.tiny.lineHeight;

interface CycleStripsProps {
  cycles: NamedRange[];
  scale: DateScale;
}

export function CycleStrips({ cycles, scale }: CycleStripsProps): ReactElement[] {
  const styles = useStyles();

  return layOutCycleStrips(cycles, scale).map((lane, laneIndex) => (
    <View
      key={laneIndex}
      style={[styles.lane, lane.some(({ label }) => label) && styles.labelledLane]}
    >
      {lane.map(({ cycle, strip, label }) => (
        <Fragment key={cycle.id}>
          {label && (
            <ChartLabel
              variant="tiny"
              color="accent"
              align={label.left < strip.left ? 'right' : undefined}
              style={[styles.label, label]}
            >
              {cycle.name}
            </ChartLabel>
          )}
          <View style={[styles.strip, strip]} />
        </Fragment>
      ))}
    </View>
  ));
}

interface DateLabelsProps {
  /** Each has two lines. */
  labels: DateLabel[];
  scale: DateScale;
}

export function DateLabels({ labels, scale }: DateLabelsProps): ReactElement | null {
  const styles = useStyles();

  if (labels.length === 0) {
    return null;
  }
  return (
    <View style={styles.dateLabels}>
      {layOutDateLabels(labels, scale).map(({ date, lines, left, width }) => (
        <View key={date} style={[styles.label, { left, width }]}>
          {lines.map((line, lineIndex) => (
            <ChartLabel key={lineIndex} variant="tiny" color="warning" align="center">
              {line}
            </ChartLabel>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lane: { height: STRIP_HEIGHT, marginBottom: spacing.xs },
  labelledLane: { height: LINE_HEIGHT + spacing.xxs + STRIP_HEIGHT },
  label: { position: 'absolute', top: 0 },
  strip: {
    position: 'absolute',
    bottom: 0,
    height: STRIP_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  dateLabels: { height: 2 * LINE_HEIGHT + spacing.xxs },
}));
