import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../../shared/components/EmptyState';
import type { StatusMessageProps } from '../../../shared/components/StatusMessage';
import { useAnnouncement } from '../../../shared/session/useAnnouncement';
import { PhaseFrame } from './PhaseFrame';

interface OutcomeViewProps extends StatusMessageProps {
  header: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

/** How a transfer ended. It arrives without a touch, so a screen reader announces it. */
export function OutcomeView({ header, footer, ...stateProps }: OutcomeViewProps): ReactElement {
  useAnnouncement([stateProps.title]);
  return (
    <PhaseFrame header={header} footer={footer}>
      <EmptyState {...stateProps} />
    </PhaseFrame>
  );
}
