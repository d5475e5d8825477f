import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  applyQuestionFields,
  findQuestion,
  getIncompleteReason,
  getQuestionFields,
  hasOverLimitQuestionText,
  hasQuestionText,
  type QuestionFields,
  type IncompleteReason,
  type QuestionLocation,
  removeQuestion,
} from '../../../domain/questions';
import { useToast } from '../../../shared/components/ToastProvider';
import { useShopStore } from '../../../shared/contexts';
import { useProcedureContent } from '../../../shared/hooks/useShopState';
import type { Autosave } from '../services/Autosave';
import { useAutosave } from './useAutosave';
import { type EditorExit, useEditorExit } from './useEditorExit';

interface QuestionEditorViewModel {
  autosave: Autosave<QuestionFields>;
  exit: EditorExit;
  procedureTitle: string | undefined;
  isStored: boolean;
  /** Includes this question, stored or not. */
  questionCount: number;
  incompleteReason: IncompleteReason | null;
  isDeletePromptOpen: boolean;
  addNextQuestion: () => void;
  requestDelete: () => void;
  confirmDelete: () => void;
  closeDeletePrompt: () => void;
}

export function useQuestionEditorViewModel(
  location: QuestionLocation,
  openQuestion: (location: QuestionLocation) => void,
): QuestionEditorViewModel {
  const { procedureId, questionId, questionIndex } = location;
  const { t } = useTranslation();
  const store = useShopStore();
  const showToast = useToast();
  const content = useProcedureContent(procedureId);
  const question = findQuestion(content, questionId);
  const [isDeletePromptOpen, setIsDeletePromptOpen] = useState(false);

  const autosave = useAutosave({
    isStored: question !== undefined,
    initialFields: getQuestionFields(question),
    hasOverLimitText: hasOverLimitQuestionText,
    write: (fields, isNew) =>
      store.editProcedure(procedureId, (stored) =>
        applyQuestionFields(stored, location, fields, isNew),
      ),
  });
  const exit = useEditorExit(autosave);

  function openNextQuestion(): void {
    const latestContent = store.getState().contentByProcedureId.get(procedureId);
    const nextIndex = findQuestion(latestContent, questionId) ? questionIndex + 1 : questionIndex;
    openQuestion({ procedureId, questionId: store.createId(), questionIndex: nextIndex });
  }

  function confirmDelete(): void {
    void exit.deleteAndLeave(
      () => store.editProcedure(procedureId, (stored) => removeQuestion(stored, questionId)),
      exit.goBack,
    );
  }

  return {
    autosave,
    exit,
    procedureTitle: content?.procedure.title,
    isStored: question !== undefined,
    questionCount: (content?.quizQuestions.length ?? 0) + (question ? 0 : 1),
    incompleteReason: question ? getIncompleteReason(question) : null,
    isDeletePromptOpen,
    addNextQuestion: () =>
      hasQuestionText(autosave.getFields())
        ? exit.saveAndLeave(openNextQuestion)
        : showToast(t('editor.question.writeFirst')),
    requestDelete: () =>
      hasQuestionText(autosave.getFields()) ? setIsDeletePromptOpen(true) : confirmDelete(),
    confirmDelete,
    closeDeletePrompt: () => setIsDeletePromptOpen(false),
  };
}
