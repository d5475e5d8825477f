import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSummary } from '../../domain/import/planImport';
import { Button } from '../components/Button';
import { CappedTextView } from '../components/CappedTextView';
import { ListGroup, ListRow } from '../components/ListRow';
import { Typography } from '../components/Typography';
import { SuccessView } from '../tasks/StatusView';

const SUMMARY_ROWS = [
  { name: 'add', icon: 'plus', tone: 'success' },
  { name: 'takeTheirs', icon: 'refresh-cw', tone: 'updated' },
  { name: 'keepBoth', icon: 'copy', tone: 'accent' },
  { name: 'keepMine', icon: 'smartphone', tone: 'neutral' },
  { name: 'leaveUnchanged', icon: 'check', tone: 'neutral' },
  { name: 'skip', icon: 'minus', tone: 'neutral' },
  { name: 'progress', icon: 'award', tone: 'accent' },
  { name: 'missingFiles', icon: 'image', tone: 'danger' },
] as const;

interface ImportResultViewProps {
  header: ReactNode;
  title: string;
  summary: ImportSummary;
  onOpenLibrary: () => void;
}

/** What an import did, one row for each count that is not zero. */
export function ImportResultView({
  header,
  title,
  summary,
  onOpenLibrary,
}: ImportResultViewProps): ReactElement {
  const { t } = useTranslation();
  const counts = {
    ...summary.procedureCountByAction,
    progress: summary.progressCount,
    missingFiles: summary.missingFileCount,
  };
  const rows = SUMMARY_ROWS.filter(({ name }) => counts[name]).map(({ name, icon, tone }) => (
    <ListRow
      key={name}
      icon={icon}
      tone={tone}
      title={t(`importing.summary.${name}`)}
      trailing={<Typography variant="barTitle">{counts[name]}</Typography>}
    />
  ));
  const footer = <Button label={t('importing.openLibrary')} onPress={onOpenLibrary} />;

  return (
    <SuccessView header={header} title={title} footer={footer}>
      {rows.length > 0 && (
        <CappedTextView>
          <ListGroup>{rows}</ListGroup>
        </CappedTextView>
      )}
    </SuccessView>
  );
}
