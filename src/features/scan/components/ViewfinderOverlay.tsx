import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CappedTextView } from '../../../shared/components/CappedTextView';
import { FocusedStatusBar } from '../../../shared/components/FocusedStatusBar';
import { Typography } from '../../../shared/components/Typography';
import { createStyleHook, MIN_TOUCH_SIZE, SPACING, usePalette } from '../../../shared/theme';
import { ScanTarget } from './ScanTarget';

interface ViewfinderOverlayProps {
  isScanning: boolean;
  /** Rendered beside the title. */
  action: ReactNode;
  /** Replaces the instruction under the target. */
  message: ReactNode;
}

/** Dims the camera image around a clear square, and holds the screen's text and controls. */
export function ViewfinderOverlay({
  isScanning,
  action,
  message,
}: ViewfinderOverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onMedia } = usePalette();
  const { top } = useSafeAreaInsets();

  return (
    <CappedTextView style={[StyleSheet.absoluteFill, styles.overlay]}>
      <FocusedStatusBar isOnDarkSurface />
      <View style={styles.scrim}>
        <View style={[styles.titleRow, { marginTop: top + SPACING.md }]}>
          <Typography variant="screenTitle" role="heading" color={onMedia} style={styles.title}>
            {t('common.tabs.scan')}
          </Typography>
          {action}
        </View>
      </View>
      <View style={styles.targetRow}>
        <View style={styles.scrim} />
        <ScanTarget isScanning={isScanning} />
        <View style={styles.scrim} />
      </View>
      <View style={styles.scrim}>
        {message ? (
          <View style={styles.message}>{message}</View>
        ) : (
          <View style={styles.instruction}>
            <Typography variant="cardTitle" color={onMedia} isCentered>
              {t('scan.instruction')}
            </Typography>
            <Typography variant="caption" color={onMedia} isCentered>
              {t('scan.hint')}
            </Typography>
          </View>
        )}
      </View>
    </CappedTextView>
  );
}

const useStyles = createStyleHook((palette) => ({
  overlay: { pointerEvents: 'box-none' },
  scrim: { flex: 1, backgroundColor: palette.mediaScrim },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
  targetRow: { flexDirection: 'row', pointerEvents: 'none' },
  instruction: { flex: 1, justifyContent: 'center', gap: SPACING.xs, marginHorizontal: SPACING.xl },
  message: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.md },
}));
