import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sumBy } from '../../../domain/collections';
import { ListGroup, ListRow } from '../../../shared/components/ListRow';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { ImportReviewView } from '../../../shared/importing/ImportReviewView';
import type { ReceiveState } from '../services/runReceive';

interface ReceiveReviewViewProps {
  header: ReactNode;
  state: Extract<ReceiveState, { phase: 'reviewing' }>;
}

export function ReceiveReviewView({ header, state }: ReceiveReviewViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const { records, mediaFiles } = state.offer;
  const mediaSummary =
    mediaFiles.length > 0
      ? formatByteCount(sumBy(mediaFiles, (file) => file.bytes))
      : t('transfer.receive.mediaLeftOut');

  const introduction = (records.mediaItems.length > 0 || records.learners.length > 0) && (
    <ListGroup>
      {records.mediaItems.length > 0 && (
        <ListRow icon="image" title={t('transfer.form.mediaHint')} subtitle={mediaSummary} />
      )}
      {records.learners.length > 0 && (
        <ListRow
          icon="award"
          title={t('transfer.receive.progress')}
          subtitle={t('transfer.receive.learnerCount', { count: records.learners.length })}
        />
      )}
    </ListGroup>
  );

  return (
    <ImportReviewView
      header={header}
      introduction={introduction}
      preview={state.preview}
      isSelectable
      submitLabel={t('transfer.receive.title')}
      onSubmit={state.submitChoices}
    />
  );
}
