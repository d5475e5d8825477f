import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatClock } from '../../i18n/formatters';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS } from '../../theme';

const THUMB_SIZE = 14;
const ACCESSIBILITY_STEP_SEC = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Below the slop of a pager, so that scrubbing never turns the page. */
const DRAG_SLOP = 4;

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);

  const clampSec = (seconds: number): number => Math.min(durationSec, Math.max(0, seconds));
  const getSecAt = (x: number): number => clampSec((x / width) * durationSec);
  const displayedSec = clampSec(draggedSec ?? positionSec);
  const percent = durationSec > 0 ? (displayedSec / durationSec) * 100 : 0;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ x }) => setDraggedSec(getSecAt(x)))
    .onEnd(({ x }) => onSeek(getSecAt(x)))
    .onFinalize(() => setDraggedSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_SLOP * 2)
    .onEnd(({ x }) => onSeek(getSecAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label={t('media.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(displayedSec)}
        aria-valuetext={formatClock(displayedSec)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSeek(clampSec(positionSec + direction * ACCESSIBILITY_STEP_SEC));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
          <View style={[styles.thumb, { left: `${percent}%` }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((palette) => ({
  touchArea: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: palette.border },
  fill: { height: 6, borderRadius: RADIUS.round, backgroundColor: palette.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.primary,
  },
}));
