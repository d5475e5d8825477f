import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';
import { LowStorageNotice } from '../../../shared/media/LowStorageNotice';
import { useFailureAnnouncement } from '../../../shared/media/useFailureAnnouncement';
import { DoubleTapGuard } from '../../../shared/session/DoubleTapGuard';
import { RADIUS, SPACING } from '../../../shared/theme';
import type { Capture } from '../viewmodels/useCapture';
import { useDiscardPrompt } from '../viewmodels/useDiscardPrompt';
import type { Recording } from '../viewmodels/useRecording';
import { useTargetStepTitle } from '../viewmodels/useTargetStepTitle';
import { MediaScreenFrame } from './MediaScreenFrame';
import { ReviewControls } from './ReviewControls';

interface CaptureFrameProps {
  capture: Capture;
  recording?: Recording;
  /** The shutter row, shown until something has been captured. */
  controls: ReactNode;
  /** The viewfinder, or the capture under review. */
  children: ReactNode;
}

export function CaptureFrame({
  capture,
  recording,
  controls,
  children,
}: CaptureFrameProps): ReactElement {
  const { t } = useTranslation();
  const stepTitle = useTargetStepTitle();
  const discardPrompt = useDiscardPrompt(capture, recording?.stop);
  const { kind, source, failureMessage } = capture;
  useFailureAnnouncement(failureMessage);

  return (
    <MediaScreenFrame
      title={t(`capture.${kind}.title`)}
      subtitle={stepTitle}
      footer={
        <View style={styles.controls}>
          {source ? (
            // The save button appears at the position of the shutter.
            <DoubleTapGuard>
              <ReviewControls capture={capture} onRetake={discardPrompt.requestRetake} />
            </DoubleTapGuard>
          ) : (
            controls
          )}
        </View>
      }
    >
      <View style={styles.content}>{children}</View>
      <View style={styles.notices}>
        {failureMessage && <Notice tone="danger" icon="alert-circle" message={failureMessage} />}
        {!failureMessage && !source && !capture.isCapturing && <LowStorageNotice />}
        {!failureMessage && source && recording?.hasReachedLimit && (
          <Notice
            icon="clock"
            message={t('capture.limitReached', { minutes: recording.maxDurationSec / 60 })}
          />
        )}
      </View>
      {discardPrompt.isOpen && (
        <ConfirmSheet
          title={t(`capture.${kind}.discardTitle`)}
          message={t('capture.discardMessage')}
          confirmLabel={t('capture.discard')}
          onConfirm={discardPrompt.confirmDiscard}
          onClose={discardPrompt.cancelDiscard}
        />
      )}
    </MediaScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.sheet },
  notices: { position: 'absolute', top: SPACING.md, left: SPACING.md, right: SPACING.md },
  // The content keeps its height when the review buttons replace the shutter row.
  controls: { minHeight: 96, justifyContent: 'center' },
});
