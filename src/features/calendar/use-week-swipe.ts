import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/ui/tokens';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 48;
const SWIPE_VELOCITY = 500;
const FADE_DISTANCE = 400;

interface WeekSwipe {
  swipeGesture: PanGesture;
  slideStyle: AnimatedStyle<ViewStyle>;
}

/** The swipe is horizontal, so a vertical drag on the grid still scrolls the screen. */
export function useWeekSwipe(onMoveWeeks: (weekCount: number) => void): WeekSwipe {
  const offset = useSharedValue(0);

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('week-swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate((event) => {
          offset.set(event.translationX);
        })
        .onEnd(({ translationX, velocityX }) => {
          if (Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_VELOCITY) {
            const weekCount = translationX < 0 ? 1 : -1;
            scheduleOnRN(onMoveWeeks, weekCount);
            offset.set(weekCount * SWIPE_DISTANCE);
          }
          offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
        }),
    [offset, onMoveWeeks],
  );

  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return { swipeGesture, slideStyle };
}
