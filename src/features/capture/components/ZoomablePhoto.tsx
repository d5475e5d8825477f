import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Size } from '../../../domain/media';
import { useMotionDuration } from '../../../shared/hooks/useMotionDuration';
import { constrainZoom, NO_ZOOM, scaleAround } from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_SLOP = 24;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  onError?: () => void;
}

export function ZoomablePhoto({ uri, label, onError }: ZoomablePhotoProps): ReactElement {
  const duration = useMotionDuration();
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  const [photoSize, setPhotoSize] = useState<Size | null>(null);
  const photo = photoSize ?? frame;
  const zoom = useSharedValue(NO_ZOOM);

  function measurePhoto(): void {
    Image.getSize(
      uri,
      (width, height) => setPhotoSize({ width, height }),
      () => setPhotoSize(null),
    );
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX: x, focalY: y }) => {
    const scaled = scaleAround(zoom.value, zoom.value.scale * scaleChange, { x, y }, frame);
    zoom.set(constrainZoom(scaled, photo, frame));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.value;
      zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, photo, frame));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onEnd(({ x, y }) => {
      const targetScale = zoom.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const scaled = scaleAround(zoom.value, targetScale, { x, y }, frame);
      zoom.set(withTiming(constrainZoom(scaled, photo, frame), { duration }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.value;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={{ uri }}
            resizeMode="contain"
            onLoad={measurePhoto}
            onError={onError}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // Both systems decode an image at its layout size, so twice the frame keeps the zoom sharp.
  photo: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
