import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StepFields } from '../../../domain/steps';
import { isBlank } from '../../../domain/text';
import { ConfirmSheet } from '../../../shared/components/sheets/ConfirmSheet';

interface DeleteStepSheetProps {
  stepIndex: number;
  fields: StepFields;
  mediaCount: number;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a step that has content is deleted, and says what goes with it. */
export function DeleteStepSheet({
  stepIndex,
  fields,
  mediaCount,
  ...sheetProps
}: DeleteStepSheetProps): ReactElement {
  const { t } = useTranslation();
  const parts = [
    !isBlank(fields.title + fields.body) && t('editor.deleteStep.text'),
    !isBlank(fields.highlightNote) && t('editor.deleteStep.note'),
    mediaCount > 0 && t('common.deleteProcedure.attachmentCount', { count: mediaCount }),
  ].filter(Boolean);

  return (
    <ConfirmSheet
      title={t('editor.deleteStep.title', { number: stepIndex + 1 })}
      message={t('common.deleteProcedure.parts', { parts: parts.join(', ') })}
      {...sheetProps}
    />
  );
}
