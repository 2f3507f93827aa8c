import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Photo } from '@/domain/photo';
import { MOTION_DURATION_MS } from '@/ui/tokens';

import { PhotoImage } from './photo-image';

const MAX_SCALE = 5;
/** A smaller scale looks like no zoom but would block swiping, so it snaps back. */
const MIN_ZOOMED_SCALE = 1.1;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;
const ZOOM_TIMING = { duration: MOTION_DURATION_MS };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

type Zoom = typeof NO_ZOOM;

export interface FrameSize {
  width: number;
  height: number;
}

interface ZoomablePhotoProps {
  photo: Photo;
  frame: FrameSize;
  /** Setting it to false zooms out. */
  isZoomed: boolean;
  onChangeZoomed: (isZoomed: boolean) => void;
}

/** Zooms with a pinch or a double tap, and pans while it is zoomed. */
export function ZoomablePhoto(props: ZoomablePhotoProps): ReactElement {
  const { photo, frame, isZoomed, onChangeZoomed } = props;
  const zoom = useSharedValue(NO_ZOOM);
  const fitScale = Math.min(frame.width / photo.width, frame.height / photo.height);
  const fittedWidth = photo.width * fitScale;
  const fittedHeight = photo.height * fitScale;

  useEffect(() => {
    if (!isZoomed) {
      zoom.set(withTiming(NO_ZOOM, ZOOM_TIMING));
    }
  }, [isZoomed, zoom]);

  /** Stops the photo's edges at the edges of the frame. */
  function limitOffsets({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * scale - frame.width) / 2);
    const maxY = Math.max(0, (fittedHeight * scale - frame.height) / 2);
    return { scale, x: Math.max(-maxX, Math.min(maxX, x)), y: Math.max(-maxY, Math.min(maxY, y)) };
  }

  /** Returns the zoom at `scale` that keeps the same part of the photo under the focal point. */
  function zoomAroundPoint(scale: number, focalX: number, focalY: number): Zoom {
    'worklet';
    const current = zoom.get();
    const ratio = scale / current.scale;
    const x = focalX - frame.width / 2;
    const y = focalY - frame.height / 2;
    return limitOffsets({ scale, x: x - (x - current.x) * ratio, y: y - (y - current.y) * ratio });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = Math.max(1, Math.min(MAX_SCALE, zoom.get().scale * scaleChange));
      zoom.set(zoomAroundPoint(scale, focalX, focalY));
    })
    .onEnd(() => {
      const staysZoomed = zoom.get().scale >= MIN_ZOOMED_SCALE;
      if (!staysZoomed) {
        zoom.set(withTiming(NO_ZOOM, ZOOM_TIMING));
      }
      scheduleOnRN(onChangeZoomed, staysZoomed);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(limitOffsets({ scale, x: x + changeX, y: y + changeY }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        zoom.set(withTiming(zoomAroundPoint(DOUBLE_TAP_SCALE, x, y), ZOOM_TIMING));
      }
      scheduleOnRN(onChangeZoomed, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PhotoImage photo={photo} fit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
