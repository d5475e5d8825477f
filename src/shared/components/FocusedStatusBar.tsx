import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, useCallback, useContext, useSyncExternalStore } from 'react';
import { StatusBar } from 'react-native';
import { useIsDarkTheme } from '../theme';

/** Like useIsFocused, but also usable on the startup screens, which have no navigator. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Sets the status bar's colour while its screen is on top. */
export function FocusedStatusBar({
  isOnDarkSurface,
}: {
  isOnDarkSurface?: boolean;
}): ReactElement | null {
  const isLight = useIsDarkTheme() || isOnDarkSurface;
  return useIsScreenFocused() ? (
    <StatusBar barStyle={isLight ? 'light-content' : 'dark-content'} />
  ) : null;
}
