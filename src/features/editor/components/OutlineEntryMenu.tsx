import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listStepMediaItems, type ProcedureContent } from '../../../domain/procedureContent';
import { findStep, hasStepText } from '../../../domain/steps';
import { MenuSheet } from '../../../shared/components/sheets/MenuSheet';
import type { OutlineEntry } from '../services/listOutlineItems';
import type { OutlineActions } from '../viewmodels/useOutlineActions';
import { DeleteQuestionSheet } from './DeleteQuestionSheet';
import { DeleteStepSheet } from './DeleteStepSheet';

interface OutlineEntryMenuProps {
  content: ProcedureContent;
  /** The entry whose menu is open. */
  entry: OutlineEntry | null;
  actions: OutlineActions;
  onClose: () => void;
}

/** The menu of a step or question row, and the confirmation that its Delete leads to. */
export function OutlineEntryMenu({
  content,
  entry,
  actions,
  onClose,
}: OutlineEntryMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [entryToDelete, setEntryToDelete] = useState<OutlineEntry | null>(null);

  function requestDelete(requestedEntry: OutlineEntry): void {
    const step = findStep(content, requestedEntry.id);
    if (step && !hasStepText(step) && listStepMediaItems(content, step.id).length === 0) {
      actions.deleteEntry(requestedEntry);
    } else {
      setEntryToDelete(requestedEntry);
    }
  }

  if (entryToDelete) {
    const step = findStep(content, entryToDelete.id);
    const sheetProps = {
      onConfirm: () => actions.deleteEntry(entryToDelete),
      onClose: () => setEntryToDelete(null),
    };
    return step ? (
      <DeleteStepSheet
        stepIndex={step.index}
        fields={step}
        mediaCount={listStepMediaItems(content, step.id).length}
        {...sheetProps}
      />
    ) : (
      <DeleteQuestionSheet questionIndex={entryToDelete.index} {...sheetProps} />
    );
  }

  if (!entry) {
    return null;
  }
  const { kind, id, index, isLast } = entry;
  return (
    <MenuSheet
      title={t(kind === 'step' ? 'common.stepNumber' : 'editor.question.number', {
        number: index + 1,
      })}
      onClose={onClose}
      items={[
        index > 0 && {
          icon: 'arrow-up',
          label: t('common.moveUp'),
          onPress: () => actions.moveEntry(id, index - 1),
        },
        !isLast && {
          icon: 'arrow-down',
          label: t('common.moveDown'),
          onPress: () => actions.moveEntry(id, index + 1),
        },
        {
          icon: 'trash-2',
          label: t(kind === 'step' ? 'editor.deleteStep.action' : 'editor.deleteQuestion.action'),
          isDestructive: true,
          onPress: () => requestDelete(entry),
        },
      ]}
    />
  );
}
