import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getQuestionIndex, type QuestionLocation } from '../../../domain/questions';
import { Notice } from '../../../shared/components/Notice';
import { useProcedureContent } from '../../../shared/hooks/useShopState';
import { useRouteParams } from '../../../shared/routes';
import { DeleteQuestionSheet } from '../components/DeleteQuestionSheet';
import { DeleteRow } from '../components/DeleteRow';
import { EditorFooter } from '../components/EditorFooter';
import { EditorFrame } from '../components/EditorFrame';
import { FormScrollBody } from '../components/FormScrollBody';
import { QuestionForm } from '../components/QuestionForm';
import { useQuestionEditorViewModel } from '../viewmodels/useQuestionEditorViewModel';

export function QuestionEditorScreen(): ReactElement {
  const { procedureId, questionId } = useRouteParams<'QuestionEditor'>();
  const content = useProcedureContent(procedureId);
  const [location, setLocation] = useState<QuestionLocation>({
    procedureId,
    questionId,
    questionIndex: getQuestionIndex(content, questionId),
  });
  return (
    <QuestionEditor key={location.questionId} location={location} onOpenQuestion={setLocation} />
  );
}

interface QuestionEditorProps {
  location: QuestionLocation;
  onOpenQuestion: (location: QuestionLocation) => void;
}

function QuestionEditor({ location, onOpenQuestion }: QuestionEditorProps): ReactElement {
  const { t } = useTranslation();
  const viewModel = useQuestionEditorViewModel(location, onOpenQuestion);
  const { autosave, exit, isStored, questionCount, incompleteReason } = viewModel;
  const { questionIndex } = location;

  return (
    <EditorFrame
      title={t('editor.question.position', { number: questionIndex + 1, total: questionCount })}
      subtitle={viewModel.procedureTitle}
      isStored={isStored}
      autosave={autosave}
      exit={exit}
      footer={
        <EditorFooter
          addNextLabel={t('editor.question.addNext')}
          onDone={exit.goBack}
          onAddNext={viewModel.addNextQuestion}
        />
      }
    >
      <FormScrollBody
        onFieldBlur={() => autosave.flush()}
        renderForm={(fieldEvents) => (
          <QuestionForm autosave={autosave} fieldEvents={fieldEvents} isNew={!isStored} />
        )}
      >
        {incompleteReason && (
          <Notice message={t(`editor.question.incompleteReason.${incompleteReason}`)} />
        )}
        {isStored && (
          <DeleteRow label={t('editor.deleteQuestion.action')} onPress={viewModel.requestDelete} />
        )}
      </FormScrollBody>
      {viewModel.isDeletePromptOpen && (
        <DeleteQuestionSheet
          questionIndex={questionIndex}
          onConfirm={viewModel.confirmDelete}
          onClose={viewModel.closeDeletePrompt}
        />
      )}
    </EditorFrame>
  );
}
