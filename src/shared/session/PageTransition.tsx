import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useMotionDuration } from '../hooks/useMotionDuration';

const SLIDE_DISTANCE = 48;

interface PageTransitionProps {
  pageIndex: number;
  children: ReactNode;
}

/** Remounts `children` for each `pageIndex`, and slides them in from the side they come from. */
export function PageTransition({ pageIndex, children }: PageTransitionProps): ReactElement {
  const duration = useMotionDuration();
  const previousIndexRef = useRef(pageIndex);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  useLayoutEffect(() => {
    const startOffset = Math.sign(pageIndex - previousIndexRef.current) * SLIDE_DISTANCE;
    previousIndexRef.current = pageIndex;
    offset.set(withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, { duration })));
  }, [duration, offset, pageIndex]);

  return (
    <View style={styles.viewport}>
      <Animated.View style={[styles.page, slideStyle]}>
        <View key={pageIndex} style={styles.page}>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
