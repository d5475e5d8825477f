import type { Step } from './records';
import type { StepFields } from './steps';
import { isBlank } from './text';

/** The text of a highlighted step's warning block: its note, else its body, else its title. */
export function getWarningText({ highlightNote, body, title }: StepFields): string {
  return [highlightNote, body, title].find((text) => !isBlank(text))?.trim() ?? '';
}

/** The body to draw below the warning block; empty when the block already shows it. */
export function getVisibleBody({ highlighted, highlightNote, body }: StepFields): string {
  return highlighted && isBlank(highlightNote) ? '' : body.trim();
}

export function listHighlightedSteps(steps: readonly Step[]): Step[] {
  return steps.filter((step) => step.highlighted);
}
