export function ProcedureEditorScreen(): null {
  return null;
}
