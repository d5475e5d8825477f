import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme';

/** The duration of an animation in milliseconds: zero under Reduce Motion. */
export function useMotionDuration(): number {
  return useReducedMotion() ? 0 : MOTION_DURATION_MS;
}
