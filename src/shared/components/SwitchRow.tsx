import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useMotionDuration } from '../hooks/useMotionDuration';
import { createStyleHook, RADIUS, usePalette } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** A palette colour for the track when on; the primary colour by default. */
  activeColor?: string;
}

/** The whole row is the switch, which makes a larger target than the system control. */
export function SwitchRow({
  isOn,
  onChange,
  activeColor,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const trackStyle = {
    backgroundColor: isOn ? (activeColor ?? palette.primary) : palette.controlBorder,
  };
  const thumbStyle = {
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: useMotionDuration(),
  } as const;

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { width: 51, height: 31, padding: 2, borderRadius: RADIUS.round },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.round, backgroundColor: palette.onPrimary },
}));
