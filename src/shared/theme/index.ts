import { StyleSheet, useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

export * from './metrics';
export * from './palettes';
export * from './typography';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDarkTheme() ? darkPalette : lightPalette;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightPalette));
  const darkStyles = StyleSheet.create(createStyles(darkPalette));
  return function useStyles(): Styles {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
