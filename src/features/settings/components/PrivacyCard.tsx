import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeaderPanel } from '../../../shared/components/GradientHeader';
import { Icon } from '../../../shared/components/Icon';
import { Typography } from '../../../shared/components/Typography';
import { SPACING, usePalette } from '../../../shared/theme';

export function PrivacyCard(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <HeaderPanel accessible style={styles.card}>
      <Icon name="shield" color={palette.onHeader} />
      <View style={styles.text}>
        <Typography variant="cardTitle" color={palette.onHeader}>
          {t('settings.privacyCard.title')}
        </Typography>
        <Typography variant="caption" color={palette.onHeaderSecondary}>
          {t('settings.privacyCard.message')}
        </Typography>
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
