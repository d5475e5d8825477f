import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CappedTextView } from '../components/CappedTextView';
import { FocusedStatusBar } from '../components/FocusedStatusBar';
import { IconButton } from '../components/IconButton';
import { Typography } from '../components/Typography';
import { useRootNavigation } from '../routes';
import { SPACING } from '../theme';
import { SegmentedProgressBar, type SegmentedProgressBarProps } from './SegmentedProgressBar';

export interface SessionHeaderProps extends SegmentedProgressBarProps {
  title: string;
  subtitle: string;
  /** Follows the subtitle, and stays whole when that is shortened. */
  subtitleSuffix?: ReactNode;
}

export function SessionHeader({
  title,
  subtitle,
  subtitleSuffix,
  pages,
  pageIndex,
}: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <CappedTextView style={[styles.header, { paddingTop: top + SPACING.sm }]}>
      <FocusedStatusBar />
      <View style={styles.titleRow}>
        <IconButton icon="x" label={t('common.close')} onPress={() => navigation.goBack()} />
        <View style={styles.titles}>
          <Typography variant="cardTitle" numberOfLines={1}>
            {title}
          </Typography>
          <View style={styles.subtitleRow}>
            <Typography variant="caption" isSecondary numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </Typography>
            {subtitleSuffix}
          </View>
        </View>
      </View>
      <SegmentedProgressBar pages={pages} pageIndex={pageIndex} />
    </CappedTextView>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  subtitleRow: { flexDirection: 'row', gap: SPACING.xs },
  subtitle: { flexShrink: 1 },
});
