import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';

interface DeleteQuestionSheetProps {
  questionIndex: number;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteQuestionSheet({
  questionIndex,
  ...sheetProps
}: DeleteQuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('editor.deleteQuestion.title', { number: questionIndex + 1 })}
      message={t('editor.deleteQuestion.message')}
      {...sheetProps}
    />
  );
}
