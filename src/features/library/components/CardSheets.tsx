import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcedureContent } from '../../../domain/procedureContent';
import { MenuSheet } from '../../../shared/components/sheets/MenuSheet';
import { getProcedureTitle } from '../../../shared/i18n/displayText';
import { CategoryChoiceSheet } from '../../../shared/procedures/CategoryChoiceSheet';
import { type CardCommandOptions, useCardCommands } from '../viewmodels/useCardCommands';

interface CardSheetProps extends CardCommandOptions {
  content: ProcedureContent;
  onClose: () => void;
}

export function CardMenuSheet({ content, onClose, ...options }: CardSheetProps): ReactElement {
  const { t } = useTranslation();
  const commands = useCardCommands(content.procedure, options);
  return (
    <MenuSheet title={getProcedureTitle(t, content.procedure)} items={commands} onClose={onClose} />
  );
}

export function MoveToCategorySheet({
  content: { procedure },
  actions,
  showSheet,
  onClose,
}: CardSheetProps): ReactElement {
  const { t } = useTranslation();
  const procedureId = procedure.id;
  return (
    <CategoryChoiceSheet
      title={t('library.moveTo')}
      categoryId={procedure.categoryId}
      onChange={(categoryId) => actions.moveProcedure({ procedureId, categoryId, index: Infinity })}
      onAddCategory={() => showSheet({ kind: 'newCategory', procedureId })}
      onClose={onClose}
    />
  );
}
