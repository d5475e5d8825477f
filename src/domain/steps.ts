import { MAX_TEXT_LENGTH } from './limits';
import { listStepMediaItems, type ProcedureContent } from './procedureContent';
import type { Step } from './records';
import { isBlank } from './text';
import { omitOverLimitFields, type TextLimits } from './textLimits';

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

export const STEP_TEXT_LIMITS: TextLimits<StepFields> = {
  title: MAX_TEXT_LENGTH.stepTitle,
  body: MAX_TEXT_LENGTH.stepBody,
  highlightNote: MAX_TEXT_LENGTH.highlightNote,
};

export function getStepFields({ title, body, highlighted, highlightNote }: Step): StepFields {
  return { title, body, highlighted, highlightNote };
}

export function findStep(content: ProcedureContent | undefined, stepId: string): Step | undefined {
  return content?.steps.find((step) => step.id === stepId);
}

export function hasStepText({ title, body, highlightNote }: StepFields): boolean {
  return ![title, body, highlightNote].every(isBlank);
}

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

/** `editProcedure` drops the step's media with it. */
export function removeStep(content: ProcedureContent, stepId: string): ProcedureContent {
  return { ...content, steps: content.steps.filter((step) => step.id !== stepId) };
}

/** Saves an editor's `fields`. A step that `isNew` is stored only while it has text or media. */
export function applyStepFields(
  content: ProcedureContent,
  location: StepLocation,
  fields: StepFields,
  isNew: boolean,
): ProcedureContent {
  const { stepId } = location;
  const nextContent = upsertStep(content, location, omitOverLimitFields(fields, STEP_TEXT_LIMITS));
  const isEmpty =
    !hasStepText(findStep(nextContent, stepId) ?? BLANK_STEP_FIELDS) &&
    listStepMediaItems(content, stepId).length === 0;
  return isNew && isEmpty ? removeStep(content, stepId) : nextContent;
}
