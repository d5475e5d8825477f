import type { ProcedureContent } from './procedureContent';
import type { Step } from './records';

/** Identifies a step that may not be stored yet; `stepIndex` is where it is inserted if not. */
export interface StepLocation {
  procedureId: string;
  stepId: string;
  stepIndex: number;
}

export type StepFields = Pick<Step, 'title' | 'body' | 'highlighted' | 'highlightNote'>;

export const BLANK_STEP_FIELDS: StepFields = {
  title: '',
  body: '',
  highlighted: false,
  highlightNote: '',
};

/** Writes `fields` to the step at `location`, inserting the step if `content` lacks it. */
export function upsertStep(
  content: ProcedureContent,
  { procedureId, stepId, stepIndex }: StepLocation,
  fields: Partial<StepFields>,
): ProcedureContent {
  if (content.steps.some((step) => step.id === stepId)) {
    const steps = content.steps.map((step) => (step.id === stepId ? { ...step, ...fields } : step));
    return { ...content, steps };
  }
  const steps = [...content.steps];
  const step = { id: stepId, procedureId, index: stepIndex, ...BLANK_STEP_FIELDS, ...fields };
  steps.splice(stepIndex, 0, step);
  return { ...content, steps };
}
