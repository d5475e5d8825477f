import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Typography } from '../components/Typography';
import { usePalette } from '../theme';
import { StatusView, type StatusViewProps } from './StatusView';

interface ProgressViewProps extends Pick<StatusViewProps, 'header' | 'icon' | 'title' | 'message'> {
  /** Stands under the progress, which then stays in view on a short screen. */
  hint?: string;
  /** Absent in a phase that cannot be stopped. */
  onCancel?: () => void;
  /** The progress panels. Without them a spinner shows. */
  children?: ReactNode;
}

/** A phase in which the user waits. */
export function ProgressView({
  hint,
  onCancel,
  children,
  ...statusProps
}: ProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const { foreground } = usePalette().tones.accent;
  const footer = onCancel && (
    <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
  );

  return (
    <StatusView {...statusProps} footer={footer}>
      {children || (
        <ActivityIndicator
          size="large"
          color={foreground}
          aria-label={statusProps.title}
          style={styles.spinner}
        />
      )}
      {hint && (
        <Typography isSecondary isCentered>
          {hint}
        </Typography>
      )}
    </StatusView>
  );
}

const styles = StyleSheet.create({
  // As tall as a ByteProgressPanel, so that nothing moves when the first bytes arrive.
  spinner: { height: 104 },
});
