import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isBackupReminderDue } from '../../domain/backupReminder';
import { updateSettings } from '../../domain/settings';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { useShopStore } from '../contexts';
import { useSaveReporter } from '../hooks/useSaveReporter';
import { useFocusedShopState } from '../hooks/useShopState';
import { useRootNavigation } from '../routes';
import { createStyleHook, RADIUS, SPACING, usePalette } from '../theme';

/** The Library's offer of a backup. Draws nothing while none is due. */
export const BackupReminder = memo(function BackupReminderLine(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { foreground } = usePalette().tones.accent;
  const navigation = useRootNavigation();
  const store = useShopStore();
  const reportSave = useSaveReporter();
  const isDue = isBackupReminderDue(useFocusedShopState(), Date.now());

  function dismissReminder(): void {
    void reportSave(
      store.commit((state, { now }) => updateSettings(state, { backupReminderDismissedAt: now })),
    );
  }

  return isDue ? (
    <View style={styles.line}>
      <Touchable style={styles.offer} onPress={() => navigation.navigate('Backup')}>
        <Icon name="download" color={foreground} />
        <View style={styles.text}>
          <Typography variant="chip" color={foreground}>
            {t('backup.reminder.action')}
          </Typography>
          <Typography variant="caption" isSecondary>
            {t('backup.reminder.message')}
          </Typography>
        </View>
      </Touchable>
      <IconButton
        icon="x"
        variant="plain"
        label={t('backup.reminder.dismiss')}
        onPress={dismissReminder}
      />
    </View>
  ) : null;
});

const useStyles = createStyleHook((palette) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.tones.accent.background,
  },
  offer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
}));
