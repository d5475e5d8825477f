import { getWarningText } from './notes';
import type { ProcedureContent } from './procedureContent';
import { formatProcedureLink } from './qrPayload';
import type { Step } from './records';

export const CODE_SIZES_CM = [3, 4, 5, 6, 7, 8] as const;
export const DEFAULT_CODE_SIZE_CM = 5;

export type PrintTarget =
  { kind: 'procedure' } | { kind: 'everyStep' } | { kind: 'step'; stepId: string };

/** A label holds no step number, which reordering would make wrong. Absent texts are empty. */
export interface PrintLabel {
  url: string;
  procedureTitle: string;
  stepTitle: string;
  note: string;
  /** Dates a note, which can change after printing. */
  footer: string;
}

export interface LabelTexts {
  footer: string;
  /** The note of a highlighted step that has no text at all. */
  fallbackNote: string;
}

function createStepLabel(procedureTitle: string, step: Step, texts: LabelTexts): PrintLabel {
  const stepTitle = step.title.trim();
  const note = step.highlighted ? getWarningText(step) || texts.fallbackNote : '';
  return {
    url: formatProcedureLink({ procedureId: step.procedureId, stepId: step.id }),
    procedureTitle,
    stepTitle: stepTitle === note ? '' : stepTitle,
    note,
    footer: note ? texts.footer : '',
  };
}

export function listPrintLabels(
  { procedure, steps }: ProcedureContent,
  target: PrintTarget,
  texts: LabelTexts,
): PrintLabel[] {
  const procedureTitle = procedure.title.trim();
  if (target.kind === 'procedure') {
    const url = formatProcedureLink({ procedureId: procedure.id });
    return [{ url, procedureTitle, stepTitle: '', note: '', footer: '' }];
  }
  return steps
    .filter((step) => target.kind === 'everyStep' || step.id === target.stepId)
    .map((step) => createStepLabel(procedureTitle, step, texts));
}
