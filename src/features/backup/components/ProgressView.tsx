import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Panel } from '../../../shared/components/Panel';
import { Typography } from '../../../shared/components/Typography';
import { type ByteProgress, ByteProgressPanel } from '../../../shared/importing/ByteProgressPanel';
import { SPACING, usePalette } from '../../../shared/theme';
import { StatusView, type StatusViewProps } from './StatusView';

interface ProgressViewProps extends Pick<StatusViewProps, 'header' | 'icon' | 'title'> {
  label: string;
  /** Without it the view shows a spinner. */
  progress?: ByteProgress;
  onCancel?: () => void;
}

export function ProgressView({
  label,
  progress,
  onCancel,
  ...statusProps
}: ProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const { foreground } = usePalette().tones.accent;
  const footer = onCancel && (
    <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
  );

  return (
    <StatusView {...statusProps} footer={footer}>
      {progress ? (
        <ByteProgressPanel label={label} {...progress} />
      ) : (
        <Panel accessible role="progressbar" aria-label={label} style={styles.spinnerPanel}>
          <ActivityIndicator color={foreground} aria-hidden />
          <Typography variant="cardTitle" style={styles.label}>
            {label}
          </Typography>
        </Panel>
      )}
      <Typography isSecondary isCentered>
        {t('backup.keepOpen')}
      </Typography>
    </StatusView>
  );
}

const styles = StyleSheet.create({
  // As tall as a ByteProgressPanel, so the screen does not jump when the first bytes arrive.
  spinnerPanel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: 104,
  },
  label: { flexShrink: 1 },
});
