import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ScrollBody } from '../../../shared/components/ScreenFrame';
import { StatusMessage, type StatusMessageProps } from '../../../shared/components/StatusMessage';
import { useAnnouncement } from '../../../shared/session/useAnnouncement';
import { SPACING, usePalette } from '../../../shared/theme';
import type { TransferProgress } from '../services/transferTask';
import { PhaseFrame } from './PhaseFrame';
import { ProgressPanels } from './ProgressPanels';

interface ActivityViewProps extends Pick<StatusMessageProps, 'icon' | 'title' | 'message'> {
  header: ReactNode;
  /** Without it, or when there are no files, a spinner shows. */
  progress?: TransferProgress;
  /** Without it Cancel is disabled, and `message` says why. */
  onCancel?: () => void;
}

/** A phase in which the user waits. */
export function ActivityView({
  header,
  progress,
  onCancel,
  ...messageProps
}: ActivityViewProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = usePalette();
  useAnnouncement([messageProps.title]);
  const footer = (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      disabled={!onCancel}
      onPress={onCancel}
    />
  );

  return (
    <PhaseFrame header={header} footer={footer}>
      <ScrollBody contentContainerStyle={styles.content}>
        <StatusMessage {...messageProps} />
        {progress && progress.totalByteCount > 0 ? (
          <ProgressPanels progress={progress} />
        ) : (
          <ActivityIndicator
            size="large"
            color={tones.accent.foreground}
            aria-label={messageProps.title}
          />
        )}
      </ScrollBody>
    </PhaseFrame>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', gap: SPACING.xxl } });
