import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { DoseState } from '@/domain/dose';
import { Icon } from '@/ui/icon';
import { createThemedStyles } from '@/ui/theme';
import { radius, sizes } from '@/ui/tokens';

import { DoseMark } from './dose-mark';

const MARK_SIZE = 14;
// A spring settles in 1.5 times its `duration`.
const FILL_SPRING = { duration: 160, dampingRatio: 0.65 };

/** The circle of a recorded dose. It stays mounted while the dose is pending, to animate the change. */
export function DoseCheck({ state }: { state: DoseState }): ReactElement | null {
  const styles = useStyles();
  const isTaken = state === 'taken';
  const fillScale = useSharedValue(isTaken ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scale: fillScale.get() }] }));

  useEffect(() => {
    fillScale.set(isTaken ? withSpring(1, FILL_SPRING) : 0);
  }, [fillScale, isTaken]);

  if (state === 'pending') {
    return null;
  }
  if (state === 'taken') {
    return (
      <Animated.View style={[styles.circle, styles.taken, fillStyle]}>
        <Icon source={Check} color="onAccent" strokeWidth={3} />
      </Animated.View>
    );
  }
  return (
    <View style={[styles.circle, styles[state]]}>
      <DoseMark status={state} size={MARK_SIZE} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  skipped: { backgroundColor: colors.surfaceMuted },
  rescheduled: { backgroundColor: colors.warningMuted },
  taken: { backgroundColor: colors.success },
}));
