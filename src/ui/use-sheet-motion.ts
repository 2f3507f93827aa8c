import { useEffect, useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from './tokens';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  dragGesture: PanGesture;
  slideStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet up on mount, and calls `onDismiss` when it is dragged down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .onUpdate((event) => {
          offset.set(Math.max(0, event.translationY));
        })
        .onEnd((event) => {
          const isDismissed =
            event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
          if (isDismissed) {
            scheduleOnRN(onDismiss);
          }
          // A form with unsaved changes can refuse the dismissal, so the sheet always returns.
          offset.set(withDelay(isDismissed ? MOTION_DURATION_MS : 0, withTiming(0, SLIDE_TIMING)));
        }),
    [offset, onDismiss],
  );

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, slideStyle };
}
