import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Photo } from '@/domain/photo';
import { MOTION_DURATION_MS, spacing } from '@/ui/tokens';

import { ZoomablePhoto, type FrameSize } from './zoomable-photo';

const ACTIVATION_DISTANCE = 12;
/** A swipe turns the page if it would travel this far, counting `FLING_SECONDS` of its velocity. */
const PAGE_TURN_DISTANCE = 80;
const FLING_SECONDS = 0.15;
const SLIDE_TIMING = { duration: MOTION_DURATION_MS };

export type PageDirection = -1 | 1;

interface PageProps {
  index: number;
  /** The index of the page on screen; fractional during a swipe. */
  position: SharedValue<number>;
  pageWidth: number;
  children: ReactNode;
}

function Page({ index, position, pageWidth, children }: PageProps): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>{children}</Animated.View>;
}

interface PhotoPagerProps {
  /** The accessibility label of the current photo. */
  label: string;
  /** The previous, current and next photo. */
  photos: [Photo | undefined, Photo, Photo | undefined];
  /** Follows each move, so that a photo keeps its position as the three slide along. */
  pageIndex: number;
  onMove: (direction: PageDirection) => void;
}

/** Mounts three photos, however many there are. */
export function PhotoPager({ label, photos, pageIndex, onMove }: PhotoPagerProps): ReactElement {
  const [previousPhoto, currentPhoto, nextPhoto] = photos;
  const [frame, setFrame] = useState<FrameSize>(useWindowDimensions());
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const position = useSharedValue(pageIndex);
  const pageWidth = frame.width + spacing.lg;

  if (zoomedPhotoId !== null && zoomedPhotoId !== currentPhoto.id) {
    setZoomedPhotoId(null);
  }

  useEffect(() => {
    position.set(withTiming(pageIndex, SLIDE_TIMING));
  }, [pageIndex, position]);

  const swipe = Gesture.Pan()
    .enabled(zoomedPhotoId === null)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      position.set(position.get() - changeX / pageWidth);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLING_SECONDS;
      const targetPhoto = distance < 0 ? nextPhoto : previousPhoto;
      if (isCompleted && targetPhoto && Math.abs(distance) > PAGE_TURN_DISTANCE) {
        scheduleOnRN(onMove, distance < 0 ? 1 : -1);
      } else {
        position.set(withTiming(pageIndex, SLIDE_TIMING));
      }
    });

  return (
    <GestureDetector gesture={swipe}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.pager}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        {photos.map(
          (photo, index) =>
            photo && (
              <Page
                key={photo.id}
                index={pageIndex + index - 1}
                position={position}
                pageWidth={pageWidth}
              >
                <ZoomablePhoto
                  photo={photo}
                  frame={frame}
                  isZoomed={photo.id === zoomedPhotoId}
                  onChangeZoomed={(isZoomed) => setZoomedPhotoId(isZoomed ? photo.id : null)}
                />
              </Page>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
