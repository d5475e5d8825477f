import type { ReactElement } from 'react';
import { Pill } from '../components/Pill';

export function LabelPills({ labels }: { labels: readonly string[] }): ReactElement[] {
  return labels.map((label) => <Pill key={label} label={label} />);
}
