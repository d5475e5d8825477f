import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollBody } from '../components/ScreenFrame';
import { StatusMessage, type StatusMessageProps } from '../components/StatusMessage';
import { useAnnouncement } from '../session/useAnnouncement';
import { SPACING } from '../theme';
import { PhaseFrame, type PhaseFrameProps } from './PhaseFrame';

export type StatusViewProps = StatusMessageProps & PhaseFrameProps;

/** A phase that is a message, with `children` under it. A screen reader announces its title. */
export function StatusView({
  header,
  footer,
  children,
  ...messageProps
}: StatusViewProps): ReactElement {
  const { title } = messageProps;
  useAnnouncement([title]);

  // A new title is a new phase: the key resets the scroll position and the double-tap guard.
  return (
    <PhaseFrame key={title} header={header} footer={footer}>
      <ScrollBody contentContainerStyle={styles.content}>
        <StatusMessage {...messageProps} />
        {children}
      </ScrollBody>
    </PhaseFrame>
  );
}

/** The last phase of a task that succeeded. */
export function SuccessView(
  props: Omit<StatusViewProps, 'icon' | 'tone' | 'variant'>,
): ReactElement {
  return <StatusView variant="result" icon="check" tone="success" {...props} />;
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', gap: SPACING.xl } });
