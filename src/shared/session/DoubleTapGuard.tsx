import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** Just above the 300 ms double-tap timeout of Android, and below the time to read a step. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;

interface DoubleTapGuardProps {
  /** Keeps the buttons inactive past the timeout. */
  isLocked?: boolean;
  children: ReactNode;
}

/**
 * Ignores touches for DOUBLE_TAP_TIMEOUT_MS after it mounts, without changing the look of its
 * buttons. A new `key` restarts the timeout and discards a press in progress.
 */
export function DoubleTapGuard({ isLocked = false, children }: DoubleTapGuardProps): ReactElement {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const isInactive = isLocked || !hasTimedOut;
  return (
    <View aria-disabled={isInactive} style={[styles.buttons, isInactive && styles.inactive]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  inactive: { pointerEvents: 'none' },
});
