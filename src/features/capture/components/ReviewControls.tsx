import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Typography } from '../../../shared/components/Typography';
import { SPACING, usePalette } from '../../../shared/theme';
import type { Capture } from '../viewmodels/useCapture';

interface ReviewControlsProps {
  capture: Capture;
  onRetake: () => void;
}

export function ReviewControls({ capture, onRetake }: ReviewControlsProps): ReactElement {
  const { t } = useTranslation();
  const { onMedia } = usePalette();
  const { kind, saveFraction, failureMessage } = capture;
  const isSaving = saveFraction !== null;

  // Cancel takes the position of Retake, so a double tap on the save button cannot hit it.
  if (isSaving && kind === 'video') {
    const label = t('capture.video.saving', { percent: Math.round(saveFraction * 100) });
    return (
      <View style={styles.progressRow}>
        <Button variant="secondary" label={t('common.cancel')} onPress={capture.cancelSave} />
        <View style={styles.progress}>
          <Typography variant="chip" color={onMedia}>
            {label}
          </Typography>
          <ProgressBar isOnHeader label={label} fraction={saveFraction} />
        </View>
      </View>
    );
  }
  return (
    <ButtonRow isLastEmphasized>
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label={t('capture.retake')}
        disabled={isSaving}
        onPress={onRetake}
      />
      <Button
        icon="check"
        label={t(failureMessage ? 'capture.saveAgain' : `capture.${kind}.keep`)}
        isBusy={isSaving}
        onPress={capture.save}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
});
