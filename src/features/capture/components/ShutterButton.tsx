import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { Touchable } from '../../../shared/components/Touchable';
import { useMotionDuration } from '../../../shared/hooks/useMotionDuration';
import { createStyleHook, RADIUS } from '../../../shared/theme';

interface ShutterButtonProps {
  action: 'takePhoto' | 'startRecording' | 'stopRecording';
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ action, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const transitionDuration = useMotionDuration();
  return (
    <Touchable
      aria-label={t(`capture.shutter.${action}`)}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, isDisabled && action !== 'stopRecording' && styles.disabled]}
    >
      <Animated.View
        style={[
          styles[action],
          { transitionProperty: ['width', 'height', 'borderRadius'], transitionDuration },
        ]}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  ring: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 4,
    borderColor: palette.onMedia,
  },
  disabled: { opacity: 0.4 },
  takePhoto: { width: 64, height: 64, borderRadius: 32, backgroundColor: palette.onMedia },
  startRecording: { width: 64, height: 64, borderRadius: 32, backgroundColor: palette.dangerFill },
  stopRecording: { width: 32, height: 32, borderRadius: 8, backgroundColor: palette.dangerFill },
}));
