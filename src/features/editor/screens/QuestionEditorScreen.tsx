export function QuestionEditorScreen(): null {
  return null;
}
