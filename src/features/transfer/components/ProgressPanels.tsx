import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../../shared/components/Panel';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Typography } from '../../../shared/components/Typography';
import { ByteProgressPanel } from '../../../shared/tasks/ByteProgressPanel';
import { SPACING } from '../../../shared/theme';
import type { TransferProgress } from '../services/transferTask';

export function ProgressPanels({ progress }: { progress: TransferProgress }): ReactElement {
  const { t } = useTranslation();
  const { completedFileCount, totalFileCount, ...byteProgress } = progress;
  const fileLabel = t('transfer.progress.files', {
    completed: completedFileCount,
    total: totalFileCount,
  });

  return (
    <View style={styles.stack}>
      <ByteProgressPanel label={t('transfer.progress.total')} {...byteProgress} />
      {totalFileCount > 1 && (
        <Panel style={styles.stack}>
          <Typography variant="cardTitle">{fileLabel}</Typography>
          <ProgressBar fraction={completedFileCount / totalFileCount} label={fileLabel} />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.md } });
