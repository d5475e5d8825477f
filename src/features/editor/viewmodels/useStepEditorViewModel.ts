import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listStepMediaItems } from '../../../domain/procedureContent';
import {
  applyStepFields,
  BLANK_STEP_FIELDS,
  findStep,
  getStepFields,
  hasStepText,
  removeStep,
  STEP_TEXT_LIMITS,
  type StepFields,
  type StepLocation,
} from '../../../domain/steps';
import { hasOverLimitField } from '../../../domain/textLimits';
import { useToast } from '../../../shared/components/ToastProvider';
import { useShopStore } from '../../../shared/contexts';
import { useProcedureContent } from '../../../shared/hooks/useShopState';
import type { Autosave } from '../services/Autosave';
import { useAutosave } from './useAutosave';
import { type EditorExit, useEditorExit } from './useEditorExit';

interface StepEditorViewModel {
  autosave: Autosave<StepFields>;
  exit: EditorExit;
  procedureTitle: string | undefined;
  isStored: boolean;
  stepIndex: number;
  /** Includes this step, stored or not. */
  stepCount: number;
  mediaCount: number;
  isDeletePromptOpen: boolean;
  addNextStep: () => void;
  requestDelete: () => void;
  confirmDelete: () => void;
  closeDeletePrompt: () => void;
}

export function useStepEditorViewModel(
  location: StepLocation,
  openStep: (location: StepLocation) => void,
): StepEditorViewModel {
  const { procedureId, stepId } = location;
  const { t } = useTranslation();
  const store = useShopStore();
  const showToast = useToast();
  const content = useProcedureContent(procedureId);
  const step = findStep(content, stepId);
  const mediaCount = content ? listStepMediaItems(content, stepId).length : 0;
  const [isDeletePromptOpen, setIsDeletePromptOpen] = useState(false);

  const autosave = useAutosave({
    isStored: step !== undefined,
    initialFields: step ? getStepFields(step) : BLANK_STEP_FIELDS,
    hasOverLimitText: (fields) => hasOverLimitField(fields, STEP_TEXT_LIMITS),
    write: (fields, isNew) =>
      store.editProcedure(procedureId, (stored) =>
        applyStepFields(stored, location, fields, isNew),
      ),
  });
  const exit = useEditorExit(autosave);

  function hasContent(): boolean {
    return hasStepText(autosave.getFields()) || mediaCount > 0;
  }

  function openNextStep(): void {
    const latestContent = store.getState().contentByProcedureId.get(procedureId);
    const storedStep = findStep(latestContent, stepId);
    const stepIndex = storedStep ? storedStep.index + 1 : location.stepIndex;
    openStep({ procedureId, stepId: store.createId(), stepIndex });
  }

  function confirmDelete(): void {
    void exit.deleteAndLeave(
      () => store.editProcedure(procedureId, (stored) => removeStep(stored, stepId)),
      exit.goBack,
    );
  }

  return {
    autosave,
    exit,
    procedureTitle: content?.procedure.title,
    isStored: step !== undefined,
    stepIndex: step?.index ?? location.stepIndex,
    stepCount: (content?.steps.length ?? 0) + (step ? 0 : 1),
    mediaCount,
    isDeletePromptOpen,
    addNextStep: () =>
      hasContent() ? exit.saveAndLeave(openNextStep) : showToast(t('editor.step.writeFirst')),
    requestDelete: () => (hasContent() ? setIsDeletePromptOpen(true) : confirmDelete()),
    confirmDelete,
    closeDeletePrompt: () => setIsDeletePromptOpen(false),
  };
}
