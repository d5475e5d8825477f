import type { ProcedureContent } from '../../domain/procedureContent';

interface StepMediaProps {
  content: ProcedureContent;
  stepId: string;
}

export function StepMedia(_props: StepMediaProps): null {
  return null;
}
