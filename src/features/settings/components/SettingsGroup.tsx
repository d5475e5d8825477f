import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../shared/components/ListRow';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { SPACING } from '../../../shared/theme';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <SectionHeading title={title} />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
