import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../shared/contexts';
import { createStyleHook, SPACING } from '../../../shared/theme';
import type { CameraControls } from '../viewmodels/useCameraControls';

interface ViewfinderProps {
  camera: CameraControls;
  /** Drawn at the bottom centre. */
  children?: ReactNode;
}

/** The camera's picture under a grid of thirds. */
export function Viewfinder({ camera, children }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { CameraView } = useServices();
  const { viewProps, clearCapabilities } = camera;
  useEffect(() => clearCapabilities, [clearCapabilities]);

  return (
    <>
      <CameraView {...viewProps} />
      <View style={styles.overlay}>
        <View style={[styles.grid, styles.columns]} />
        <View style={[styles.grid, styles.rows]} />
        <View style={styles.accessory}>{children}</View>
      </View>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'none' },
  grid: { ...StyleSheet.absoluteFill, borderColor: palette.onMedia, opacity: 0.25 },
  columns: { left: '33.33%', right: '33.33%', borderLeftWidth: 1, borderRightWidth: 1 },
  rows: { top: '33.33%', bottom: '33.33%', borderTopWidth: 1, borderBottomWidth: 1 },
  accessory: { alignItems: 'center', padding: SPACING.lg },
}));
