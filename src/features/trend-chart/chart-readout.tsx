import { useSetAtom } from 'jotai';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { LocalDate } from '@/domain/dates';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { ChartLabel } from './chart-label';
import { findNearestDate, PLOT_PADDING, type PositionedDate } from './chart-scale';
import { isReadoutVisibleAtom } from './readout-atom';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;
const LONG_PRESS_MS = 150;
const CURSOR_WIDTH = 1.5;

export interface Readout {
  title: string;
  details: string[];
}

interface ChartReadoutProps {
  width: number;
  /** The dates that the readout snaps to. */
  dates: PositionedDate[];
  describeDate: (date: LocalDate) => Readout;
}

/** Covers the plot, and describes the date under a finger that rests on it or slides along it. */
export function ChartReadout({ width, dates, describeDate }: ChartReadoutProps): ReactElement {
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selection = dates.find(({ date }) => date === selectedDate);
  const readout = selection && describeDate(selection.date);
  const isReadoutVisible = readout !== undefined;
  const setIsReadoutVisible = useSetAtom(isReadoutVisibleAtom);

  useEffect(() => {
    setIsReadoutVisible(isReadoutVisible);
    return (): void => setIsReadoutVisible(false);
  }, [isReadoutVisible, setIsReadoutVisible]);

  const gesture = useMemo(() => {
    function createPan(): PanGesture {
      return Gesture.Pan()
        .runOnJS(true)
        .onStart(({ x }) => setSelectedDate(findNearestDate(dates, x)))
        .onUpdate(({ x }) => setSelectedDate(findNearestDate(dates, x)))
        .onEnd(() => setSelectedDate(null));
    }
    // A vertical drag activates neither gesture, so the page still scrolls.
    return Gesture.Race(
      createPan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]),
      createPan().activateAfterLongPress(LONG_PRESS_MS),
    );
  }, [dates]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {selection && readout && (
          <>
            <View style={[styles.cursor, { left: selection.x - CURSOR_WIDTH / 2 }]} />
            {/* The spacers keep the bubble over the cursor and inside the chart. */}
            <View style={[styles.bubbleTrack, { width }]}>
              <View style={{ flexGrow: selection.x }} />
              <View style={styles.bubble}>
                <ChartLabel variant="bodyStrong" color="surface">
                  {readout.title}
                </ChartLabel>
                {readout.details.map((detail, index) => (
                  <ChartLabel key={index} color="surface">
                    {detail}
                  </ChartLabel>
                ))}
              </View>
              <View style={{ flexGrow: width - selection.x }} />
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cursor: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: PLOT_PADDING,
    width: CURSOR_WIDTH,
    backgroundColor: colors.text,
  },
  bubbleTrack: { position: 'absolute', bottom: '100%', flexDirection: 'row' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
}));
