import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { BottomSheet } from '../../../shared/components/sheets/BottomSheet';
import { Typography } from '../../../shared/components/Typography';
import { SPACING } from '../../../shared/theme';
import type { LicenseEntry } from '../data/loadLicenses';

interface LicenseSheetProps {
  entry: LicenseEntry;
  onClose: () => void;
}

export function LicenseSheet({ entry, onClose }: LicenseSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={entry.name}
      footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.text}>
        {entry.paragraphs.map((paragraph, index) => (
          <Typography key={index} variant="caption" isSecondary accessibilityLanguage="en">
            {paragraph}
          </Typography>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.md } });
