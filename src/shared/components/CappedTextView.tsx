import { createContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../theme';

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/**
 * A view that caps the growth of its text, as the system's bars do. It is for headers, footers
 * and badges that cannot scroll or grow; text in scrolling content scales in full.
 */
export function CappedTextView(viewProps: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View testID="capped-text" {...viewProps} />
    </MaxFontScaleContext>
  );
}
