import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StepLocation } from '../../../domain/steps';
import { StepMediaEditor } from '../../../shared/media/StepMediaEditor';
import { useRouteParams } from '../../../shared/routes';
import { DeleteRow } from '../components/DeleteRow';
import { DeleteStepSheet } from '../components/DeleteStepSheet';
import { EditorFooter } from '../components/EditorFooter';
import { EditorFrame } from '../components/EditorFrame';
import { FormScrollBody } from '../components/FormScrollBody';
import { StepForm } from '../components/StepForm';
import { useStepEditorViewModel } from '../viewmodels/useStepEditorViewModel';

export function StepEditorScreen(): ReactElement {
  const [location, setLocation] = useState(useRouteParams<'StepEditor'>());
  return <StepEditor key={location.stepId} location={location} onOpenStep={setLocation} />;
}

interface StepEditorProps {
  location: StepLocation;
  onOpenStep: (location: StepLocation) => void;
}

function StepEditor({ location, onOpenStep }: StepEditorProps): ReactElement {
  const { t } = useTranslation();
  const viewModel = useStepEditorViewModel(location, onOpenStep);
  const { autosave, exit, isStored, stepIndex, stepCount } = viewModel;

  return (
    <EditorFrame
      title={t('common.stepPosition', { number: stepIndex + 1, total: stepCount })}
      subtitle={viewModel.procedureTitle}
      isStored={isStored}
      autosave={autosave}
      exit={exit}
      footer={
        <EditorFooter
          addNextLabel={t('editor.step.addNext')}
          onDone={exit.goBack}
          onAddNext={viewModel.addNextStep}
        />
      }
    >
      <FormScrollBody
        onFieldBlur={() => autosave.flush()}
        renderForm={(fieldEvents) => (
          <StepForm autosave={autosave} fieldEvents={fieldEvents} isNew={!isStored} />
        )}
      >
        <StepMediaEditor location={location} />
        {isStored && (
          <DeleteRow label={t('editor.deleteStep.action')} onPress={viewModel.requestDelete} />
        )}
      </FormScrollBody>
      {viewModel.isDeletePromptOpen && (
        <DeleteStepSheet
          stepIndex={stepIndex}
          fields={autosave.getFields()}
          mediaCount={viewModel.mediaCount}
          onConfirm={viewModel.confirmDelete}
          onClose={viewModel.closeDeletePrompt}
        />
      )}
    </EditorFrame>
  );
}
