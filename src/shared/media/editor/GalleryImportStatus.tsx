import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { SPACING } from '../../theme';
import { useFailureAnnouncement } from '../useFailureAnnouncement';
import type { GalleryImport } from './useGalleryImport';

interface GalleryImportStatusProps {
  galleryImport: GalleryImport;
}

export function GalleryImportStatus({
  galleryImport,
}: GalleryImportStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { isBusy, progress, failureMessage, canRetry, retryImport, cancelImport, dismissFailure } =
    galleryImport;
  useFailureAnnouncement(failureMessage);

  if (isBusy) {
    const label = progress
      ? t('media.importing', { number: progress.fileIndex + 1, total: progress.fileCount })
      : t('media.waitingForGallery');
    return (
      <Panel style={styles.panel}>
        <View style={styles.progress}>
          <Typography variant="chip">{label}</Typography>
          <ProgressBar label={label} fraction={progress?.fraction ?? 0} />
        </View>
        {progress && <Button variant="plain" label={t('common.cancel')} onPress={cancelImport} />}
      </Panel>
    );
  }
  if (!failureMessage) {
    return null;
  }
  return (
    <>
      <Notice
        tone="danger"
        icon="alert-circle"
        message={failureMessage}
        trailing={
          <IconButton
            variant="plain"
            icon="x"
            label={t('common.close')}
            onPress={dismissFailure}
            style={styles.closeButton}
          />
        }
      />
      {canRetry && (
        <Button
          variant="secondary"
          icon="rotate-cw"
          label={t('common.retry')}
          onPress={retryImport}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.xs,
    paddingRight: 0,
  },
  progress: {
    flexGrow: 1,
    flexBasis: 140,
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  closeButton: { marginRight: -SPACING.sm },
});
