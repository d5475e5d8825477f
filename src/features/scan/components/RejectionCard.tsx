import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RejectionReason } from '../../../domain/qrPayload';
import type { IconName } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { IconTile } from '../../../shared/components/IconTile';
import { Panel } from '../../../shared/components/Panel';
import { Typography } from '../../../shared/components/Typography';
import { SPACING } from '../../../shared/theme';

const ICON_BY_REASON: Record<RejectionReason, IconName> = {
  foreign: 'help-circle',
  missingProcedure: 'file-minus',
  newerVersion: 'download',
  nonLocalAddress: 'wifi-off',
};

interface RejectionCardProps {
  reason: RejectionReason;
  onClose: () => void;
}

export function RejectionCard({ reason, onClose }: RejectionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel role="alert" style={styles.card}>
      <IconTile icon={ICON_BY_REASON[reason]} tone="danger" size={36} />
      <Typography variant="chip" style={styles.message}>
        {t(`scan.rejection.${reason}`)}
      </Typography>
      <IconButton icon="x" variant="plain" label={t('common.close')} onPress={onClose} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 0,
  },
  message: { flex: 1, marginLeft: SPACING.md },
});
