import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether a row should give the width of its optional parts to its text. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
