import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { SPACING } from '../theme';

interface PagingButtonsProps {
  isFirstPage: boolean;
  onBack: () => void;
  /** The forward button. */
  children: ReactNode;
}

/** Back is present on the first page too, so the forward button has one position on every page. */
export function PagingButtons({ isFirstPage, onBack, children }: PagingButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="arrow-left"
        label={t('common.back')}
        disabled={isFirstPage}
        onPress={onBack}
      />
      <View style={styles.forward}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  forward: { flex: 1 },
});
