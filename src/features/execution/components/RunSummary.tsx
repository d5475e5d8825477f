import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getElapsedMs } from '../../../domain/executionRuns';
import type { ProcedureContent } from '../../../domain/procedureContent';
import type { ExecutionRun } from '../../../domain/records';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { StatTiles } from '../../../shared/components/StatTiles';
import { StatusMessage } from '../../../shared/components/StatusMessage';
import { getStepTitle, joinDetails } from '../../../shared/i18n/displayText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { NoteMarkerPill } from '../../../shared/procedures/NotePills';
import { ResultFrame } from '../../../shared/session/ResultFrame';
import type { CommitFailure } from '../../../shared/session/useRetryableCommit';
import { usePalette } from '../../../shared/theme';

interface RunSummaryProps {
  content: ProcedureContent;
  run: ExecutionRun;
  learnerName: string | undefined;
  commitFailure: CommitFailure | null;
  onClose: () => void;
}

export function RunSummary({
  content,
  run,
  learnerName,
  commitFailure,
  onClose,
}: RunSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const { success } = usePalette().tones;
  const title = t('execution.summary.title');
  const endedAt = run.endedAt ?? run.startedAt;
  const duration = formatDuration(getElapsedMs(run.startedAt, endedAt));

  return (
    <ResultFrame
      announcement={title}
      summary={
        <StatusMessage
          variant="result"
          icon="check"
          tone="success"
          title={title}
          message={joinDetails([content.procedure.title, learnerName])}
        />
      }
      commitFailure={commitFailure}
      buttons={<Button label={t('common.done')} onPress={onClose} />}
    >
      <StatTiles
        stats={[
          { label: t('execution.summary.started'), value: formatTime(run.startedAt) },
          { label: t('execution.summary.ended'), value: formatTime(endedAt) },
          { label: t('execution.summary.duration'), value: duration },
        ]}
      />
      <ListGroup>
        {content.steps.map((step) => (
          <ListRow
            key={step.id}
            title={getStepTitle(t, step)}
            leading={<Icon name="check-circle" color={success.foreground} />}
            trailing={step.highlighted && <NoteMarkerPill />}
          />
        ))}
      </ListGroup>
    </ResultFrame>
  );
}
