import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADIUS } from '../../../shared/theme';

const BAR_WIDTH = 4;
const METER_HEIGHT = 72;

/** One bar for each of `levels`, which run from 0 to 1. */
export function LevelMeter({ levels }: { levels: readonly number[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, level * METER_HEIGHT),
              opacity: 0.3 + (0.7 * index) / levels.length,
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    height: METER_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.round, backgroundColor: palette.headerAccent },
}));
