import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { RADIUS } from '../../../shared/theme';
import type { CameraControls } from '../viewmodels/useCameraControls';

interface CameraControlRowProps {
  camera: CameraControls;
  isCapturing: boolean;
  /** The shutter. */
  children: ReactNode;
}

export function CameraControlRow({
  camera,
  isCapturing,
  children,
}: CameraControlRowProps): ReactElement {
  const { t } = useTranslation();
  const { isFlashOn } = camera.viewProps;
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {camera.capabilities?.hasFlash && (
          <IconButton
            role="switch"
            aria-checked={isFlashOn}
            variant={isFlashOn ? 'primary' : 'header'}
            icon={isFlashOn ? 'zap' : 'zap-off'}
            label={t('capture.flash')}
            onPress={camera.toggleFlash}
            style={styles.button}
          />
        )}
      </View>
      {children}
      <View style={styles.side}>
        {camera.capabilities?.canFlip && !isCapturing && (
          <IconButton
            variant="header"
            icon="refresh-cw"
            label={t('capture.flip')}
            onPress={camera.togglePosition}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  button: { width: 52, height: 52, borderRadius: RADIUS.round },
});
