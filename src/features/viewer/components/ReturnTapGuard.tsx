import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { DoubleTapGuard } from '../../../shared/session/DoubleTapGuard';

/**
 * Guards `children` each time the screen regains focus. A session's Done button has the position
 * of Train and Execute, so a double tap on it would otherwise start another session.
 */
export function ReturnTapGuard({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [hasLostFocus, setHasLostFocus] = useState(false);
  if (!isFocused && !hasLostFocus) {
    setHasLostFocus(true);
  }
  return isFocused && hasLostFocus ? <DoubleTapGuard>{children}</DoubleTapGuard> : children;
}
