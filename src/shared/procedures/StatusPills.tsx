import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTrainingStatus, isReviewNeeded } from '../../domain/progress';
import type { Procedure, Progress } from '../../domain/records';
import { Pill } from '../components/Pill';

const APPEARANCE_BY_STATUS = {
  not_started: { icon: 'circle', tone: 'neutral' },
  learned: { icon: 'check', tone: 'accent' },
  completed: { icon: 'check-circle', tone: 'success' },
} as const;

export function StatusPill({ progress }: { progress: Progress | undefined }): ReactElement {
  const { t } = useTranslation();
  const status = getTrainingStatus(progress);
  const label =
    progress?.status === 'completed' && progress.lastTotal !== null
      ? t('common.status.completedWithScore', {
          score: progress.lastScore,
          total: progress.lastTotal,
        })
      : t(`common.status.${status}`);
  return <Pill {...APPEARANCE_BY_STATUS[status]} label={label} />;
}

interface ReviewPillProps {
  procedure: Procedure;
  progress: Progress | undefined;
}

/** Draws nothing unless the procedure changed since the learner last finished it. */
export function ReviewPill({ procedure, progress }: ReviewPillProps): ReactElement | null {
  const { t } = useTranslation();
  return isReviewNeeded(procedure, progress) ? (
    <Pill tone="updated" icon="refresh-cw" label={t('common.status.review')} />
  ) : null;
}
