import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, RADIUS, SPACING } from '../theme';

/** The bordered, padded surface of every card. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().panel, style]} {...viewProps} />;
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
