export function StepEditorScreen(): null {
  return null;
}
