import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcedureContent } from '../../../domain/procedureContent';
import { sumMediaBytes } from '../../../domain/shareSelection';
import { ListGroup } from '../../../shared/components/ListRow';
import { SelectionRow } from '../../../shared/components/SelectionRow';
import { getProcedureTitle, joinDetails } from '../../../shared/i18n/displayText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { getProcedureIcon } from '../../../shared/procedures/procedureIcons';

interface ProcedureChoiceProps {
  content: ProcedureContent;
  isSelected: boolean;
  onToggle: (procedureId: string) => void;
}

export const ProcedureChoice = memo(function ProcedureChoiceRow({
  content,
  isSelected,
  onToggle,
}: ProcedureChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const { procedure, steps } = content;
  const byteCount = sumMediaBytes([content]);
  return (
    <ListGroup>
      <SelectionRow
        kind="checkbox"
        icon={getProcedureIcon(procedure.templateKey)}
        title={getProcedureTitle(t, procedure)}
        subtitle={joinDetails([
          t('common.stepCount', { count: steps.length }),
          byteCount > 0 && formatByteCount(byteCount),
        ])}
        isSelected={isSelected}
        onPress={() => onToggle(procedure.id)}
      />
    </ListGroup>
  );
});
