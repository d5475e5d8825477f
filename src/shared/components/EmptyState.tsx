import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { ScrollBody } from './ScreenFrame';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

interface EmptyStateProps extends StatusMessageProps {
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen's body with an empty, error or result message. Scrolls when it must. */
export function EmptyState({ children, ...messageProps }: EmptyStateProps): ReactElement {
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <StatusMessage {...messageProps} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xxl, padding: SPACING.xxl },
  actions: { gap: SPACING.md },
});
