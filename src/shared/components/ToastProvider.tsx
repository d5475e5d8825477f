import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../contexts';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

const DISPLAY_DURATION_MS = { info: 3000, error: 6000 };
/** Clears the header's buttons. The keyboard and the main buttons rule out the bottom edge. */
const TOP_OFFSET = 76;

type ToastKind = keyof typeof DISPLAY_DURATION_MS;
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'info') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), DISPLAY_DURATION_MS[toast.kind]);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, styles[toast.kind], { top: top + TOP_OFFSET }]}>
          <Icon name={toast.kind === 'error' ? 'alert-circle' : 'info'} color={palette.onPrimary} />
          <Typography variant="chip" color={palette.onPrimary} style={styles.message}>
            {toast.message}
          </Typography>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyleHook((palette) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.headerBorder,
    boxShadow: `0 8px 24px ${palette.shadow}`,
    pointerEvents: 'none',
  },
  info: { backgroundColor: palette.toastBackground },
  error: { backgroundColor: palette.dangerFill },
  message: { flex: 1 },
}));
