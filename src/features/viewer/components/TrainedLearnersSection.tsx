import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrainedLearner } from '../../../domain/learners';
import type { Procedure } from '../../../domain/records';
import { Button } from '../../../shared/components/Button';
import { ListGroup } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { BottomSheet } from '../../../shared/components/sheets/BottomSheet';
import { joinDetails } from '../../../shared/i18n/displayText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { ReviewPill, StatusPill } from '../../../shared/procedures/StatusPills';
import { HistoryRow } from './HistoryRow';
import { HistorySection } from './HistorySection';

/** The rest are in a sheet, so that a large team neither slows the page nor buries the runs. */
const MAX_INLINE_LEARNER_COUNT = 5;

interface TrainedLearnersSectionProps {
  procedure: Procedure;
  trainedLearners: readonly TrainedLearner[];
  learnerCount: number;
  onSelect: (learnerId: string) => void;
}

export function TrainedLearnersSection({
  procedure,
  trainedLearners,
  learnerCount,
  onSelect,
}: TrainedLearnersSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('viewer.learners.title');
  const trainedCount = trainedLearners.length;

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  function renderRow({ learner, progress }: TrainedLearner): ReactElement {
    const trainedAt = progress.learnedAt ?? progress.completedAt;
    return (
      <HistoryRow
        key={learner.id}
        name={learner.displayName}
        details={trainedAt ? formatDate(trainedAt) : ''}
        onPress={() => {
          closeSheet();
          onSelect(learner.id);
        }}
      >
        <StatusPill progress={progress} />
        <ReviewPill procedure={procedure} progress={progress} />
      </HistoryRow>
    );
  }

  if (trainedCount === 0) {
    return (
      <HistorySection title={title}>
        <Notice tone="neutral" icon="users" message={t('viewer.learners.empty')} />
      </HistorySection>
    );
  }
  return (
    <HistorySection
      title={joinDetails([title, t('viewer.learners.ratio', { trainedCount, learnerCount })])}
    >
      <ListGroup>
        {trainedLearners.slice(0, MAX_INLINE_LEARNER_COUNT).map(renderRow)}
        {trainedCount > MAX_INLINE_LEARNER_COUNT && (
          <Button
            variant="plain"
            label={t('viewer.learners.showAll', { trainedCount })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <BottomSheet
          title={title}
          footer={<Button variant="secondary" label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <ListGroup>{trainedLearners.map(renderRow)}</ListGroup>
        </BottomSheet>
      )}
    </HistorySection>
  );
}
