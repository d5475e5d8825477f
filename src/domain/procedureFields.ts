import { MAX_TEXT_LENGTH } from './limits';
import type { ProcedureContent } from './procedureContent';
import type { Procedure } from './records';
import { isBlank } from './text';
import { omitOverLimitFields, type TextLimits } from './textLimits';

export type ProcedureFields = Pick<Procedure, 'title' | 'description' | 'categoryId' | 'labels'>;

export const BLANK_PROCEDURE_FIELDS: ProcedureFields = {
  title: '',
  description: '',
  categoryId: null,
  labels: [],
};

export const PROCEDURE_TEXT_LIMITS: TextLimits<ProcedureFields> = {
  title: MAX_TEXT_LENGTH.procedureTitle,
  description: MAX_TEXT_LENGTH.description,
};

export function getProcedureFields(procedure: Procedure): ProcedureFields {
  const { title, description, categoryId, labels } = procedure;
  return { title, description, categoryId, labels };
}

/** A category alone does not create a procedure: revision 0 stays unstored until it has text. */
export function applyProcedureFields(
  content: ProcedureContent,
  fields: ProcedureFields,
): ProcedureContent {
  const procedure = { ...content.procedure, ...omitOverLimitFields(fields, PROCEDURE_TEXT_LIMITS) };
  const hasText = ![procedure.title, procedure.description, ...procedure.labels].every(isBlank);
  return procedure.revision > 0 || hasText ? { ...content, procedure } : content;
}
