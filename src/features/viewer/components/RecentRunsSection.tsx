import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getElapsedMs } from '../../../domain/executionRuns';
import { Button } from '../../../shared/components/Button';
import { ListGroup } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Pill } from '../../../shared/components/Pill';
import { joinDetails } from '../../../shared/i18n/displayText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { RecentRuns, RunEntry } from '../viewmodels/useRecentRuns';
import { HistoryRow } from './HistoryRow';
import { HistorySection } from './HistorySection';

const APPEARANCE_BY_STATE = {
  done: { icon: 'check-circle', tone: 'success' },
  abandoned: { icon: 'x-circle', tone: 'neutral' },
  running: { icon: 'play', tone: 'accent' },
} as const;

function RunRow({ run, learner }: RunEntry): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const outcome =
    run.state === 'done' && run.endedAt
      ? formatDuration(getElapsedMs(run.startedAt, run.endedAt))
      : t('common.stepCount', { count: run.confirmedStepIds.length });
  return (
    <HistoryRow
      name={learner?.displayName ?? t('viewer.runs.anonymous')}
      details={joinDetails([formatDateTime(run.startedAt), outcome])}
    >
      <Pill {...APPEARANCE_BY_STATE[run.state]} label={t(`viewer.runs.state.${run.state}`)} />
    </HistoryRow>
  );
}

function RunList({ recentRuns }: { recentRuns: RecentRuns }): ReactElement {
  const { t } = useTranslation();
  if (recentRuns.status === 'loading') {
    return <Notice tone="neutral" icon="clock" message={t('common.loading')} />;
  }
  if (recentRuns.status === 'failed') {
    return (
      <>
        <Notice tone="danger" icon="alert-circle" message={t('viewer.runs.failed')} />
        <Button variant="secondary" label={t('common.tryAgain')} onPress={recentRuns.retry} />
      </>
    );
  }
  if (recentRuns.entries.length === 0) {
    return <Notice tone="neutral" icon="clock" message={t('viewer.runs.empty')} />;
  }
  return (
    <ListGroup>
      {recentRuns.entries.map((entry) => (
        <RunRow key={entry.run.id} {...entry} />
      ))}
    </ListGroup>
  );
}

export function RecentRunsSection({ recentRuns }: { recentRuns: RecentRuns }): ReactElement {
  const { t } = useTranslation();
  return (
    <HistorySection title={t('viewer.runs.title')}>
      <RunList recentRuns={recentRuns} />
    </HistorySection>
  );
}
