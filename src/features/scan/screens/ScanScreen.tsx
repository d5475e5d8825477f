import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { useServices } from '../../../shared/contexts';
import { createStyleHook } from '../../../shared/theme';
import { CameraProblemView } from '../components/CameraProblemView';
import { RejectionCard } from '../components/RejectionCard';
import { ViewfinderOverlay } from '../components/ViewfinderOverlay';
import { useScanViewModel } from '../viewmodels/useScanViewModel';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ScannerView } = useServices();
  const viewModel = useScanViewModel();
  const { scannerProps, cameraProblem, rejectionReason, isTorchOn } = viewModel;

  const torchButton = viewModel.hasTorch && (
    <IconButton
      icon={isTorchOn ? 'zap' : 'zap-off'}
      variant={isTorchOn ? 'primary' : 'media'}
      role="switch"
      aria-checked={isTorchOn}
      label={t('scan.torch')}
      onPress={viewModel.toggleTorch}
    />
  );
  const rejectionCard = rejectionReason && (
    <RejectionCard reason={rejectionReason} onClose={viewModel.dismissRejection} />
  );

  return (
    <View style={styles.screen}>
      {scannerProps && <ScannerView {...scannerProps} />}
      {cameraProblem ? (
        <CameraProblemView problem={cameraProblem} onRetry={viewModel.restartCamera} />
      ) : (
        <ViewfinderOverlay
          isScanning={viewModel.isScanning}
          action={torchButton}
          message={rejectionCard}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.mediaBackground },
}));
