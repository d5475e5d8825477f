import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcedureContent } from '../../domain/procedureContent';
import { listProcedureProgress } from '../../domain/shopState';
import { ConfirmSheet } from '../components/sheets/ConfirmSheet';
import { useShopState } from '../hooks/useShopState';
import { getProcedureTitle } from '../i18n/displayText';

interface DeleteProcedureSheetProps {
  content: ProcedureContent;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a procedure is deleted, and says what goes with it. */
export function DeleteProcedureSheet({
  content,
  onConfirm,
  onClose,
}: DeleteProcedureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { procedure, steps, mediaItems, quizQuestions } = content;
  const learnerCount = useShopState((state) => listProcedureProgress(state, procedure.id).length);
  const parts = (
    [
      ['common.stepCount', steps.length],
      ['common.deleteProcedure.attachmentCount', mediaItems.length],
      ['common.questionCount', quizQuestions.length],
      ['common.deleteProcedure.learnerCount', learnerCount],
    ] as const
  )
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }));
  const partsSentence =
    parts.length > 0 ? t('common.deleteProcedure.parts', { parts: parts.join(', ') }) : '';

  return (
    <ConfirmSheet
      title={t('common.deleteProcedure.title', { title: getProcedureTitle(t, procedure) })}
      message={`${partsSentence} ${t('common.deleteProcedure.consequence')}`.trim()}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
