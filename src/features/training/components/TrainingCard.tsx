import { memo, type ReactElement } from 'react';
import type { TrainingEntry } from '../../../domain/trainingList';
import { ProcedureCard } from '../../../shared/procedures/ProcedureCard';
import { ReviewPill, StatusPill } from '../../../shared/procedures/StatusPills';

interface TrainingCardProps extends TrainingEntry {
  onPress: (procedureId: string) => void;
}

export const TrainingCard = memo(function TrainingCardView({
  content,
  progress,
  onPress,
}: TrainingCardProps): ReactElement {
  return (
    <ProcedureCard
      content={content}
      leadingPills={<StatusPill progress={progress} />}
      trailingPills={<ReviewPill procedure={content.procedure} progress={progress} />}
      onPress={() => onPress(content.procedure.id)}
    />
  );
});
