import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { SPACING } from '../../../shared/theme';

interface HistorySectionProps {
  title: string;
  children: ReactNode;
}

export function HistorySection({ title, children }: HistorySectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md, marginTop: SPACING.sm } });
