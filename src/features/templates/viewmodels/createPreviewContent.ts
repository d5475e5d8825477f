import type { ProcedureContent } from '../../../domain/procedureContent';
import { createTemplateContent, type Template } from '../../../domain/templates';

/** A template in the form that the procedure components draw. It is never stored. */
export function createPreviewContent(template: Template): ProcedureContent {
  let recordCount = 0;
  const createId = (): string => `${template.key}.${recordCount++}`;
  return createTemplateContent(template, template.key, { createId, now: '' });
}
