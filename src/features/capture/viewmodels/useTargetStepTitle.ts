import { useTranslation } from 'react-i18next';
import { useProcedureContent } from '../../../shared/hooks/useShopState';
import { getStepTitle } from '../../../shared/i18n/displayText';
import { useRouteParams } from '../../../shared/routes';

/** The title of the step that a capture screen adds to, which may not be stored yet. */
export function useTargetStepTitle(): string {
  const { t } = useTranslation();
  const { procedureId, stepId, stepIndex } = useRouteParams<
    'PhotoCapture' | 'VideoCapture' | 'VoiceCapture'
  >();
  const step = useProcedureContent(procedureId)?.steps.find(({ id }) => id === stepId);
  return getStepTitle(t, step ?? { title: '', index: stepIndex });
}
