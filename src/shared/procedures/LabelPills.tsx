import type { ReactElement } from 'react';
import { Pill } from '../components/Pill';

interface LabelPillsProps {
  labels: readonly string[];
  /** The labels past this count are summed up in one pill. */
  maxCount?: number;
}

export function LabelPills({ labels, maxCount = labels.length }: LabelPillsProps): ReactElement {
  return (
    <>
      {labels.slice(0, maxCount).map((label) => (
        <Pill key={label} label={label} />
      ))}
      {labels.length > maxCount && <Pill label={`+${labels.length - maxCount}`} />}
    </>
  );
}
