import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { createStyleHook, usePalette } from '../../../shared/theme';

const SWEEP_DURATION_MS = 1800;
/** Both paths are in a 100 × 100 view box. The first dims the area outside the rounded corners. */
const CORNER_MASK_PATH =
  'M0 0H10A10 10 0 0 0 0 10ZM100 0V10A10 10 0 0 0 90 0ZM100 100H90A10 10 0 0 0 100 90ZM0 100V90A10 10 0 0 0 10 100Z';
const BRACKET_PATH =
  'M.8 20V10A9.2 9.2 0 0 1 10 .8H20M80 .8H90A9.2 9.2 0 0 1 99.2 10V20M99.2 80V90A9.2 9.2 0 0 1 90 99.2H80M20 99.2H10A9.2 9.2 0 0 1 .8 90V80';

function SweepLine(): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${progress.value * 100}%` }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
    return () => cancelAnimation(progress);
  }, [progress]);

  return (
    <Animated.View style={[styles.sweepArea, sweepStyle]}>
      <View style={styles.line} />
    </Animated.View>
  );
}

/** The square to aim with. The camera also reads codes outside it. */
export function ScanTarget({ isScanning }: { isScanning: boolean }): ReactElement {
  const styles = useStyles();
  const { mediaScrim, onMedia } = usePalette();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.target}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path d={CORNER_MASK_PATH} fill={mediaScrim} />
        <Path
          d={BRACKET_PATH}
          fill="none"
          stroke={onMedia}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
      {isScanning && !isMotionReduced && <SweepLine />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { width: '70%', maxWidth: 320, aspectRatio: 1, overflow: 'hidden' },
  sweepArea: { position: 'absolute', inset: '10%' },
  line: {
    height: 2,
    borderRadius: 1,
    backgroundColor: palette.headerAccent,
    boxShadow: `0 0 12px 2px ${palette.primary}`,
  },
}));
