import { Fragment, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMotionDuration } from '../../hooks/useMotionDuration';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { CappedTextView } from '../CappedTextView';

const SLIDE_DISTANCE = 96;

export interface SheetEntry {
  id: string;
  label: string;
  content: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

export function SheetModal({ entry }: { entry: SheetEntry | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const duration = useMotionDuration();
  const isOpen = entry !== undefined;
  const visibility = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: visibility.value }));
  const sheetStyle = useAnimatedStyle(() => ({
    opacity: visibility.value,
    transform: [{ translateY: (1 - visibility.value) * SLIDE_DISTANCE }],
  }));

  // The last entry stays on screen while the sheet slides out.
  const [shownEntry, setShownEntry] = useState(entry);
  if (entry && entry !== shownEntry) {
    setShownEntry(entry);
  }

  useEffect(() => {
    visibility.set(withTiming(isOpen ? 1 : 0, { duration }));
    if (!isOpen) {
      const timer = setTimeout(() => setShownEntry(undefined), duration);
      return () => clearTimeout(timer);
    }
  }, [duration, isOpen, visibility]);

  if (!shownEntry) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={shownEntry.label}
      onRequestClose={entry?.onClose}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        aria-hidden={!isOpen}
        style={[styles.container, !isOpen && styles.closing]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={entry?.onClose}
          style={[styles.dismissArea, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <Animated.View
          onAccessibilityEscape={entry?.onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }, sheetStyle]}
        >
          <Fragment key={shownEntry.id}>
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              <View style={styles.content}>{shownEntry.content}</View>
            </ScrollView>
            {shownEntry.footer ? (
              <CappedTextView style={styles.footer}>{shownEntry.footer}</CappedTextView>
            ) : null}
          </Fragment>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: palette.backdrop },
  container: { flex: 1 },
  closing: { pointerEvents: 'none' },
  dismissArea: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: 2 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
