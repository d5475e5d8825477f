import type { Progress, Step } from './records';
import type { StepFields } from './steps';
import { isBlank } from './text';

export type NoteChange = 'added' | 'reworded';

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

export function getNoteTextByStepId(steps: readonly Step[]): Progress['noteTextByStepId'] {
  return Object.fromEntries(
    listHighlightedSteps(steps).map((step) => [step.id, getWarningText(step)]),
  );
}

/** How the note of `step` differs from the one at the last Finish. Null on a first training. */
export function getNoteChange(step: Step, progress: Progress | undefined): NoteChange | null {
  if (!step.highlighted || !progress?.learnedAt) {
    return null;
  }
  const previousText = progress.noteTextByStepId[step.id];
  if (previousText === undefined) {
    return 'added';
  }
  return previousText.normalize() === getWarningText(step).normalize() ? null : 'reworded';
}
