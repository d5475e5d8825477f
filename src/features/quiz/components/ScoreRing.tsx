import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { CappedTextView } from '../../../shared/components/CappedTextView';
import { Typography } from '../../../shared/components/Typography';
import { usePalette } from '../../../shared/theme';

const DIAMETER = 136;
const STROKE_WIDTH = 12;
const CENTER = DIAMETER / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface ScoreRingProps {
  score: number;
  total: number;
  /** The score in words, for a screen reader. */
  label: string;
}

export function ScoreRing({ score, total, label }: ScoreRingProps): ReactElement {
  const palette = usePalette();
  return (
    <CappedTextView accessible role="img" aria-label={label} style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...RING_PROPS} stroke={palette.border} />
          {score > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={palette.tones.success.foreground}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * score) / total, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Typography
        variant={total < 10 ? 'screenTitle' : 'heading'}
      >{`${score}/${total}`}</Typography>
    </CappedTextView>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
