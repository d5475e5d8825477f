import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMotionDuration } from '../../../shared/hooks/useMotionDuration';

const ACTIVATION_DISTANCE = 20;
/** Vertical movement beyond this, before activation, leaves the touch to the scroll view. */
const MAX_VERTICAL_DISTANCE = 14;
const MIN_SWIPE_DISTANCE = 56;
/** How far the page follows the finger, as a fraction of the finger's movement. */
const DRAG_FRACTION = 0.5;
const BLOCKED_DRAG_FRACTION = 0.1;

interface SwipeAreaProps {
  /** Undefined blocks that direction. */
  onSwipeLeft: (() => void) | undefined;
  onSwipeRight: (() => void) | undefined;
  children: ReactNode;
}

/** Reports a horizontal swipe once, on release, however long or fast it was. */
export function SwipeArea({ onSwipeLeft, onSwipeRight, children }: SwipeAreaProps): ReactElement {
  const duration = useMotionDuration();
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({ translationX }) => {
      const onSwipe = translationX < 0 ? onSwipeLeft : onSwipeRight;
      offset.set(translationX * (onSwipe ? DRAG_FRACTION : BLOCKED_DRAG_FRACTION));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const onSwipe = translationX < 0 ? onSwipeLeft : onSwipeRight;
      if (onSwipe && isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe);
      } else {
        offset.set(withTiming(0, { duration }));
      }
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.area, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
