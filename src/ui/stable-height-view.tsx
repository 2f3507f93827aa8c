import { useRef, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from './tokens';

export const DOUBLE_TAP_TIMEOUT_MS = 450;
const COLLAPSE_TIMING = { duration: MOTION_DURATION_MS, reduceMotion: ReduceMotion.System };

interface StableHeightViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Does not shrink straight after a touch, so that the second tap of a double tap cannot land on a
 * control of a neighbouring view.
 */
export function StableHeightView({ style, children }: StableHeightViewProps): ReactElement {
  const heightRef = useRef(0);
  const minHeight = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ minHeight: minHeight.get() }));

  /** Returns false, which leaves the touch to the children. */
  function holdHeight(): boolean {
    minHeight.set(heightRef.current);
    minHeight.set(
      withDelay(DOUBLE_TAP_TIMEOUT_MS, withTiming(0, COLLAPSE_TIMING), ReduceMotion.Never),
    );
    return false;
  }

  return (
    <Animated.View
      style={[style, heightStyle]}
      onLayout={({ nativeEvent }) => {
        heightRef.current = nativeEvent.layout.height;
      }}
      onStartShouldSetResponderCapture={holdHeight}
    >
      {children}
    </Animated.View>
  );
}
