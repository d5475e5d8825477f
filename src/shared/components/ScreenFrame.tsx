import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, SPACING } from '../theme';
import { CappedTextView } from './CappedTextView';
import { FocusedStatusBar } from './FocusedStatusBar';

interface ScreenFrameProps {
  /** A BarHeader or GradientHeader. Without one the frame pads the top inset itself. */
  header?: ReactNode;
  /** The screen's main buttons. They stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the frame already pads.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header ?? (
        <View style={{ height: insets.top }}>
          <FocusedStatusBar />
        </View>
      )}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <CappedTextView style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
          {footer}
        </CappedTextView>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

/** The padded, scrolling body of a ScreenFrame. */
export function ScrollBody({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().scrollContent, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
